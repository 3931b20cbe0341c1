import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useApp } from './app-context';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export const useIsForeground = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');

/** The time, read again whenever the app comes back, perhaps days later. */
export function useNow(): Date {
  useIsForeground();
  return useApp().ports.now();
}
