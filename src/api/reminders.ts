import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminders } from '../core/ports';

/** Scheduling under the same identifier replaces the notification before. */
const REMINDER_ID = 'next-check';
const CHANNEL_ID = 'reminders';

export function createReminders(): Reminders {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
    async requestPermission(channelName) {
      // Android shows no permission prompt until a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    async schedule({ at, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body },
        // A trigger without `type` fires at once.
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
  };
}
