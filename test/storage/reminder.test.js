import { defaultSettings, encodeSettings } from '../../src/core/settings';
import { checkOf, vehicleOf } from '../support/build';
import { createPhone } from '../support/phone';

let phone;
let app;
beforeEach(async () => {
  phone = await createPhone({ stored: { settings: encodeSettings(defaultSettings('GB')) } });
  app = await phone.launch();
  await app.writes.saveVehicle(vehicleOf());
});

const save = (date) => app.writes.saveCheck(checkOf({ FL: [5] }, { id: date, date }));
const isOn = () => app.settings.store.getState().settings.reminderOn;
const status = () => app.reminder.store.getState().status;

async function expectScheduled(...dates) {
  await new Promise(setImmediate);
  expect(phone.scheduled.map(({ at }) => at)).toEqual(
    dates.map((date) => new Date(`${date}T12:00`)),
  );
}

test('the reminder follows each toggle, save, delete and launch', async () => {
  await save('2027-06-01');
  await expectScheduled();
  await app.reminder.turn(true);
  await expectScheduled('2027-07-01');
  await save('2027-06-15');
  await expectScheduled('2027-07-15');
  await app.writes.deleteCheck('2027-06-15');
  await expectScheduled('2027-07-01');
  phone.scheduled = [];
  app = await phone.launch();
  await expectScheduled('2027-07-01');
  await app.reminder.turn(false);
  await expectScheduled();
});

test('nothing is scheduled in the past', async () => {
  await save('2027-04-01');
  await app.reminder.turn(true);
  await expectScheduled();
  expect([isOn(), status()]).toEqual([true, 'overdue']);
});

test('the toggle reverts when permission is denied, or withdrawn later', async () => {
  await app.reminder.turn(true);
  phone.notificationsAllowed = false;
  await app.reminder.sync();
  expect([isOn(), status()]).toEqual([false, 'denied']);
  await app.reminder.turn(true);
  expect([isOn(), status()]).toEqual([false, 'denied']);
});

test('a reminder that cannot be scheduled does not fail the save', async () => {
  await app.reminder.turn(true);
  phone.fails = (step) => step.startsWith('schedule');
  expect(await save('2027-06-15')).toBeNull();
  await expectScheduled();
  expect(status()).toBe('failed');
});
