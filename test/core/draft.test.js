import { decodeDrafts, encodeDrafts, isStarted } from '../../src/core/draft/draft';
import { withAnswer, withCopy, withoutAnswer, withTyped } from '../../src/core/draft/edits';
import { slotAfter, uncountedOf } from '../../src/core/draft/progress';
import { draftPositions, readingAt } from '../../src/core/draft/to-check';
import { allRound, draftOf, vehicleOf } from '../support/build';

const car = vehicleOf();
const slot = (position, groove) => ({ position, groove });
const FIRST = slot('FL', 'inner');
const first = (draft) => readingAt(draft, FIRST, 'car');
const type = (draft, text) => withTyped(draft, FIRST, { text, unit: 'mm' });

test('a typed value replaces a photo only while it can be read', () => {
  const typed = type(draftOf({ FL: [{ photoMm: 4 }] }), '5');
  expect(first(typed).method).toBe('gauge');
  expect(first(type(typed, '5x')).method).toBe('photo');
  expect(first(type(typed, '')).method).toBe('photo');
});

test('answers that a gauge value replaced do not come back with the next answer', () => {
  const typed = type(draftOf({ FL: ['bar:flush'] }), '5');
  const answer = { test: 'eur-1', outcome: 'covered' };
  expect(first(withAnswer(typed, FIRST, answer, 'car')).answers).toEqual([answer]);
});

test('unclear never replaces a gauge value', () => {
  const draft = draftOf({ FL: [5] });
  expect(withAnswer(draft, FIRST, { test: 'krw-100', outcome: 'unclear' }, 'car')).toBe(draft);
});

test('dropping one of two contradicting answers leaves the other', () => {
  const draft = draftOf({ FL: ['us-penny:shows us-quarter:covered'] });
  expect(first(withoutAnswer(draft, FIRST, 'us-penny')).range.lowNm).toBe(3_200_000);
});

test.each([5.4, 'gbp-20p:shows bar:above'])('%j can be copied to another groove', (given) => {
  const draft = draftOf({ FL: [given] });
  const to = slot('FL', 'center');
  expect(readingAt(withCopy(draft, FIRST, to, 'car'), to, 'car')).toEqual(first(draft));
});

test('an unconfirmed 16 and unreadable text give no verdict, and are named', () => {
  const options = { deepConfirmed: false, extras: { FR: { dotText: '6021' } } };
  const draft = draftOf({ FL: [16, 55, 5] }, options);
  expect(first(draft)).toBeNull();
  expect(uncountedOf(draft, car).map(({ text }) => text)).toEqual(['16', '55', '6021']);
});

test('the walk crosses the tire, then goes round to what is still open', () => {
  const draft = draftOf({ ...allRound(5), FL: [5], FR: [null, null, null] });
  expect(slotAfter(draft, car, slot('RR', 'inner'))).toEqual(slot('RR', 'center'));
  expect(slotAfter(draft, car, slot('RR', 'outer'))).toEqual(slot('FL', 'center'));
  expect(slotAfter(draftOf(allRound(5)), car, slot('FL', 'outer'))).toBeUndefined();
});

test('a measured spare stays in the check when the vehicle loses its spare', () => {
  expect(draftPositions(draftOf({ SPARE: [2] }), car)).toContain('SPARE');
});

test('skipping alone does not start a check', () => {
  expect(isStarted(draftOf({ FL: [null] }))).toBe(false);
  expect(isStarted(draftOf({ FL: [0] }))).toBe(true);
});

test('one damaged groove or draft does not take the others with it', () => {
  const draft = draftOf({ FL: [5, 6] });
  draft.tires.FL.grooves.center.typed.unit = 'furlongs';
  const [kept, ...others] = decodeDrafts(encodeDrafts([{ id: 7 }, draft]));
  expect(kept.tires.FL.grooves).toEqual({ ...draft.tires.FL.grooves, center: {} });
  expect(others).toEqual([]);
});
