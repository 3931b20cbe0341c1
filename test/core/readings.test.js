import { addAnswer, combineAnswers } from '../../src/core/reading/answers';
import { measurePhoto } from '../../src/core/reading/photo';
import { outcomeOf } from '../../src/core/reading/questions';
import { checkOf } from '../support/build';

const readingOf = (given) => checkOf({ FL: [given] }).tires[0].grooves.inner;

test('a gauge or photo range includes both ends and stops at zero', () => {
  expect(readingOf(0.1).range).toEqual({ lowNm: 0, highNm: 350_000, highIncluded: true });
  expect(readingOf({ photoMm: 3, errorMm: 0.6 })).toMatchObject({
    method: 'photo',
    range: { lowNm: 2_400_000, highNm: 3_600_000, highIncluded: true },
  });
});

describe('answers on one groove', () => {
  test.each([
    ['us-penny:covered us-quarter:shows', 1.6, 3.2, false],
    ['us-quarter:shows us-penny:covered', 1.6, 3.2, false],
    ['us-penny:shows us-penny:covered', 1.6, Infinity, false],
    ['us-quarter:covered us-penny:shows', 0, 1.6, true],
    ['bar:flush us-penny:covered', 0, 1.6, true],
    ['bar:above krw-100:unclear', 1.6, Infinity, false],
    ['brl-1:unclear bar:above', 1.6, Infinity, false],
  ])('%s come to [%d, %d)', (answers, low, high, contradictory) => {
    const reading = readingOf(answers);
    const range = { lowNm: low * 1e6, highNm: high * 1e6, highIncluded: false };
    expect(reading).toMatchObject({ method: 'landmarks', range });
    expect(combineAnswers(reading.answers, 'car').contradictory).toBe(contradictory);
  });

  test.each([
    ['bar:flush krw-100:keep', 'keep'],
    ['bar:above krw-100:replace', 'replace'],
    ['krw-100:keep krw-100:unclear', 'unclear'],
    ['krw-100:replace brl-1:unclear', 'replace'],
  ])('%s come to %s, with no figure', (answers, outcome) => {
    expect(readingOf(answers)).toMatchObject({ method: 'no-figure', answers: [{ outcome }] });
  });

  test('a test answered again moves to the end', () => {
    const [bar, euro] = [
      { test: 'bar', outcome: 'above' },
      { test: 'eur-1', outcome: 'shows' },
    ];
    expect(addAnswer([bar, euro], bar)).toEqual([euro, bar]);
  });
});

describe('the photo ruler', () => {
  // The won is 24 mm across. Spanning 384 pixels, it makes a pixel exactly 1/16 mm.
  const measure = ({ top = [100, 16], bottom = [100, 400], groove = bottom, tread, px = 1 }) =>
    measurePhoto('krw-100', [top, bottom, groove, tread], px);

  test.each([
    ['small-coin', { tread: [100, 352], px: 6.4 }, { px: 6.41 }],
    [
      'not-seated',
      { bottom: [100, 388], groove: [100, 412], tread: [100, 352] },
      { groove: [100, 413] },
    ],
    [
      'not-seated',
      { bottom: [100, 412], groove: [100, 388], tread: [100, 352] },
      { groove: [100, 387] },
    ],
    ['too-far-aside', { tread: [340, 352] }, { tread: [341, 352] }],
    ['too-deep', { tread: [100, 208] }, { tread: [100, 207] }],
    ['negative', { tread: [100, 408] }, { tread: [100, 409] }],
  ])('refuses as %s only past the limit', (cause, atLimit, past) => {
    expect(measure(atLimit).status).toBe('read');
    expect(measure({ ...atLimit, ...past })).toEqual({ status: 'refused', cause });
  });

  test.each([30, 135, 250])('reads the same from a photo turned by %d degrees', (degrees) => {
    const [sin, cos] = [Math.sin, Math.cos].map((f) => f((degrees * Math.PI) / 180));
    const turn = ([x, y]) => [500 + x * cos - y * sin, 700 + x * sin + y * cos];
    const taps = [
      [100, 16],
      [100, 396],
      [104, 404],
      [210, 352],
    ];
    expect(measurePhoto('krw-100', taps.map(turn), 1)).toEqual({
      status: 'read',
      valueNm: 3_000_000,
      errorNm: Math.round(Math.hypot(3 / 16, 0.3, 0.675) * 1e6),
    });
  });

  test('zooming past the pixels does not narrow the range', () => {
    const errorAt = (px) => measure({ tread: [260, 352], px }).errorNm;
    expect(errorAt(0.25)).toBe(errorAt(1));
    expect(errorAt(2)).toBeGreaterThan(errorAt(1));
  });
});

test.each([
  ['bar', [true], 'flush'],
  ['bar', [false], 'above'],
  ['us-penny', [true], 'shows'],
  ['jpy-5', [false], null],
  ['jpy-5', [false, true], 'partly'],
  ['jpy-5', [false, false], 'covered'],
  ['krw-100', [true], 'replace'],
  ['krw-100', [false, true], 'keep'],
  ['brl-1', [false], 'keep'],
  ['brl-1', [true, true], 'replace'],
  ['brl-1', [true, false], 'unclear'],
])('%s with the replies %j ends in %s', (test, replies, outcome) => {
  expect(outcomeOf(test, replies)).toBe(outcome);
});
