import { createStore } from 'zustand';

import type { KeyValueStore } from '../../core/ports';
import { decodeSettings, encodeSettings, type Settings } from '../../core/settings';
import type { Report } from './monitoring';

export const SETTINGS_KEY = 'settings';

export async function openSettingsStore(storage: KeyValueStore, report: Report) {
  let stored: Settings | null = null;
  try {
    stored = decodeSettings(await storage.getItem(SETTINGS_KEY));
  } catch (error) {
    report('read settings', error);
  }
  /** Null until first run is done. */
  const store = createStore<{ settings: Settings | null }>(() => ({ settings: stored }));

  async function write(settings: Settings) {
    try {
      await storage.setItem(SETTINGS_KEY, encodeSettings(settings));
      stored = settings;
    } catch (error) {
      report('save settings', error);
      throw error;
    }
  }

  async function apply(change: Partial<Settings>) {
    const current = store.getState().settings;
    if (!current) return;
    const settings = { ...current, ...change };
    store.setState({ settings });
    await write(settings);
  }

  return {
    store,
    async finishFirstRun(settings: Settings) {
      await write(settings);
      store.setState({ settings });
    },
    /** Shows the change at once. If it cannot be stored, takes it back and rejects. */
    change: (change: Partial<Settings>) =>
      apply(change).catch((error: unknown) => {
        store.setState({ settings: stored });
        throw error;
      }),
    /** For a choice made while measuring, which has to hold even if it cannot be stored. */
    remember: (change: Partial<Settings>) => void apply(change).catch(() => {}),
  };
}

export type SettingsStore = Awaited<ReturnType<typeof openSettingsStore>>;
