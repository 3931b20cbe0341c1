import { commonPorts } from '../src/api/common-ports';
import { openDeviceGarage } from '../src/api/database/device';
import type { Ports } from '../src/core/ports';
import { browserCamera } from './stand-ins/camera';
import { cachedPhotos } from './stand-ins/photos';
import { browserReminders } from './stand-ins/reminders';
import { printedReports } from './stand-ins/reports';
import { claimDatabase } from './stand-ins/single-tab';

const DEFAULT_FONT_PX = 16;

/** The ports for a browser. Everything they store is kept apart under `name`. */
export function browserPorts(name: string): Ports {
  const common = commonPorts();
  let garage: ReturnType<Ports['openGarage']> | undefined;
  return {
    ...common,
    openGarage: () => (garage ??= claimDatabase().then(() => openDeviceGarage(`${name}.db`))),
    keyValue: {
      getItem: (key) => common.keyValue.getItem(`${name}/${key}`),
      setItem: (key, value) => common.keyValue.setItem(`${name}/${key}`, value),
    },
    camera: browserCamera(common.camera),
    photos: cachedPhotos(name),
    reminders: browserReminders(`${name}/reminder`),
    reports: printedReports,
    system: {
      ...common.system,
      openSettings: async () => alert('Change this under the site settings in the address bar.'),
      // The browser's font size stands in for the phone's text size.
      textZoom: parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX,
    },
  };
}
