import type { Garage } from '../../core/garage';
import type { Ports } from '../../core/ports';
import type { DraftStore } from './draft-store';
import type { Report } from './monitoring';
import type { SettingsStore } from './settings-store';

/** What exists once storage is open. */
export interface Services {
  ports: Ports;
  garage: Garage;
  settings: SettingsStore;
  drafts: DraftStore;
  report: Report;
}
