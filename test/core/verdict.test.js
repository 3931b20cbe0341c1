import { ageAdviceFor, marksOf } from '../../src/core/verdict/marks';
import { assessCheck } from '../../src/core/verdict/vehicle';
import { allRound, checkOf, in32nds } from '../support/build';

const assess = (tires, options) => assessCheck(checkOf(tires, options));
const tireOf = (readings, options) => assess({ FL: readings }, options).tires[0];
const US = { country: 'US' };
const AT_WINTER = { country: 'AT', winter: true };

test.each([
  [[1, 5], {}, 'replace', null],
  [[1, 1.7], {}, 'replace', null],
  [[5, 1.7], {}, 'replace-either-way', 'legal'],
  [[in32nds(2)], US, 'replace-either-way', 'legal'],
  [['gbp-20p:shows', 3], {}, 'replace-either-way', null],
  [[{ photoMm: 1.7 }], {}, 'replace-either-way', null],
  [['jpy-100:shows'], {}, 'cannot-tell', null],
  [[4], AT_WINTER, 'cannot-tell', 'legal'],
  [[2, 3.1], {}, 'plan', null],
  [[in32nds(4)], US, 'maybe-plan', 'recommended'],
  [['bar:above', 5], {}, 'maybe-plan', null],
  [[5], {}, 'good', null],
  [[3.5], AT_WINTER, 'not-for-winter', null],
  [[1.7], AT_WINTER, 'replace', null],
  [['bar:flush'], {}, 'replace', null],
  [['eur-1:shows bar:flush', 5], { country: 'AU' }, 'worn-to-bars', null],
])('the advice for %j under %j is %s', (readings, options, code, gaugeAt) => {
  expect(tireOf(readings, options).advice).toMatchObject({ code, gaugeAt });
});

test.each([
  [[6, 5], {}, 1_750_000],
  [['us-quarter:covered'], US, 0],
  [['krw-100:keep', 6], {}, null],
  [[2], {}, null],
])('the margin of %j over the recommended line', (readings, options, marginNm) => {
  expect(tireOf(readings, options).advice.marginNm).toBe(marginNm);
});

test.each([
  [1.7, {}, 'legal', []],
  [3, {}, 'recommended', []],
  [4, AT_WINTER, 'both', []],
  [{ photoMm: 1.7 }, {}, 'legal', ['gauge']],
  ['us-penny:covered', US, 'recommended', ['us-quarter']],
  ['us-quarter:shows', US, 'legal', ['us-penny', 'bar']],
  ['gbp-20p:shows', {}, 'legal', ['bar']],
  ['gbp-20p:covered', {}, 'recommended', ['photo', 'gauge']],
  ['us-penny:shows', { country: 'AU' }, 'legal', ['photo', 'gauge']],
  ['jpy-100:shows', { country: 'JP' }, 'both', ['jpy-5', 'bar']],
  ['bar:above jpy-100:covered jpy-5:shows', { country: 'JP' }, 'legal', ['photo', 'gauge']],
  ['krw-100:unclear', { country: 'KR' }, 'both', ['bar']],
  ['krw-100:keep', { country: 'KR', winter: true }, 'recommended', ['photo', 'gauge']],
  ['krw-100:keep', AT_WINTER, 'both', ['photo', 'gauge']],
])('%j under %j crosses %s, and %j could settle it', (reading, options, crosses, remedies) => {
  expect(tireOf([reading], options).grooves[0].doubt).toEqual({ crosses, remedies });
});

test('a certain groove leaves no doubt', () => {
  expect(tireOf([1, 2, 5]).grooves.map(({ doubt }) => doubt)).toEqual([null, null, null]);
});

test('keep is Good on a summer tire, also against 4/32″', () => {
  expect(tireOf(['krw-100:keep'], US).verdict).toBe('good');
});

test.each([
  [[2, 5, 5], 'alignment inner'],
  [[5, 5, 4], 'alignment outer slight'],
  [[5, 5, 3.99], 'alignment outer'],
  [[4, 5, 6], 'alignment inner'],
  [[6, 7, 5], 'alignment outer, under-inflation edges'],
  [[5, 3, 7], 'over-inflation center'],
  [[3, 3, 6], 'alignment inner'],
  [[6, null, 3], 'alignment outer'],
  [[3, 6, null], 'uneven inner'],
  [[null, 6, 3], 'uneven outer'],
  [[6, 3, null], 'uneven center'],
  [[null, 5.2, 6], 'uneven center slight'],
  [['bar:flush', 2, 2], 'alignment inner'],
  [[1.3, 'bar:above', 'bar:above'], 'alignment inner'],
  [['krw-100:replace', 6, 6], ''],
])('wear across %j is "%s"', (readings, expected) => {
  const notes = tireOf(readings).wear.map(
    ({ cause, worn, slight }) => `${cause} ${worn}${slight ? ' slight' : ''}`,
  );
  expect(notes.join(', ')).toBe(expected);
});

test('a flag is slight up to 1 mm, and only between values', () => {
  const flags = (RL, RR) => assess({ RL, RR }).flags;
  expect(flags([4, 4.2], [5, 7])).toEqual([{ worn: 'RL', other: 'RR', slight: true }]);
  expect(flags([4], [5.01])[0].slight).toBe(false);
  expect(flags([4, 'bar:above'], [5])[0].slight).toBe(false);
});

test.each([
  [{ FL: [6], FR: [3], RR: [5], RL: [5] }, ['FR', 'front']],
  [{ FL: [5], FR: [5], RR: [6], RL: [3] }, ['RL', 'rear']],
])('either tire can make its axle the more worn: %j', (tires, worn) => {
  expect(assess(tires).flags.map((flag) => flag.worn)).toEqual(worn);
});

test('tires are ordered by worst zone, then best zone, then depth', () => {
  const order = (tires) => assess(tires).byWear.map(({ position }) => position);
  expect(order({ FL: ['bar:above'], FR: [2.5], RR: ['jpy-100:shows'], RL: [1.7] })).toEqual([
    'RL',
    'RR',
    'FR',
    'FL',
  ]);
  expect(order({ FL: [6, 6], FR: [8, 5], RL: [7] })).toEqual(['FR', 'FL', 'RL']);
});

test('grooves are ordered the same way', () => {
  const order = (readings) => tireOf(readings).grooves.map(({ groove }) => groove);
  expect(order(['bar:above', 5, 2.5])).toEqual(['outer', 'inner', 'center']);
  expect(order([6, 5, 7])).toEqual(['center', 'inner', 'outer']);
});

describe('the marks beside a verdict', () => {
  const marks = (tires, extras) => marksOf(assess(tires, { extras, date: '2027-06-15' }).tires);

  test('say how much was measured, unless it was all or nothing', () => {
    expect(marks(allRound(5))).toEqual([]);
    expect(marks({})).toEqual([]);
    expect(marks({ FL: [5, 5, 5] })).toEqual([{ kind: 'tires', measured: 1, total: 4 }]);
    expect(marks({ ...allRound(5), FL: [5] })).toEqual([
      { kind: 'grooves', measured: 10, total: 12 },
    ]);
  });

  test('call for an inspection on any yes, also on a tire that was not measured', () => {
    expect(marks({}, { RL: { condition: { bulge: true } } })).toEqual([{ kind: 'inspection' }]);
    expect(marks({}, { RL: { condition: { bulge: false } } })).toEqual([]);
  });

  test('note the age from 10 years', () => {
    expect(marks({}, { FL: { dotText: '2417' } })).toEqual([{ kind: 'age' }]);
    expect(marks({}, { FL: { dotText: '2517' } })).toEqual([]);
  });
});

test('age advice starts at 6 years and hardens at 10', () => {
  const years = [5, 6, 9, 10].map((ageYears) => ageAdviceFor({ ageYears })?.years);
  expect(years).toEqual([undefined, 6, 6, 10]);
});
