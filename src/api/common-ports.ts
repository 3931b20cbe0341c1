import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { Linking } from 'react-native';

import type { Ports } from '../core/ports';
import { camera } from './camera';

/** The ports whose libraries work on a phone and in a browser alike. */
export function commonPorts() {
  const [{ languageTag, regionCode }] = getLocales();
  return {
    keyValue: AsyncStorage,
    camera,
    haptics: {
      tap: () => void selectionAsync(),
      success: () => void notificationAsync(NotificationFeedbackType.Success),
    },
    locale: { languageTag, region: regionCode },
    system: {
      version: String(Constants.expoConfig?.version),
      openSettings: () => Linking.openSettings(),
      reload: () => reloadAppAsync(),
      hideSplash: hide,
    },
    now: () => new Date(),
    newId: randomUUID,
  } satisfies Partial<Ports>;
}
