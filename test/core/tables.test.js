import * as s from 'superstruct';

import countries from '../../src/core/data/countries.json';
import guidance from '../../src/core/data/guidance.json';
import rules from '../../src/core/data/legal-rules.json';
import { COIN_IDS, COINS } from '../../src/core/tables/coins';
import { countryOf, searchCountries } from '../../src/core/tables/countries';
import { rulesOfCountry } from '../../src/core/tables/legal-rules';
import { VEHICLE_TYPES } from '../../src/core/vehicle';

const text = s.nonempty(s.string());
const depth = s.size(s.number(), 0.5, 6);
const day = s.pattern(text, /^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);
const codes = s.array(s.enums(countries.map(({ code }) => code)));
const quotedIn = s.optional(s.literal('32nds'));
const sourced = {
  source: text,
  readAt: s.refine(text, 'address', (value) => URL.canParse(value)),
  checkedDate: s.refine(text, 'date', (value) => new Date(value).toJSON()?.slice(0, 10) === value),
  edition: s.optional(text),
};

function expectShape(row, entries) {
  const [error] = s.validate(row, s.object(entries));
  expect(error?.message).toBeUndefined();
}

const repeats = (items) => items.filter((item, index) => items.indexOf(item) !== index);

const claimsOf = (table) =>
  table.flatMap((rule) =>
    (rule.fallback ? ['elsewhere'] : rule.countries).flatMap((country) =>
      VEHICLE_TYPES.filter((type) => [type, 'any'].includes(rule.vehicleType)).map(
        (type) => `${country} ${type} ${rule.season}`,
      ),
    ),
  );

test.each(rules)('legal row $id has its shape', (rule) => {
  expectShape(rule, {
    ...sourced,
    id: text,
    countries: rule.fallback ? s.empty(codes) : s.nonempty(codes),
    vehicleType: s.enums([...VEHICLE_TYPES, 'any']),
    season: s.enums(rule.anyTire ? ['winter'] : ['any', 'winter']),
    minMm: depth,
    quotedIn,
    anyTire: s.optional(s.object({ from: day, to: day })),
    scope: text,
    secondary: s.boolean(),
    fallback: s.boolean(),
  });
});

test('no two legal rows share an id or claim the same case', () => {
  expect(repeats(rules.map(({ id }) => id))).toEqual([]);
  expect(repeats(claimsOf(rules))).toEqual([]);
  const rival = { countries: ['DE'], vehicleType: 'motorcycle', season: 'any' };
  expect(repeats(claimsOf([...rules, rival]))).toEqual(['DE motorcycle any']);
});

test('each vehicle type has one fallback', () => {
  expect(claimsOf(rules.filter((rule) => rule.fallback))).toEqual([
    'elsewhere car any',
    'elsewhere motorcycle any',
  ]);
});

test('all 27 EU states have a law for cars', () => {
  const states = 'AT BE BG HR CY CZ DK EE FI FR DE GR HU IE IT LV LT LU MT NL PL PT RO SK SI ES SE';
  expect(states.split(' ').filter((code) => rulesOfCountry(code)[0].fallback)).toEqual([]);
});

test('a country lists each row that can apply there once', () => {
  const ids = (code) => rulesOfCountry(code).map(({ id }) => id);
  expect(ids('AT')).toEqual(['at-any', 'at-winter']);
  expect(ids('US')).toEqual(['us-car', 'fallback-motorcycle']);
});

test('guidance rows have their shape', () => {
  const tires = s.enums(['summer', 'winter']);
  for (const row of guidance.recommendedLines) {
    expectShape(row, {
      ...sourced,
      id: text,
      tires,
      countries: s.optional(codes),
      mm: depth,
      quotedIn,
    });
  }
  for (const row of guidance.tireAge)
    expectShape(row, { ...sourced, fact: text, years: s.number() });
  for (const row of guidance.whyReplaceEarly) expectShape(row, { ...sourced, fact: text });
});

test.each(COIN_IDS.filter((id) => COINS[id].bands))('the bands of %s cover every depth', (id) => {
  const bands = Object.values(COINS[id].bands);
  expect([...bands.map((band) => band.fromMm), null]).toEqual([
    0,
    ...bands.map((band) => band.underMm),
  ]);
});

test('country rows have their shape', () => {
  expect(repeats(countries.map(({ code }) => code))).toEqual([]);
  for (const row of countries) {
    expectShape(row, {
      code: s.pattern(text, /^[A-Z]{2}$/),
      name: text,
      aliases: s.optional(s.array(text)),
      depthUnit: s.optional(s.literal('32nds')),
      distanceUnit: s.optional(s.literal('mi')),
      paper: s.optional(s.literal('letter')),
      coins: s.optional(s.array(s.enums(COIN_IDS))),
    });
  }
});

test('the United Kingdom measures in millimetres and miles', () => {
  expect(countryOf('GB')).toMatchObject({ depthUnit: 'mm', distanceUnit: 'mi', paper: 'a4' });
});

test.each([
  ['uk', 'GB'],
  [' U.S.A. ', 'US'],
  ['osterreich', 'AT'],
  ["cote d'ivoire", 'CI'],
  ['', 'JP'],
])('searching for %j finds %s first', (query, code) => {
  expect(searchCountries(query, 'JP')[0].code).toBe(code);
});
