import type { Verdict } from '../../core/verdict/groove';
import { circle, type Picture } from '../../ui/shapes';
import type { Tone } from '../../ui/tokens';

const TONES = {
  good: 'positive',
  plan: 'caution',
  'check-again': 'doubt',
  below: 'danger',
} as const;

export const toneOf = (verdict: Verdict | null): Tone => (verdict ? TONES[verdict] : 'neutral');

/** Each verdict has its own outline, so that colour is never the only sign. */
const MARKS = {
  good: [circle(12, 12, 11), 'M7 12.5l3.4 3.4L17 9'],
  plan: [
    'M10.4 2.4a1.8 1.8 0 0 1 3.2 0l9.6 17.4a1.6 1.6 0 0 1-1.4 2.4H2.2a1.6 1.6 0 0 1-1.4-2.4Z',
    'M12 8.5v5.2M12 18v.1',
  ],
  'check-again': [
    'M10.6.8a2 2 0 0 1 2.8 0l9.8 9.8a2 2 0 0 1 0 2.8l-9.8 9.8a2 2 0 0 1-2.8 0L.8 13.4a2 2 0 0 1 0-2.8Z',
    'M9.2 9.4a2.8 2.8 0 1 1 4.3 2.4c-1 .6-1.5 1-1.5 1.9M12 17.4v.1',
  ],
  below: ['M7.5 1h9L23 7.5v9L16.5 23h-9L1 16.5v-9Z', 'M8.3 8.3l7.4 7.4M15.7 8.3l-7.4 7.4'],
  warning: [
    'M5 2h14a3 3 0 0 1 3 3v14a3 3 0 0 1-3 3H5a3 3 0 0 1-3-3V5a3 3 0 0 1 3-3Z',
    'M12 6.5v6.5M12 17.4v.1',
  ],
} as const;

export type MarkName = keyof typeof MARKS;

export function verdictMark(name: MarkName, fill: string, glyphColor: string): Picture {
  const [outline, glyph] = MARKS[name];
  return {
    width: 24,
    height: 24,
    shapes: [
      { d: outline, fill },
      { d: glyph, stroke: glyphColor, strokeWidth: 2.4 },
    ],
  };
}
