import { decodeDrafts, encodeDrafts } from '../../src/core/draft/draft';
import { checkOf, draftOf, vehicleOf } from '../support/build';
import { MIXED_OPTIONS, MIXED_TIRES } from '../support/full-check';
import { createPhone } from '../support/phone';

const check = checkOf(MIXED_TIRES, MIXED_OPTIONS);
const [draft] = decodeDrafts(encodeDrafts([draftOf(MIXED_TIRES, MIXED_OPTIONS)]));
const photos = ['one.jpg', 'two.jpg'];

const UNSAVED = { vehicles: 1, check: null, rows: 0, drafts: [draft], photos };
const SAVED = { vehicles: 1, check, rows: 12, drafts: [], photos };
const GONE = { vehicles: 1, check: null, rows: 0, drafts: [], photos: [] };

async function phoneWith(state) {
  const phone = await createPhone({ stored: { drafts: encodeDrafts(state.drafts) } });
  const garage = await phone.ports.openGarage();
  await garage.saveVehicle(vehicleOf());
  if (state.check) await garage.saveCheck(state.check);
  phone.photos = new Set(state.photos);
  const app = await phone.launch();
  phone.log = [];
  return { phone, app };
}

async function stateAtNextLaunch(phone) {
  const { garage, drafts } = await phone.launch();
  const rows = await phone.sqlite.getAllAsync(
    'SELECT 1 FROM tires UNION ALL SELECT 1 FROM grooves',
  );
  return {
    vehicles: (await garage.listVehicles()).length,
    check: await garage.getCheck(check.id),
    rows: rows.length,
    drafts: drafts.all(),
    photos: [...phone.photos],
  };
}

const deleteVehicle = ({ writes }) => writes.deleteVehicle('car');

describe.each([
  ['saving a check', UNSAVED, ({ writes }) => writes.saveCheck(check), SAVED],
  ['deleting a check', SAVED, ({ writes }) => writes.deleteCheck(check.id), GONE],
  ['discarding a draft', UNSAVED, ({ drafts }) => drafts.discard('car'), GONE],
  ['deleting a vehicle', SAVED, deleteVehicle, { ...GONE, vehicles: 0 }],
  ['deleting a vehicle with a draft', UNSAVED, deleteVehicle, { ...GONE, vehicles: 0 }],
])('%s', (_, before, act, after) => {
  /** Runs the action once for each of its steps, with that step failing. */
  async function withEachFault(lasting, inspect) {
    const clean = await phoneWith(before);
    await act(clean.app);
    expect(clean.phone.log.length).toBeGreaterThan(2);
    for (let step = 1; step <= clean.phone.log.length; step += 1) {
      const { phone, app } = await phoneWith(before);
      phone.fails = () => (lasting ? phone.log.length >= step : phone.log.length === step);
      const saidDone = await act(app).then(
        () => true,
        () => false,
      );
      phone.fails = () => false;
      expect(phone.reported).not.toEqual([]);
      await inspect({ phone, app, saidDone });
    }
  }

  describe.each([
    ['one step fails', false],
    ['everything fails from one step on', true],
  ])('when %s', (__, lasting) => {
    test('it happens whole or not at all, and says which', () =>
      withEachFault(lasting, async ({ phone, app, saidDone }) => {
        const expected = saidDone ? after : before;
        expect(await app.garage.getCheck(check.id)).toEqual(expected.check);
        expect(await stateAtNextLaunch(phone)).toEqual(expected);
      }));

    test('a retry works', () =>
      withEachFault(lasting, async ({ phone, app }) => {
        await act(app);
        expect(await stateAtNextLaunch(phone)).toEqual(after);
      }));
  });
});

test.each(['read drafts', 'SELECT photo_name'])(
  'no photo is swept when "%s" fails',
  async (failing) => {
    const { phone } = await phoneWith(failing.includes('drafts') ? UNSAVED : SAVED);
    phone.fails = (step) => step.includes(failing);
    await phone.launch();
    expect([...phone.photos]).toEqual(photos);
  },
);

test('a missing photo blocks neither saving nor opening', async () => {
  const { phone, app } = await phoneWith({ ...UNSAVED, photos: [] });
  await app.writes.saveCheck(check);
  expect(await stateAtNextLaunch(phone)).toEqual({ ...SAVED, photos: [] });
});

test('the monitor hears of a failed write, and nothing of what was written', async () => {
  const { phone, app } = await phoneWith(UNSAVED);
  phone.fails = (step) => step.includes('INSERT');
  await expect(app.writes.saveVehicle(vehicleOf({ name: 'AB12 CDE' }))).rejects.toThrow('AB12 CDE');
  const [error] = phone.reported;
  expect(error.message).toBe('save vehicle failed');
  expect(error.stack).toContain('phone.js');
  expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain('AB12');
});
