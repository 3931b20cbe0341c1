import * as fc from 'fast-check';

import rules from '../../src/core/data/legal-rules.json';
import { COIN_IDS, COINS } from '../../src/core/tables/coins';

export const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1632, numRuns: 400 });

export const circumstances = fc.record({
  country: fc.oneof(
    fc.constantFrom('US', 'GB', 'MX'),
    fc.constantFrom(...rules.flatMap((rule) => rule.countries)),
  ),
  type: fc.constantFrom('car', 'motorcycle'),
  winter: fc.boolean(),
  date: fc.constantFrom('2027-01-15', '2027-07-15'),
});

/** Anywhere on the scale, and often within a hair of where a verdict changes. */
export const depthMm = fc
  .oneof(
    fc.integer({ min: 0, max: 9000 }),
    fc
      .tuple(
        fc.constantFrom(800, 1000, 1500, 1587.5, 1600, 3000, 3175, 4000),
        fc.constantFrom(-500, -250, 0, 250, 500),
        fc.integer({ min: -12, max: 12 }),
      )
      .map(([line, error, hair]) => line + error + hair),
  )
  .map((micrometres) => micrometres / 1000);

const ANSWERS = COIN_IDS.flatMap((id) =>
  Object.keys(COINS[id].bands ?? { replace: 0, keep: 0, unclear: 0 }).map((key) => `${id}:${key}`),
).concat('bar:flush', 'bar:above');

export const valueReading = fc.oneof(
  depthMm,
  fc.record({ photoMm: depthMm, errorMm: fc.constantFrom(0.5, 0.64, 1.3) }),
);

export const anyReading = fc.oneof(
  valueReading,
  fc.record({ answers: fc.array(fc.constantFrom(...ANSWERS), { minLength: 1, maxLength: 3 }) }),
);

export const depthUnit = fc.constantFrom('mm', '32nds');
