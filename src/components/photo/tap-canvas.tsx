import { useMemo, type Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Capture } from '../../core/ports';
import type { Point } from '../../core/reading/photo';
import { COINS, type CoinId } from '../../core/tables/coins';
import { Drawing } from '../../ui/drawing';
import { Text } from '../../ui/text';
import { brand, radius } from '../../ui/tokens';
import { coinOutline } from '../drawings/coin-outline';
import { crosshair, onPhoto } from '../drawings/photo-marks';
import { useApp } from '../state/app-context';
import { Loupe } from './loupe';
import { PhotoView } from './photo-view';
import { usePictureSize } from './picture-size';
import type { TapAction, Tapping } from './tapping';

/** Where each point's number sits, so that those of close points do not cover each other. */
const NUMBER_OFFSETS = [16, -36, 16, 42];

interface Props {
  capture: Capture;
  coin: CoinId;
  state: Tapping;
  dispatch: Dispatch<TapAction>;
}

export function TapCanvas({ capture, coin, state, dispatch }: Props) {
  const { t } = useTranslation();
  const { haptics } = useApp().ports;
  const { width, height } = usePictureSize();
  const finger = useSharedValue<Point>([0, 0]);

  const gesture = useMemo(() => {
    const fromMiddle = (x: number, y: number): Point => [x - width / 2, y - height / 2];
    const track =
      (type: 'down' | 'move') =>
      ({ x, y }: { x: number; y: number }) => {
        finger.set([x, y]);
        dispatch({ type, finger: fromMiddle(x, y) });
      };
    const drag = Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(track('down'))
      .onUpdate(track('move'))
      // A second finger starts a pinch, so the first did not mean to place a point.
      .onTouchesDown(({ numberOfTouches }) => numberOfTouches > 1 && dispatch({ type: 'cancel' }))
      .onFinalize(() => {
        haptics.tap();
        dispatch({ type: 'up' });
      });
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        dispatch({ type: 'zoom', factor: scaleChange, finger: fromMiddle(focalX, focalY) }),
      );
    return Gesture.Simultaneous(drag, pinch);
  }, [width, height, finger, dispatch, haptics]);

  const { center, scale, drag } = state;
  const middle: Point = [width / 2, height / 2];
  const shown = state.points.map(({ at }): Point => [
    middle[0] + (at[0] - center[0]) * scale,
    middle[1] + (at[1] - center[1]) * scale,
  ]);
  const [top, bottom] = shown;
  const outline =
    top && bottom ? onPhoto(coinOutline(top, bottom, COINS[coin].sides), brand.paper) : [];
  const shapes = [...outline, ...shown.flatMap((point) => onPhoto(crosshair(point, 9)))];
  const dragged = state.points.find((_, index) => index === drag?.index);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('photo.canvas')}
        collapsable={false}
        style={[styles.canvas, { width, height }]}
      >
        <PhotoView capture={capture} scale={scale} pixel={center} at={middle} />
        <View style={styles.marks}>
          <Drawing picture={{ width, height, shapes }} scale={1} />
          {shown.map(([x, y], index) => (
            <Text
              key={index}
              preset="tag"
              style={[styles.number, { left: x + (NUMBER_OFFSETS[index] ?? 0), top: y - 9 }]}
            >
              {index + 1}
            </Text>
          ))}
        </View>
        <Loupe
          capture={capture}
          scale={scale}
          pixel={dragged?.at}
          finger={finger}
          canvasWidth={width}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: brand.ink },
  marks: { pointerEvents: 'none' },
  number: {
    position: 'absolute',
    paddingHorizontal: 6,
    borderRadius: 9,
    overflow: 'hidden',
    color: brand.ink,
    backgroundColor: brand.highlight,
  },
});
