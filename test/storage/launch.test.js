import fs from 'node:fs';
import path from 'node:path';

import { toCheck } from '../../src/core/draft/to-check';
import { trendOf } from '../../src/core/trend/trend';
import { assessCheck } from '../../src/core/verdict/vehicle';
import { createPhone } from '../support/phone';

const fixture = (name) => fs.readFileSync(path.join(__dirname, '../fixtures/v1', name));
const verdicts = (check) => assessCheck(check).tires.map(({ verdict }) => verdict);

const versionOnePhone = (damage) =>
  createPhone({
    database: fixture('wearline.db'),
    stored: {
      settings: `${fixture('settings.json')}`,
      drafts: `${fixture('drafts.json')}`,
      ...damage,
    },
  });

// Every later release has to pass this with the fixtures as they are.
test('what version 1 stored opens whole', async () => {
  const phone = await versionOnePhone();
  phone.photos = new Set(['one.jpg', 'two.jpg', 'draft.jpg', 'stray.jpg']);
  const { garage, settings, drafts } = await phone.launch();

  expect(settings.store.getState().settings).toEqual({
    country: 'GB',
    depthUnit: '32nds',
    distanceUnit: 'mi',
    reminderOn: true,
    lastMethod: 'coin',
    lastCoin: 'gbp-20p',
  });

  const [car, motorcycle] = await garage.listVehicles();
  expect(car).toMatchObject({
    name: 'Hatchback',
    type: 'car',
    distanceUnit: 'km',
    lastOdometer: 42_180,
  });
  expect(motorcycle).toMatchObject({
    name: 'カブ',
    type: 'motorcycle',
    winterTires: true,
    lastCheck: null,
  });

  const check = await garage.getCheck(car.lastCheck.id);
  expect(verdicts(check)).toEqual(['check-again', 'check-again', 'below', null]);
  expect(check).toMatchObject({
    date: '2027-06-15',
    country: 'GB',
    lines: { legalNm: 1_600_000, rule: { id: 'gb-car' }, guidance: { source: 'Continental' } },
    tires: [
      {
        dotCode: '0316',
        condition: { cracks: false, bulge: true, cords: null, object: null },
        grooves: {
          inner: { valueNm: 1_700_000 },
          center: { errorNm: 620_000, photoName: 'one.jpg' },
          outer: null,
        },
      },
      {
        grooves: {
          inner: { range: { lowNm: 1_600_000, highNm: 2_700_000 } },
          center: { range: { highNm: Infinity } },
          outer: { method: 'no-figure' },
        },
      },
      { grooves: { inner: { valueNm: 2_381_250 }, center: { valueNm: 0 } } },
      { restart: true },
    ],
  });

  const { tires, lines } = await garage.wearHistory(car.id);
  expect(trendOf(tires[0].entries, lines.recommendedNm).rateNm).toBeCloseTo(1_000_000);

  const resumed = toCheck(drafts.of(motorcycle.id), motorcycle, 'GB');
  expect(resumed).toMatchObject({
    odometer: 900,
    tires: [{ dotCode: '2321', condition: { cords: true } }, { restart: true }],
  });
  expect(verdicts(resumed)).toEqual(['plan', 'good']);
  expect([...phone.photos]).toEqual(['one.jpg', 'two.jpg', 'draft.jpg']);
  expect(phone.reported).toEqual([]);
});

test('a database newer than the app is refused and left untouched', async () => {
  const phone = await versionOnePhone();
  await phone.sqlite.execAsync('PRAGMA user_version = 99');
  phone.photos.add('from-the-future.jpg');
  const everything = () => [
    phone.sqlite.bytes().toString('hex'),
    { ...phone.stored },
    [...phone.photos],
  ];
  const before = everything();
  await expect(phone.launch()).rejects.toMatchObject({ reason: 'newer' });
  expect(everything()).toEqual(before);
});

test('a file that is no database is refused and left untouched', async () => {
  const noise = 'not a database '.repeat(500);
  const phone = await createPhone({ database: Buffer.from(noise) });
  await expect(phone.launch()).rejects.toThrow('not a database');
  expect(phone.log.filter((step) => !/^sql (PRAGMA|BEGIN|ROLLBACK)/.test(step))).toEqual([]);
});

const DAMAGE = [
  '',
  '{"version":1,"se',
  'null',
  '[]',
  '{"version":1,"settings":{"country":"UK"},"drafts":[{"id":1},null]}',
];

test.each(DAMAGE)(
  'settings and drafts of %j lead to first run, with the vehicles intact',
  async (text) => {
    const phone = await versionOnePhone({ settings: text, drafts: text });
    const { garage, settings, drafts } = await phone.launch();
    expect(settings.store.getState().settings).toBeNull();
    expect(drafts.all()).toEqual([]);
    expect(await garage.listVehicles()).toHaveLength(2);
  },
);
