import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { CameraTrouble, useCameraAccess } from '../photo/camera-access';
import { HowToHold } from '../photo/how-to-hold';
import { routes } from '../shell/routes';
import { useApp } from '../state/app-context';
import { CoinChooser } from './coin-chooser';
import { Feedback } from './feedback';
import { StepButtons } from './step-buttons';
import type { Measuring } from './use-measuring';

export function PhotoPanel(measuring: Measuring) {
  return (
    <>
      {measuring.reading && <Feedback {...measuring} />}
      <CameraTrouble access={useCameraAccess().access} />
      <CoinChooser {...measuring} />
      <HowToHold />
    </>
  );
}

export function PhotoFooter(measuring: Measuring) {
  const { t } = useTranslation();
  const { settings } = useApp();
  const { access, request } = useCameraAccess();
  const { vehicle, slot, reading, coin } = measuring;

  async function open() {
    settings.remember({ lastCoin: coin });
    if ((await request()) === 'granted') router.navigate(routes.photo(vehicle.id, slot));
  }

  return (
    <>
      <Button
        kind={reading ? 'small' : 'primary'}
        label={t(reading?.method === 'photo' ? 'photo.again' : 'photo.open')}
        disabled={access === 'no-camera'}
        onPress={() => void open()}
      />
      <StepButtons {...measuring} />
    </>
  );
}
