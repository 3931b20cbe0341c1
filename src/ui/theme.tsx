import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { palettes, type Palette } from './tokens';

const LARGE_TEXT_FROM = 1.3;
const NARROW_UNDER = 360;

function themeOf(
  scheme: keyof typeof palettes,
  textZoom: number,
  fontScale: number,
  narrow: boolean,
) {
  const textScale = textZoom * fontScale;
  const largeText = textScale >= LARGE_TEXT_FROM;
  return { scheme, colors: palettes[scheme], textZoom, textScale, largeText, narrow };
}

const ThemeContext = createContext(themeOf('light', 1, 1, false));

export function ThemeProvider({
  textZoom = 1,
  children,
}: {
  textZoom?: number;
  children: ReactNode;
}) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale, width } = useWindowDimensions();
  const narrow = width < NARROW_UNDER;
  const theme = useMemo(
    () => themeOf(scheme, textZoom, fontScale, narrow),
    [scheme, textZoom, fontScale, narrow],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);

/** Builds a style sheet for each theme, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T) {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles(): T {
    return sheets[useTheme().scheme];
  };
}
