import { shownDepth, shownLine, shownMargin, shownRange } from '../../src/core/verdict/shown';
import { checkOf } from '../support/build';

const UK = { legalNm: 1_600_000, recommendedNm: 3_000_000 };

test.each([
  [1_599_000, 'mm', 2, 1.59],
  [1_600_000, 'mm', 2, 1.6],
  [2_970_000, 'mm', 1, 2.9],
  [5_260_000, 'mm', 1, 5.3],
  [1_600_000, '32nds', 1, 2.1],
  [2_381_250, '32nds', 2, 3],
])('%d nm in %s to %d decimals shows as %d', (depthNm, unit, decimals, shown) => {
  expect(shownDepth(depthNm, unit, decimals, UK)).toBe(shown);
});

test('a line shows to two decimals, and a margin is rounded down', () => {
  expect(shownLine(1_600_000, '32nds')).toBe(2.02);
  expect(shownMargin(1_790_000, 'mm')).toBe(1.7);
});

test('a landmark that counts as a line is shown on that line', () => {
  const FL = ['us-penny:covered us-quarter:shows', 'gbp-20p:shows', 1.85];
  const { tires, lines } = checkOf({ FL }, { country: 'US' });
  expect(Object.values(tires[0].grooves).map((reading) => shownRange(reading, lines))).toEqual([
    { lowNm: 1_587_500, highNm: 3_175_000, highIncluded: false },
    { lowNm: 0, highNm: 2_700_000, highIncluded: false },
    { lowNm: 1_600_000, highNm: 2_100_000, highIncluded: true },
  ]);
});
