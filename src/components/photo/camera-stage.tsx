import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Capture, Shutter } from '../../core/ports';
import { Button } from '../../ui/button';
import type { HeaderProps } from '../../ui/header';
import { Row } from '../../ui/layout';
import { Live } from '../../ui/live';
import { Failure } from '../../ui/notice';
import { ToggleRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { brand, radius } from '../../ui/tokens';
import { useApp } from '../state/app-context';
import { useAction } from '../state/use-action';
import { useIsForeground } from '../state/use-foreground';
import { CameraTrouble, useCameraAccess } from './camera-access';
import { HowToHold } from './how-to-hold';
import { usePictureSize } from './picture-size';
import { useCountdown } from './use-countdown';

const TIMER_SECONDS = 10;

interface Props {
  header: HeaderProps;
  onCapture: (capture: Capture) => void;
}

/** The camera runs only while it is in view, so leaving also stops the timer and the light. */
export function CameraStage(props: Props) {
  const { t } = useTranslation();
  const { access, request } = useCameraAccess();
  const [unavailable, setUnavailable] = useState(false);
  const [focused, inForeground] = [useIsFocused(), useIsForeground()];
  if (access === 'granted' && focused && inForeground && !unavailable) {
    return <LiveCamera {...props} onUnavailable={() => setUnavailable(true)} />;
  }
  return (
    <Screen
      {...props.header}
      footer={
        access === 'unasked' && <Button label={t('photo.open')} onPress={() => void request()} />
      }
    >
      <CameraTrouble access={unavailable ? 'no-camera' : access} />
      <HowToHold />
    </Screen>
  );
}

function LiveCamera({ header, onCapture, onUnavailable }: Props & { onUnavailable: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera, haptics } = useApp().ports;
  const shutter = useRef<Shutter>(null);
  const [ready, setReady] = useState(false);
  const [light, setLight] = useState(false);
  const capturing = useAction();

  function shoot() {
    capturing.run(async () => {
      const capture = await shutter.current?.capture();
      haptics.success();
      if (capture) onCapture(capture);
    });
  }

  const timer = useCountdown(shoot);
  const disabled = !ready || capturing.busy;
  const footer = (
    <>
      {capturing.failed && <Failure text={t('photo.failed')} />}
      {timer.left === null ? (
        <Row>
          <Button
            kind="secondary"
            grow={1}
            label={t('photo.timer', { seconds: TIMER_SECONDS })}
            disabled={disabled}
            onPress={() => timer.start(TIMER_SECONDS)}
          />
          <Button grow={2} label={t('photo.take')} disabled={disabled} onPress={shoot} />
        </Row>
      ) : (
        <Button kind="secondary" label={t('photo.cancelTimer')} onPress={timer.cancel} />
      )}
    </>
  );
  return (
    <Screen {...header} footer={footer}>
      <View style={[styles.view, usePictureSize()]}>
        <camera.Viewfinder
          ref={shutter}
          light={light}
          onReady={() => setReady(true)}
          onUnavailable={onUnavailable}
        />
        {timer.left !== null && (
          <Live role="timer" spoken={String(timer.left)} style={styles.countdown}>
            <Text preset="title">{timer.left}</Text>
          </Live>
        )}
      </View>
      <ToggleRow label={t('photo.light')} value={light} onChange={setLight} />
      <HowToHold />
    </Screen>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((colors) => ({
  view: { ...CENTERED, overflow: 'hidden', borderRadius: radius.card, backgroundColor: brand.ink },
  countdown: {
    ...CENTERED,
    width: 80,
    height: 80,
    borderRadius: 40,
    backgroundColor: colors.surface,
  },
}));
