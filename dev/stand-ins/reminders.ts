import type { Reminders } from '../../src/core/ports';

/** A page cannot schedule a notification, so this asks for real and notes it in local storage. */
export function browserReminders(key: string): Reminders {
  return {
    isAllowed: async () =>
      (await navigator.permissions.query({ name: 'notifications' })).state === 'granted',
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    schedule: async (reminder) => localStorage.setItem(key, JSON.stringify(reminder)),
    cancel: async () => localStorage.removeItem(key),
  };
}
