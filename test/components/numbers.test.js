import * as fc from 'fast-check';

import { presentCheck } from '../../src/components/words/check';
import { NM_PER } from '../../src/core/depth/units';
import { readGauge } from '../../src/core/input/gauge';
import { readOdometer } from '../../src/core/input/odometer';
import { anyReading, circumstances, depthMm, depthUnit, holds } from '../support/arbitraries';
import { checkOf, in32nds } from '../support/build';
import { wordsIn } from '../support/words';

const locale = fc.constantFrom(
  'en-US',
  'de-DE',
  'de-CH',
  'fr-FR',
  'en-IN',
  'ar-EG',
  'fa-IR',
  'bn-BD',
);

function show(given, words, options) {
  const { tires, lines } = presentCheck(words, checkOf({ FL: [given], F: [given] }, options));
  return { ...tires[0].grooves[0].view, legal: lines[0].depth, recommended: lines.at(-1).depth };
}

test('the readers read back what the app prints, to its rounding', () => {
  holds(depthMm, fc.nat(9_999_999), depthUnit, locale, (mm, odometer, unit, tag) => {
    const words = wordsIn(unit, tag);
    const { depthNm } = readGauge(show(mm, words).value, unit === 'mm' ? '32nds' : 'mm');
    expect(Math.abs(depthNm - mm * NM_PER.mm)).toBeLessThanOrEqual(0.015 * NM_PER[unit]);
    expect(readOdometer(words.number(odometer)).value).toBe(odometer);
  });
});

test('the numbers shown lead to the verdict shown', () => {
  const numbersIn = (text) =>
    text
      .replaceAll('/32', '')
      .match(/[\d.]+/g)
      .map(Number);
  holds(anyReading, circumstances, depthUnit, (given, options, unit) => {
    const { range, verdict, ...lines } = show(given, wordsIn(unit), options);
    fc.pre(range !== null);
    const [[legal], [recommended], ends] = [lines.legal, lines.recommended, range].map(numbersIn);
    const low = range.startsWith('under') ? 0 : ends[0];
    const high = range.endsWith('or more')
      ? Infinity
      : ends.at(-1) - (range.includes('under') ? 1e-9 : 0);
    const zone = (depth) => ['below', 'plan', 'good'][(depth >= legal) + (depth >= recommended)];
    expect(zone(low) === zone(high) ? zone(low) : 'check-again').toBe(verdict);
  });
});

test('whole 32nds come back exactly as typed', () => {
  holds(fc.nat(32), circumstances, (value, options) => {
    expect(show(in32nds(value), wordsIn('32nds'), options).value).toBe(`${value}/32″`);
  });
});
