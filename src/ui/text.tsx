import { memo } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { font } from './fonts';
import { themedStyles, useTheme } from './theme';
import type { Tone } from './tokens';

const PRESETS = {
  title: { fontFamily: font.condensed, fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: font.condensed, fontSize: 24, lineHeight: 29 },
  figure: { fontFamily: font.condensed, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: font.strong, fontSize: 18, lineHeight: 24 },
  lead: { fontFamily: font.regular, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: font.strong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  tag: { fontFamily: font.strong, fontSize: 14, lineHeight: 18 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
};
type Preset = keyof typeof PRESETS;
type TextColor = 'ink' | 'muted' | 'inverse' | Tone;

/** Titles are large already, so they grow less and their words still fit a line. */
const MAX_GROWTH: Partial<Record<Preset, number>> = { title: 1.4, heading: 1.7 };

export function useTextProps(preset: Preset, color: TextColor) {
  const colors = useColors();
  const maxFontSizeMultiplier = MAX_GROWTH[preset];
  const zoom = Math.min(useTheme().textZoom, maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = PRESETS[preset];
  const zoomed = zoom !== 1 && { fontSize: fontSize * zoom, lineHeight: lineHeight * zoom };
  return { maxFontSizeMultiplier, style: [styles[preset], styles.wraps, colors[color], zoomed] };
}

interface Props extends TextProps {
  preset?: Preset;
  color?: TextColor;
  align?: 'center' | 'right';
}

export const Text = memo(function Text({
  preset = 'body',
  color = 'ink',
  align,
  style,
  ...rest
}: Props) {
  const base = useTextProps(preset, color);
  return <NativeText {...base} {...rest} style={[base.style, align && styles[align], style]} />;
});

export const Heading = (props: Props) => (
  <Text preset="heading" role="heading" aria-level={2} {...props} />
);
export const Title = (props: Props) => (
  <Text preset="title" role="heading" aria-level={1} {...props} />
);
export const Caption = (props: Props) => <Text preset="small" color="muted" {...props} />;

const styles = StyleSheet.create({
  ...PRESETS,
  wraps: { flexShrink: 1, maxWidth: '100%' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColors = themedStyles((colors) => ({
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  inverse: { color: colors.background },
  neutral: { color: colors.neutral.text },
  positive: { color: colors.positive.text },
  caution: { color: colors.caution.text },
  doubt: { color: colors.doubt.text },
  danger: { color: colors.danger.text },
}));
