import * as fc from 'fast-check';

import { readDotCode } from '../../src/core/input/dot-code';
import { readGauge } from '../../src/core/input/gauge';
import { readOdometer } from '../../src/core/input/odometer';
import { assessCheck } from '../../src/core/verdict/vehicle';
import {
  anyReading,
  circumstances,
  depthMm,
  depthUnit,
  holds,
  valueReading,
} from '../support/arbitraries';
import { checkOf, in32nds } from '../support/build';

function judge(given, options) {
  const check = checkOf({ FL: [given], F: [given] }, options);
  return { ...assessCheck(check).tires[0].grooves[0], lines: check.lines };
}

const height = (zone) => ['below', 'plan', 'good'].indexOf(zone);

test('a Good range never holds a depth under either line', () => {
  holds(anyReading, circumstances, (given, options) => {
    const { verdict, reading, lines } = judge(given, options);
    fc.pre(verdict === 'good' && reading.method !== 'no-figure');
    expect(reading.range.lowNm).toBeGreaterThanOrEqual(lines.legalNm);
    expect(reading.range.lowNm).toBeGreaterThanOrEqual(lines.recommendedNm);
  });
});

test('a gauge or photo is Below exactly when its range holds no legal depth', () => {
  holds(valueReading, circumstances, (given, options) => {
    const { verdict, reading, lines } = judge(given, options);
    expect(verdict === 'below').toBe(reading.range.highNm < lines.legalNm);
  });
});

test('a deeper reading never has a lower zone', () => {
  holds(depthMm, depthMm, circumstances, (a, b, options) => {
    const [shallow, deep] = [Math.min(a, b), Math.max(a, b)].map((mm) => judge(mm, options));
    expect(height(deep.worst)).toBeGreaterThanOrEqual(height(shallow.worst));
    expect(height(deep.best)).toBeGreaterThanOrEqual(height(shallow.best));
  });
});

test('the same depth in mm and in 32nds gets the same assessment', () => {
  holds(fc.integer({ min: 0, max: 320 }), circumstances, (tenths, options) => {
    const inMm = { gauge: (tenths * 0.079375).toFixed(6), unit: 'mm' };
    expect(judge(in32nds(tenths / 10), options)).toEqual(judge(inMm, options));
  });
});

test('mirroring the car mirrors the notes and flags', () => {
  const MIRROR = { FL: 'FR', FR: 'FL', RL: 'RR', RR: 'RL', inner: 'outer', outer: 'inner' };
  const mirror = (name) => MIRROR[name] ?? name;
  const findings = (given, rename) => {
    const { tires, flags } = assessCheck(checkOf(given));
    const notes = tires.flatMap(({ position, wear }) =>
      wear.map(({ cause, worn, slight }) => [rename(position), rename(worn), cause, slight]),
    );
    const sides = flags.map(({ worn, other, slight }) => [rename(worn), rename(other), slight]);
    return [...notes, ...sides].map(String).sort();
  };
  const tire = fc.array(fc.option(anyReading), { minLength: 3, maxLength: 3 });
  holds(fc.record({ FL: tire, FR: tire, RR: tire, RL: tire }), (car) => {
    const mirrored = Object.entries(car).map(([at, grooves]) => [
      mirror(at),
      [...grooves].reverse(),
    ]);
    expect(findings(Object.fromEntries(mirrored), String)).toEqual(findings(car, mirror));
  });
});

test('no text makes a reader throw, or read an impossible value', () => {
  const nearlyNumbers = fc.string({ unit: fc.constantFrom(...'0123.,/ -½"min٣²') });
  holds(fc.oneof(fc.string({ unit: 'binary' }), nearlyNumbers), depthUnit, (text, unit) => {
    const { depthNm = 0 } = readGauge(text, unit);
    expect(Number.isInteger(depthNm) && depthNm >= 0 && depthNm <= 25_400_000).toBe(true);
    expect(Number.isInteger(readOdometer(text).value ?? 0)).toBe(true);
    expect(readDotCode(text, '2027-01-07').code ?? '0100').toMatch(/^\d{4}$/);
  });
});
