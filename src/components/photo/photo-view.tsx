import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Capture } from '../../core/ports';
import type { Point } from '../../core/reading/photo';

/** Never cropped, cached or decoded smaller, any of which would spoil a measurement. */
const Photo = memo(function Photo({ capture, scale }: { capture: Capture; scale: number }) {
  return (
    <Image
      alt=""
      source={{ uri: capture.uri }}
      contentFit="contain"
      cachePolicy="none"
      allowDownscaling={false}
      style={{ width: capture.width * scale, height: capture.height * scale }}
    />
  );
});

interface Props {
  capture: Capture;
  scale: number;
  /** The image pixel to show at `at`, which is in the parent's points. */
  pixel: Point;
  at: Point;
}

/** The photo, laid out at its full size and moved by translation only, so that it stays sharp. */
export function PhotoView({ capture, scale, pixel, at }: Props) {
  const transform = [
    { translateX: at[0] - pixel[0] * scale },
    { translateY: at[1] - pixel[1] * scale },
  ];
  return (
    <View aria-hidden style={[styles.layer, { transform }]}>
      <Photo capture={capture} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
