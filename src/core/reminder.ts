import dayjs from 'dayjs';

export const REMINDER_DAYS = 30;

/** Calendar days, so the time of day holds across a change of the clocks. */
const dueAt = (takenAt: string) => dayjs(takenAt).add(REMINDER_DAYS, 'day').toDate();

export const isCheckDue = (takenAt: string, now: Date) => dueAt(takenAt) <= now;

/** When to remind, given when checks were taken. Null with no check, or once that time has passed. */
export function reminderTime(takenAts: readonly string[], now: Date): Date | null {
  const newest = [...takenAts].sort().pop();
  return newest === undefined || isCheckDue(newest, now) ? null : dueAt(newest);
}
