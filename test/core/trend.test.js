import { depthOfTire } from '../../src/core/trend/series';
import { roundDistance, trendOf } from '../../src/core/trend/trend';
import { assessCheck } from '../../src/core/verdict/vehicle';
import { checkOf } from '../support/build';

const LINE_NM = 3_000_000;

function trend(...checks) {
  const entries = checks.map(([odometer, readings, extras], seq) => {
    const [tire] = assessCheck(checkOf({ FL: [readings].flat() })).tires;
    return {
      seq,
      odometer,
      winter: false,
      restart: false,
      ...depthOfTire(tire, LINE_NM),
      ...extras,
    };
  });
  return trendOf(entries, LINE_NM);
}

test('the lowest gauge or photo value of a tire is fitted, with its own error', () => {
  const { rateNm, rateErrorNm } = trend([0, [7, 6, 'bar:above']], [10_000, [6, { photoMm: 5 }]]);
  expect(rateNm).toBeCloseTo(1_000_000);
  expect(rateErrorNm).toBeCloseTo(Math.sqrt(2 * (0.25 ** 2 + 0.5 ** 2)) * 1e6);
});

test('a change of the winter flag starts a new series, even on a coin check', () => {
  const winter = [20_000, 'bar:above', { winter: true }];
  expect(trend([0, 7], [10_000, 6], winter, [30_000, 5])).toEqual({
    status: 'none',
    usablePoints: 1,
  });
});

test('correcting a check also corrects its winter flag', () => {
  expect(trend([0, 7], [10_000, 6, { winter: true }], [10_000, 6]).status).toBe('estimate');
});

test('correcting a check keeps its mark as replaced', () => {
  const { points } = trend([0, 8], [10_000, 9, { restart: true }], [10_000, 7], [20_000, 6]);
  expect(points.map(({ odometer }) => odometer)).toEqual([10_000, 20_000]);
});

test('a rise names its check, and a next point back in line drops it', () => {
  const checks = [
    [0, 7],
    [10_000, 6],
    [15_000, 7],
  ];
  expect(trend(...checks)).toEqual({ status: 'measure-again', reason: 'rose', seq: 2 });
  expect(trend(...checks, [20_000, 5]).rateNm).toBeCloseTo(1_000_000);
});

test('a depth that keeps rising keeps asking', () => {
  expect(trend([0, 4], [1000, 6], [2000, 8])).toMatchObject({ reason: 'rose', seq: 2 });
});

test('depths that wobble around a level are no wear', () => {
  expect(trend([10_001, 5.1], [10_002, 5.3], [10_003, 5.1]).reason).toBe('no-wear');
});

test.each([
  ['eur-1:shows', 0],
  ['krw-100:replace', 0],
  [[5, 'bar:flush'], 0],
  ['bar:above', 30_000],
  [null, 30_000],
])('after a newest reading of %j, the distance left is %d', (reading, remaining) => {
  expect(trend([0, 7], [10_000, 6], [null, reading]).remaining).toBeCloseTo(remaining);
});

test('distances are rounded down to two digits', () => {
  const rounded = [21_927.7, 19_999.9999, 123_456, 870, 40].map(roundDistance);
  expect(rounded).toEqual([21_000, 20_000, 120_000, 800, 0]);
});
