import { ageOn, readDotCode } from '../../src/core/input/dot-code';
import { isHalfTyped, readGauge, textUnder } from '../../src/core/input/gauge';
import { readOdometer } from '../../src/core/input/odometer';
import { readVehicleName } from '../../src/core/vehicle';

const byCause = (causes) =>
  Object.entries(causes).flatMap(([cause, texts]) => texts.map((text) => [text, cause]));

describe('a gauge value', () => {
  test.each([
    ...['3。5', '3、5', '۳٫۵', '३.५', '٣،٥', '\u200f3.5', '3-1/2', '3  ½', '3 1∕2'].map((text) => [
      text,
      3_500_000,
      null,
    ]),
    ...['mm.', 'millimeter', 'millimeters', 'millimetre', 'Millimetres'].map((word) => [
      `3.5 ${word}`,
      3_500_000,
      'mm',
    ]),
    ...['4 32nds', '4 32nd', '4/32nd', '1/8th', '2/16ths', '1 8th', '2 16ths', '⅛', '16/128']
      .concat(['4/32“', '4/32 in.', '4/32 inch', '.125 inches', '4/32 of an inch', '4/32’’'])
      .map((text) => [text, 3_175_000, '32nds']),
    ['10½/32', 8_334_375, '32nds'],
    ['٩', 9_000_000, null],
  ])('%j is read', (text, depthNm, writtenUnit) => {
    expect(readGauge(text, 'mm')).toEqual({ status: 'read', depthNm, confirm: false, writtenUnit });
  });

  test.each(
    byCause({
      superscript: ['3²', '⁴⁄₃₂', '1②'],
      negative: ['-1', '−1', '– 1'],
      'no-number': ['.', 'abc', 'about 3', '/32'],
      'two-marks': ['1.2.3', '1,,2'],
      several: ['3 5', '3-4', '3 - 4', '5/5/4', '3, 5'],
      fraction: ['4/30', '1/2', '½', '3¼', '3 1/23', '1 11/32', '4/32 mm', '4/', '4/24'],
      unit: ['3 cm', '40%', '1e1', '3 x 32nds'],
      'too-deep': ['25.41', '4"', '33/32'],
    }),
  )('%j is refused as %s', (text, cause) => {
    expect(readGauge(text, 'mm')).toEqual({ status: 'refused', cause });
  });

  test('is confirmed from exactly 10 mm', () => {
    expect(readGauge('9.999999', 'mm').confirm).toBe(false);
    expect(readGauge('10', 'mm').confirm).toBe(true);
  });

  test.each(['.5', '3 1/2', '4/32nds', '2/16ths', '8/64', '9/128', '3,5 mm', '4/32 of an inch'])(
    'shows no error on the way to %j',
    (text) => {
      for (let length = 1; length <= text.length; length += 1) {
        const typed = text.slice(0, length);
        expect(readGauge(typed, 'mm').status === 'read' || isHalfTyped(typed, 'mm')).toBe(true);
      }
    },
  );

  test.each(['55', '1.2.', '-', 'a', '4/30'])('%j is wrong however it goes on', (text) => {
    expect(isHalfTyped(text, 'mm')).toBe(false);
  });
});

describe('an odometer', () => {
  test.each(['45’000', '٤٥٬٠٠٠', '45\u00a0000'])('%j is read', (text) => {
    expect(readOdometer(text)).toEqual({ status: 'read', value: 45_000 });
  });

  test('may be left empty', () => {
    expect(readOdometer(' ')).toEqual({ status: 'read', value: null });
  });

  test.each(
    byCause({
      negative: ['-5'],
      'not-digits': ['45k', 'km 45', '4²', ','],
      'not-whole': ['45,5', '1,234.567', '4500,000', '4’5000', '45,0000', '45,'],
      'too-high': ['10,000,000'],
    }),
  )('%j is refused as %s', (text, cause) => {
    expect(readOdometer(text)).toEqual({ status: 'refused', cause });
  });
});

describe('a DOT code', () => {
  test.each(
    byCause({
      'not-digits': ['23a1', '232¹'],
      'three-digits': ['239'],
      length: ['23', '12321'],
      week: ['0021', '5421'],
      future: ['0227'],
    }),
  )('%j is refused as %s', (text, cause) => {
    expect(readDotCode(text, '2027-01-07')).toEqual({ status: 'refused', cause });
  });

  test('keeps its leading zero, and is accepted from the Monday of its week', () => {
    expect(readDotCode('0127', '2027-01-04')).toEqual({ status: 'read', code: '0127' });
    expect(readDotCode('0127', '2027-01-03').cause).toBe('future');
    expect(ageOn('0127', '2027-01-04')).toEqual({ week: 1, year: 2027, ageYears: 0, ageMonths: 0 });
  });

  test('may be left empty', () => {
    expect(readDotCode(' ', '2027-01-07')).toEqual({ status: 'empty' });
  });
});

test('a vehicle name is trimmed and counted in characters', () => {
  expect(readVehicleName('  Work \n van ').name).toBe('Work van');
  expect(readVehicleName('🚗'.repeat(40)).status).toBe('read');
  expect(readVehicleName('x'.repeat(41)).cause).toBe('long');
  expect(readVehicleName(' \u200b ').cause).toBe('empty');
});

test.each([
  ['5,4', 'mm', '32nds', '5,4 mm'],
  ['3', '32nds', 'mm', '3/32'],
  ['3', '32nds', '32nds', '3'],
  ['4/32', 'mm', '32nds', '4/32'],
  ['x', 'mm', '32nds', 'x'],
])('%j typed in %s shows under the %s switch as %j', (text, unit, switchUnit, shown) => {
  expect(textUnder({ text, unit }, switchUnit)).toBe(shown);
});
