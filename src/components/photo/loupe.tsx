import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Capture } from '../../core/ports';
import type { Point } from '../../core/reading/photo';
import { Drawing } from '../../ui/drawing';
import { circle } from '../../ui/shapes';
import { brand } from '../../ui/tokens';
import { crosshair, onPhoto } from '../drawings/photo-marks';
import { PhotoView } from './photo-view';

const MAGNIFICATION = 3;
const RADIUS = 52;
/** From the finger to the middle of the loupe. */
const CLEARANCE = 92;

const RETICLE = {
  width: 2 * RADIUS,
  height: 2 * RADIUS,
  shapes: [
    ...onPhoto(circle(RADIUS, RADIUS, RADIUS - 2), brand.paper),
    ...onPhoto(crosshair([RADIUS, RADIUS], 20)),
  ],
};

interface Props {
  capture: Capture;
  scale: number;
  /** Without one the loupe is hidden. It stays mounted, so that its photo stays decoded. */
  pixel?: Point;
  finger: SharedValue<Point>;
  canvasWidth: number;
}

/** Rides above the finger, and steps to its side near the top edge. */
export function Loupe({ capture, scale, pixel, finger, canvasWidth }: Props) {
  const position = useAnimatedStyle(() => {
    const [x, y] = finger.get();
    const aside = y - CLEARANCE >= RADIUS ? 0 : CLEARANCE * (x < canvasWidth / 2 ? 1 : -1);
    const left = Math.max(0, Math.min(canvasWidth - 2 * RADIUS, x + aside - RADIUS));
    return {
      transform: [{ translateX: left }, { translateY: Math.max(0, y - CLEARANCE - RADIUS) }],
    };
  });
  return (
    <Animated.View testID="loupe" style={[styles.loupe, position, !pixel && styles.hidden]}>
      <PhotoView
        capture={capture}
        scale={scale * MAGNIFICATION}
        pixel={pixel ?? [0, 0]}
        at={[RADIUS, RADIUS]}
      />
      <View>
        <Drawing picture={RETICLE} scale={1} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  loupe: {
    position: 'absolute',
    top: 0,
    left: 0,
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: brand.ink,
    pointerEvents: 'none',
  },
});
