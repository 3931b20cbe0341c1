import { reminderTime } from '../../src/core/reminder';

const at = (local) => new Date(local).toISOString();

test('the reminder is 30 calendar days after the newest check', () => {
  const checks = [at('2027-03-10T09:30'), at('2027-01-01T09:00')];
  expect(reminderTime(checks, new Date('2027-03-11'))).toEqual(new Date('2027-04-09T09:30'));
});

test('there is none without a check, or once its time has passed', () => {
  expect(reminderTime([], new Date())).toBeNull();
  expect(reminderTime([at('2027-03-10T09:30')], new Date('2027-04-09T09:30'))).toBeNull();
});
