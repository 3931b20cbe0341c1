/** `text` is for words, `shape` for filled marks, and `tint` for the ground behind either. */
const tone = (text: string, tint: string, shape = text) => ({ text, tint, shape });

const light = {
  background: '#F5F4F0',
  surface: '#FFFFFF',
  sunken: '#E9E7E1',
  border: '#D8D5CC',
  ink: '#16191D',
  muted: '#565C65',
  drawing: '#ACAEB2',
  scrim: 'rgba(17, 19, 22, 0.55)',
  neutral: tone('#565C65', '#E9E7E1', '#D8D5CC'),
  positive: tone('#166B3A', '#DDF1E3'),
  caution: tone('#8A5200', '#FCEBC8', '#C27400'),
  doubt: tone('#4340B8', '#E4E3FB'),
  danger: tone('#B3211B', '#FBE1DE'),
};

export type Palette = typeof light;
export type Tone = 'neutral' | 'positive' | 'caution' | 'doubt' | 'danger';

const dark: Palette = {
  background: '#111316',
  surface: '#1C1F24',
  sunken: '#292D34',
  border: '#383D46',
  ink: '#F3F2EE',
  muted: '#A6ACB6',
  drawing: '#54585F',
  scrim: 'rgba(0, 0, 0, 0.7)',
  neutral: tone('#A6ACB6', '#292D34', '#383D46'),
  positive: tone('#6FD596', '#15301F'),
  caution: tone('#F5BD55', '#382A0E'),
  doubt: tone('#B0AEFF', '#26254D'),
  danger: tone('#FF9188', '#421A18'),
};

export const palettes = { light, dark };

/** The same in both themes. */
export const brand = { ink: light.ink, paper: light.background, highlight: '#FFC629' };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { card: 16, control: 14, inner: 10 };
export const size = { button: 56, touch: 44, column: 520 };
