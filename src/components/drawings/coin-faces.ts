import type { CoinId } from '../../core/tables/coins';
import { circle, transformed, type Shape } from '../../ui/shapes';
import { brand } from '../../ui/tokens';
import { coinOutline } from './coin-outline';

// Each face is drawn around the origin with a radius of 100, the way up that it goes in.

const COPPER = { face: '#DDA27C', relief: '#8A4E2C' };
const SILVER = { face: '#D9DCE0', relief: '#666C75' };
const BRASS = { face: '#D9BE6C', relief: '#77601C' };
type Metal = typeof COPPER;

const disc = ({ face, relief }: Metal, radius = 100, sides: number | null = null): Shape => ({
  d: coinOutline([0, -radius], [0, radius], sides),
  fill: face,
  stroke: relief,
  strokeWidth: 2.5,
});
const raised = (d: string, { relief }: Metal): Shape => ({ d, fill: relief });
const line = (d: string, stroke: string, strokeWidth = 3): Shape => ({ d, stroke, strokeWidth });
const landmark = (d: string): Shape => ({
  d,
  fill: brand.highlight,
  stroke: brand.ink,
  strokeWidth: 2,
});
const landmarkLine = (d: string, width: number) => [
  line(d, brand.ink, width + 4),
  line(d, brand.highlight, width),
];

/** Stands for lettering round the rim, between two angles from the top. */
function legend(from: number, to: number, { relief }: Metal, radius = 83): Shape {
  const at = (degrees: number) => {
    const angle = (degrees * Math.PI) / 180;
    return `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
  };
  return {
    ...line(`M${at(from)}A${radius} ${radius} 0 0 1 ${at(to)}`, relief, 5),
    strokeDasharray: '2 9',
  };
}

/** The bottom of a ring whose inner edge has this radius. */
const ringFoot = (inner: number) =>
  landmark(
    `M-50 86.6A100 100 0 0 0 50 86.6L${inner / 2} ${inner * 0.866}A${inner} ${inner} 0 0 1 ${-inner / 2} ${inner * 0.866}Z`,
  );

const lincoln = [
  raised(
    'M-62 70Q-52 42-28 28L-24 10Q-42-8-42-36-44-66-20-78 2-88 24-76 34-70 32-58L36-38 33-33 46-12 35-8 37-2 34 2Q42 18 32 27 22 30 14 27L18 38Q42 52 50 78A93 93 0 0 1-62 70Z',
    COPPER,
  ),
  landmark('M-37-60Q-32-73-20-78 2-88 24-76 33-70 32-60Z'),
  line(
    'M18-31h9M-8-30q-10-4-9 8t9 8M-4-12Q2 8 24 6M-26 30L8 52 16 38M8 52L0 88M26-56Q4-58-2-38',
    COPPER.face,
    2.5,
  ),
  line('M-84 4h34M52 30h28', COPPER.relief, 5),
  legend(-70, -30, COPPER),
  legend(30, 70, COPPER),
];

const washington = [
  raised(
    'M-26 62L-14 30Q-34 34-40 24L-39 12-44 6-42-2-55-7-41-32Q-44-56-30-68-6-82 22-70 48-58 48-26 52-2 40 14L52 20 64 16 60 30 66 46 50 40 38 28Q34 44 44 60 8 54-26 62Z',
    SILVER,
  ),
  landmark('M-40-54Q-37-62-30-68-6-82 22-70 35-64 41-54Z'),
  line(
    'M-34-29h10M-24-52Q-4-44-8-22-14 0 6 4q22 2 24-14M2-36q18-8 32 4M2-20q14-6 28 0M-14 30Q0 26 4 14',
    SILVER.face,
    2.5,
  ),
  legend(-62, 62, SILVER, 87),
  legend(130, 230, SILVER),
];

const admiral = [
  raised('M-66 62Q-52 36-20 28L-16 16H16L20 28Q52 36 66 62A91 91 0 0 1-66 62Z', SILVER),
  {
    d: 'M-27-32V-8Q-24 22 0 26 24 22 27-8V-32Z',
    fill: SILVER.face,
    stroke: SILVER.relief,
    strokeWidth: 3,
  },
  line('M-19-19l11 2M19-19l-11 2M0-14v12M-13 10Q0 0 13 10', SILVER.relief),
  line('M-22 32L8 70M22 32L2 60', SILVER.face),
  { d: 'M-8 16Q0 12 8 16L0 46Z', fill: SILVER.relief, stroke: SILVER.face, strokeWidth: 1.5 },
  landmark('M-30-30V-52Q-30-58-22-59V-66Q-20-80 0-80T22-66V-59Q30-58 30-52V-30Q0-38-30-30Z'),
  line('M-74-12v12h10v-12M-74-6h10M-58-14v16M-52-14v16M-58-6h6M-70 8h18v8', SILVER.relief),
  line(`${circle(60, -9, 5)}M52 0h16M60 0v6M74-14V8M68 4h6M58 10v6h18`, SILVER.relief),
];

const ONE = 'M-44-26L-24-44V42';

export const COIN_FACES: Record<CoinId, Shape[]> = {
  'us-penny': [disc(COPPER), disc(COPPER, 93), ...transformed('rotate(180)', lincoln)],
  'us-quarter': [disc(SILVER), disc(SILVER, 95), ...transformed('rotate(180)', washington)],
  'eur-1': [
    disc(BRASS),
    disc(SILVER, 74),
    line(ONE, SILVER.relief, 12),
    line(
      'M4-8h-9V10h9M-5 1h7M11-8V5q5 9 11 0V-8M30 10V-8q18 3 1 10l9 8M53-8q-7 0-7 9t7 9 7-9-7-9',
      SILVER.relief,
      3.5,
    ),
    legend(10, 55, BRASS, 87),
    ringFoot(74),
  ],
  'gbp-20p': [
    disc({ ...SILVER, face: '#B9BEC5' }, 100, 7),
    landmark('M-44.5 95A200 200 0 0 0 44.5 95L33.4 71.2H-33.4Z'),
    disc(SILVER, 75, 7),
    raised('M-22-34l-6-22 15 9L0-62l13 15 15-9-6 22Z', SILVER),
    line(
      'M-40-2q2-16 18-16 20 2 14 22L-40 42H-4M26-18q-17 0-17 30t17 30 17-30-17-30',
      SILVER.relief,
      8,
    ),
    legend(-100, 70, SILVER, 85),
  ],
  'jpy-5': [
    disc(BRASS),
    disc(BRASS, 94),
    { ...line(circle(0, 0, 31), BRASS.relief, 6), strokeDasharray: '1 11' },
    { d: circle(0, 0, 23), fill: brand.ink },
    line(
      'M-86 30H-26M26 30H86M-80 42H80M-64 28Q-78-44-24-72M-56 28Q-62-16-44-42',
      BRASS.relief,
      2.5,
    ),
    { ...line('M-24-72Q42-92 68-8M-16-60Q36-72 54-14', BRASS.relief, 8), strokeDasharray: '4 11' },
    ...landmarkLine(
      'M-38 53H-10M-25 53L-29 80M-37 65H-15V80M-41 80H-7M10 81V53H38V81H33M10 66H38M24 53V66',
      3,
    ),
  ],
  'jpy-100': [
    disc(SILVER),
    disc(SILVER, 93),
    ...transformed('rotate(-90)', [
      line(
        'M-10-30q-18 0-18 30t18 30T8 0-10-30M42-30q-18 0-18 30t18 30T60 0 42-30',
        SILVER.relief,
        9,
      ),
      ...landmarkLine('M-59-23l8-7V30', 8),
      legend(135, 225, SILVER, 76),
    ]),
  ],
  'krw-100': [disc(SILVER), disc(SILVER, 92), ...transformed('rotate(180)', admiral)],
  'brl-1': [
    disc(BRASS),
    disc(SILVER, 68),
    ...transformed('translate(22 -16) scale(0.75)', [line(ONE, SILVER.relief, 15)]),
    line(
      'M-32 48V28q20 3 1 11l10 9M-3 28h-10V48h10M-13 38h8M3 48l7-20 7 20M6 42h8M24 28V48h10',
      SILVER.relief,
      3.5,
    ),
    legend(-135, 0, BRASS, 84),
    legend(4, 135, BRASS, 84),
    ringFoot(68),
  ],
};
