import { useEffect, useState } from 'react';

import type { Slot } from '../../core/draft/draft';
import { withEntry } from '../../core/draft/edits';
import { draftDate, vehicleBasis } from '../../core/draft/to-check';
import type { Capture } from '../../core/ports';
import type { PhotoMeasurement } from '../../core/reading/reading';
import { preferredCoin } from '../../core/settings';
import { WithSlot, type DraftProps } from '../draft/with-draft';
import { routes, useBack } from '../shell/routes';
import { useApp, useSettings } from '../state/app-context';
import { dotted } from '../words/words';
import { useWords } from '../words/words-context';
import { CameraStage } from './camera-stage';
import { TapStage } from './tap-stage';

export const PhotoScreen = () => <WithSlot step={PhotoRuler} />;

function PhotoRuler({ vehicle, draft, slot, edit }: DraftProps & { slot: Slot }) {
  const { t } = useWords();
  const { ports, report } = useApp();
  const settings = useSettings();
  const coin = preferredCoin(settings);
  const { lines } = vehicleBasis(vehicle, settings.country, draftDate(draft));
  const back = useBack(routes.measure(vehicle.id, slot));
  const header = { title: dotted(t('method.photo'), t(`coins.${coin}.name`)), back };
  const [capture, setCapture] = useState<Capture | null>(null);

  // Runs on Retake and on leaving. A capture that was kept has already been moved away.
  useEffect(() => {
    if (!capture) return;
    return () =>
      void ports.photos
        .dropCapture(capture.uri)
        .catch((error: unknown) => report('delete capture', error));
  }, [capture, ports, report]);

  async function keep({ uri }: Capture) {
    const name = `${ports.newId()}.jpg`;
    try {
      await ports.photos.keep(uri, name);
      return name;
    } catch (error) {
      report('keep photo', error);
      throw error;
    }
  }

  function accept(photo: PhotoMeasurement) {
    edit((draft) => withEntry(draft, slot, { photo }));
    back.onPress();
  }

  if (!capture) return <CameraStage header={header} onCapture={setCapture} />;
  return (
    <TapStage
      header={header}
      coin={coin}
      lines={lines}
      capture={capture}
      keepPhoto={() => keep(capture)}
      onRetake={() => setCapture(null)}
      onAccept={accept}
    />
  );
}
