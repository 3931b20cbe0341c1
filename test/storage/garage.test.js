import { openGarage } from '../../src/api/database/garage';
import { presentCheck } from '../../src/components/words/check';
import coins from '../../src/core/data/coins.json';
import guidance from '../../src/core/data/guidance.json';
import rules from '../../src/core/data/legal-rules.json';
import { assessCheck } from '../../src/core/verdict/vehicle';
import { checkOf, vehicleOf } from '../support/build';
import { MIXED_OPTIONS, MIXED_TIRES } from '../support/full-check';
import { openSqlite } from '../support/sqlite';
import { wordsIn } from '../support/words';

let garage;
let sqlite;
beforeEach(async () => {
  sqlite = await openSqlite();
  garage = await openGarage(sqlite);
  await garage.saveVehicle(vehicleOf());
});
afterEach(() => jest.restoreAllMocks());

const mixed = () => checkOf(MIXED_TIRES, MIXED_OPTIONS);
const save = (id, odometer) => garage.saveCheck(checkOf({ FL: [5] }, { id, odometer }));
const ids = async (...page) => (await garage.listChecks('car', ...page)).map(({ id }) => id);

test('a check of mixed methods reopens whole, and lists agree with it', async () => {
  await garage.saveCheck(mixed());
  expect(await garage.getCheck('check')).toEqual(mixed());
  const [{ lastCheck, lastOdometer }] = await garage.listVehicles();
  expect(assessCheck(mixed()).tires).toMatchObject(lastCheck.tires);
  expect(lastOdometer).toBe(42_180);
});

test('a later change to the bundled tables or the vehicle alters no saved check', async () => {
  await garage.saveCheck(mixed());
  const shown = async () => presentCheck(wordsIn(), await garage.getCheck('check'));
  const before = await shown();
  const law = rules.find(({ id }) => id === 'gb-car');
  jest.replaceProperty(law, 'minMm', 3);
  jest.replaceProperty(law, 'source', 'A newer law');
  jest.replaceProperty(guidance.recommendedLines[1], 'mm', 5);
  jest.replaceProperty(coins['gbp-20p'].bands.shows, 'underMm', 4);
  await garage.saveVehicle(vehicleOf({ winterTires: true, hasSpare: true }));
  expect(presentCheck(wordsIn(), mixed()).tires[0].status.verdict).toBe('below');
  expect(await shown()).toEqual(before);
});

test('saving twice at once stores one check', async () => {
  expect(await Promise.all([save('a', 100), save('a', 100)])).toEqual([null, null]);
  expect(await ids(10)).toEqual(['a']);
});

test('checks come newest first, a page at a time', async () => {
  for (const id of 'abc') await save(id);
  expect([await ids(2), await ids(2, 2)]).toEqual([['c', 'b'], ['a']]);
});

test('a lower odometer is refused until the earlier typo is corrected', async () => {
  await save('a', 450_000);
  await save('b');
  expect(await save('c', 46_000)).toEqual({
    side: 'earlier',
    checkId: 'a',
    date: '2027-06-15',
    odometer: 450_000,
  });
  expect(await ids(10)).toEqual(['b', 'a']);
  expect(await garage.setOdometer('a', 45_000)).toBeNull();
  expect(await save('c', 46_000)).toBeNull();
  expect(await garage.setOdometer('b', 46_001)).toMatchObject({ side: 'later', checkId: 'c' });
  expect(await garage.setOdometer('b', 46_000)).toBeNull();
});

test('an odometer added later is in the unit that the vehicle has by then', async () => {
  await save('a');
  await garage.saveVehicle(vehicleOf({ distanceUnit: 'mi' }));
  await garage.setOdometer('a', 500);
  expect(await garage.getCheck('a')).toMatchObject({ odometer: 500, distanceUnit: 'mi' });
});

test('deleting a vehicle leaves no row, and names its photos', async () => {
  await garage.saveCheck(mixed());
  expect((await garage.deleteVehicle('car')).sort()).toEqual(['one.jpg', 'two.jpg']);
  for (const table of ['vehicles', 'checks', 'tires', 'grooves']) {
    expect(await sqlite.getAllAsync(`SELECT * FROM ${table}`)).toEqual([]);
  }
});

test('a name stays text', async () => {
  const name = `'); DROP TABLE checks; -- ? 🚗`;
  await garage.saveVehicle(vehicleOf({ name }));
  expect(await garage.listVehicles()).toMatchObject([{ name }]);
});

test('a 21st vehicle is refused, while the 20 can still be edited', async () => {
  for (let count = 2; count <= 20; count += 1)
    await garage.saveVehicle(vehicleOf({ id: `${count}` }));
  await expect(garage.saveVehicle(vehicleOf({ id: '21' }))).rejects.toThrow('Too many');
  await garage.saveVehicle(vehicleOf({ name: 'Renamed' }));
  expect((await garage.listVehicles())[0].name).toBe('Renamed');
});
