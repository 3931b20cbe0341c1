import type { TFunction } from 'i18next';
import pLimit from 'p-limit';
import { createStore } from 'zustand';

import { REMINDER_DAYS, reminderTime } from '../../core/reminder';
import type { Services } from './services';

/** When the reminder will come, or why it will not. */
type Status = Date | 'off' | 'denied' | 'failed' | 'noCheck' | 'overdue';

export function createReminder({ ports, garage, settings, report }: Services, t: TFunction) {
  const { reminders } = ports;
  const store = createStore<{ status: Status }>(() => ({ status: 'off' }));
  const queue = pLimit(1);

  async function wantedStatus(): Promise<Status> {
    if (!settings.store.getState().settings?.reminderOn) {
      const stillDenied = store.getState().status === 'denied' && !(await reminders.isAllowed());
      return stillDenied ? 'denied' : 'off';
    }
    if (!(await reminders.isAllowed())) {
      settings.remember({ reminderOn: false });
      return 'denied';
    }
    const vehicles = await garage.listVehicles();
    const takenAts = vehicles.flatMap(({ lastCheck }) => lastCheck?.takenAt ?? []);
    return reminderTime(takenAts, ports.now()) ?? (takenAts.length > 0 ? 'overdue' : 'noCheck');
  }

  async function reconcile() {
    const status = await wantedStatus();
    const text = { title: t('reminder.title'), body: t('reminder.body', { days: REMINDER_DAYS }) };
    await (status instanceof Date
      ? reminders.schedule({ at: status, ...text })
      : reminders.cancel());
    store.setState({ status });
  }

  function fail(error: unknown) {
    report('schedule reminder', error);
    store.setState({ status: 'failed' });
  }

  /** Brings the one scheduled reminder up to date. Never rejects. */
  const sync = () => queue(reconcile).catch(fail);

  /** Rejects only if the setting could not be stored. */
  async function turn(on: boolean) {
    const allowed = !on || (await reminders.requestPermission(t('reminder.channel')).catch(fail));
    if (allowed === false) store.setState({ status: 'denied' });
    if (!allowed) return;
    await settings.change({ reminderOn: on });
    await sync();
  }

  return { store, sync, turn };
}
