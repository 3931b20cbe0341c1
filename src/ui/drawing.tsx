import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Picture } from './shapes';

interface Props {
  picture: Picture;
  /** With no scale, it is centered in the width it is given, and shrinks to fit. */
  scale?: number;
  /** What a screen reader says. Without it, the drawing is decoration. */
  label?: string;
}

export const Drawing = memo(function Drawing({
  picture: { width, height, shapes },
  scale,
  label,
}: Props) {
  const svg = (
    <Svg
      aria-hidden
      width={scale ? width * scale : '100%'}
      height={height * (scale ?? 1)}
      viewBox={`0 0 ${width} ${height}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      style={FIXED}
    >
      {shapes.map((shape, index) => (
        <Path key={index} {...shape} />
      ))}
    </Svg>
  );
  if (!label) return svg;
  return (
    <View accessible role="img" aria-label={label}>
      {svg}
    </View>
  );
});

const FIXED = { flexShrink: 0 };
