import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { App } from './launch';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('The app has not been launched');
  return app;
}

export function useSettings() {
  const { settings } = useStore(useApp().settings.store);
  if (!settings) throw new Error('First run is not finished');
  return settings;
}
