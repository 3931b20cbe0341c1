import { randomUUID } from 'node:crypto';

import { openGarage } from '../../src/api/database/garage';
import { launch } from '../../src/components/state/launch';
import { createI18n } from '../../src/components/strings/i18n';
import { openSqlite } from './sqlite';

/**
 * A phone's storage and services in memory, which outlast a launch of the app. Every SQL statement
 * and storage operation is logged, and fails if `phone.fails` says so.
 */
export async function createPhone({ database, stored = {} } = {}) {
  const phone = {
    sqlite: await openSqlite(database),
    stored: { ...stored },
    photos: new Set(),
    scheduled: [],
    shared: [],
    reported: [],
    log: [],
    fails: () => false,
    notificationsAllowed: true,
    now: new Date('2027-06-15T12:00'),
  };

  const fallible =
    (kind, operation) =>
    async (...args) => {
      const step = `${kind} ${args[0] ?? ''}`;
      phone.log.push(step);
      if (phone.fails(step)) throw new Error(`Could not ${kind} ${JSON.stringify(args)}`);
      return operation(...args);
    };

  const { execAsync, runAsync, getAllAsync } = phone.sqlite;
  const sql = {
    execAsync: fallible('sql', execAsync),
    runAsync: fallible('sql', runAsync),
    getAllAsync: fallible('sql', getAllAsync),
  };
  const nothing = async () => {};

  phone.ports = {
    openGarage: () => openGarage(sql),
    keyValue: {
      getItem: fallible('read', (key) => phone.stored[key] ?? null),
      setItem: fallible('write', (key, value) => (phone.stored[key] = value)),
    },
    photos: {
      keep: fallible('keep', (_, name) => phone.photos.add(name)),
      remove: fallible('remove', (name) => phone.photos.delete(name)),
      list: fallible('list', () => [...phone.photos]),
      uriOf: async (name) => (phone.photos.has(name) ? `file:///photos/${name}` : null),
      dropCapture: nothing,
      dropAllCaptures: nothing,
    },
    camera: { access: async () => 'denied', requestAccess: async () => 'denied' },
    reminders: {
      isAllowed: async () => phone.notificationsAllowed,
      requestPermission: async () => phone.notificationsAllowed,
      schedule: fallible('schedule', (reminder) => (phone.scheduled = [reminder])),
      cancel: async () => (phone.scheduled = []),
    },
    reports: { share: async (report) => phone.shared.push(report), clear: nothing },
    haptics: { tap: nothing, success: nothing },
    locale: { languageTag: 'en-GB', region: 'GB' },
    system: { version: '1.0.0', openSettings: nothing, reload: nothing, hideSplash: nothing },
    now: () => phone.now,
    newId: randomUUID,
    monitor: { report: (error) => phone.reported.push(error) },
  };

  /** Starts the app without its screens, and lets it finish its chores. */
  phone.launch = async () => {
    const app = await launch(phone.ports, createI18n().t);
    await Promise.all([app.tidyFiles(), app.reminder.sync()]);
    return app;
  };

  return phone;
}
