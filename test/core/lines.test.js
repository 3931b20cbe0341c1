import rules from '../../src/core/data/legal-rules.json';
import { basisFor } from '../../src/core/verdict/lines';

const linesOf = (overrides) =>
  basisFor({ vehicleType: 'car', winter: false, date: '2027-06-15', ...overrides }).lines;

test.each(rules.filter((rule) => !rule.fallback))('$id is chosen wherever it applies', (rule) => {
  const types = rule.vehicleType === 'any' ? ['car', 'motorcycle'] : [rule.vehicleType];
  for (const country of rule.countries) {
    for (const vehicleType of types) {
      expect(linesOf({ country, vehicleType, winter: rule.season === 'winter' }).rule).toBe(rule);
    }
  }
});

test.each([
  ['2027-10-15', 'no-car'],
  ['2027-10-16', 'no-winter'],
  ['2028-01-01', 'no-winter'],
  ['2028-04-30', 'no-winter'],
  ['2028-05-01', 'no-car'],
])('a Norwegian summer tire on %s falls under %s', (date, id) => {
  expect(linesOf({ country: 'NO', date }).rule.id).toBe(id);
});

test('only a winter row brings the all-year row along', () => {
  expect(linesOf({ country: 'AT', winter: true }).allYearRule.id).toBe('at-any');
  expect(linesOf({ country: 'DE', winter: true }).allYearRule).toBeNull();
});

test('a new law takes one row: here a southern winter, deeper than the guidance', () => {
  const anyTire = { from: '06-01', to: '08-31' };
  rules.push({
    id: 'new',
    countries: ['CL'],
    vehicleType: 'car',
    season: 'winter',
    minMm: 5,
    anyTire,
  });
  try {
    const idOn = (date) => linesOf({ country: 'CL', date }).rule.id;
    expect(['2027-05-31', '2027-07-01', '2027-09-01'].map(idOn)).toEqual([
      'fallback-car',
      'new',
      'fallback-car',
    ]);
    expect(linesOf({ country: 'CL' }).recommendedNm).toBe(5_000_000);
  } finally {
    rules.pop();
  }
});
