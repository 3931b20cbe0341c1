import { QueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';

import type { Ports } from '../../core/ports';
import { openDraftStore } from './draft-store';
import { createReport } from './monitoring';
import { createReminder } from './reminder';
import { openSettingsStore } from './settings-store';
import { dropSpentDrafts, tidyFiles } from './tidy';
import { createWrites } from './writes';

/** Opens everything that is stored. Rejects only if the database cannot be opened. */
export async function launch(ports: Ports, t: TFunction) {
  const report = createReport(ports.monitor);
  const garage = await ports.openGarage().catch((error: unknown) => {
    report('open database', error);
    throw error;
  });
  const [settings, drafts] = await Promise.all([
    openSettingsStore(ports.keyValue, report),
    openDraftStore(ports, report),
  ]);
  const services = { ports, garage, settings, drafts, report };
  await dropSpentDrafts(services).catch((error: unknown) => report('tidy drafts', error));

  // Every query reads the device, so none waits for a network or goes stale without a write.
  const queries = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
  const reminder = createReminder(services, t);
  const writes = createWrites(services, () => {
    queries.removeQueries({ queryKey: ['garage'], type: 'inactive' });
    void queries.invalidateQueries({ queryKey: ['garage'] });
    void reminder.sync();
  });
  return { ...services, queries, reminder, writes, tidyFiles: () => tidyFiles(services) };
}

export type App = Awaited<ReturnType<typeof launch>>;
