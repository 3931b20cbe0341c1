// Each weight is imported by itself, since the packages' indexes would bundle all eighteen.
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';

export const FONT_FILES = { Barlow_500Medium, Barlow_600SemiBold, BarlowSemiCondensed_600SemiBold };

export const font = {
  regular: 'Barlow_500Medium',
  strong: 'Barlow_600SemiBold',
  condensed: 'BarlowSemiCondensed_600SemiBold',
} satisfies Record<string, keyof typeof FONT_FILES>;
