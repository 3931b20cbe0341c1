import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { commonPorts } from './src/api/common-ports';
import { openDeviceGarage } from './src/api/database/device';
import { createPhotoStore } from './src/api/photos';
import { createReminders } from './src/api/reminders';
import { createReports } from './src/api/reports';
import { Root } from './src/components/shell/root';
import type { Ports } from './src/core/ports';

void preventAutoHideAsync();

// Opened once, outside React: on Android, opening the file again can close this connection.
const garage = openDeviceGarage('wearline.db');

const ports: Ports = {
  ...commonPorts(),
  openGarage: () => garage,
  photos: createPhotoStore(),
  reminders: createReminders(),
  reports: createReports(),
};

registerRootComponent(() => <Root ports={ports} />);
