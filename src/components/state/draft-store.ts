import pLimit from 'p-limit';
import { createStore } from 'zustand';

import {
  decodeDrafts,
  encodeDrafts,
  isStarted,
  newDraft,
  photosOfDraft,
  tireAt,
  type Draft,
} from '../../core/draft/draft';
import type { Ports } from '../../core/ports';
import { POSITIONS } from '../../core/vehicle';
import type { Report } from './monitoring';
import { removePhotos } from './photo-files';

const DRAFTS_KEY = 'drafts';

/** The unsaved checks, one a vehicle at most. Every change is written through to storage. */
export async function openDraftStore(ports: Ports, report: Report) {
  const store = createStore(() => ({ drafts: [] as Draft[], writeFailed: false }));
  const queue = pLimit(1);
  let wasRead = false;
  try {
    store.setState({ drafts: decodeDrafts(await ports.keyValue.getItem(DRAFTS_KEY)) });
    wasRead = true;
  } catch (error) {
    report('read drafts', error);
  }

  const all = () => store.getState().drafts;
  const of = (vehicleId: string) => all().find((draft) => draft.vehicleId === vehicleId);

  /** Photos go only once the stored drafts no longer name them. */
  async function persist(releasedPhotos: string[]) {
    try {
      await ports.keyValue.setItem(DRAFTS_KEY, encodeDrafts(all()));
      if (store.getState().writeFailed) store.setState({ writeFailed: false });
      await removePhotos(ports.photos, releasedPhotos, report);
    } catch (error) {
      report('save draft', error);
      store.setState({ writeFailed: true });
    }
  }

  function replace(vehicleId: string, next: Draft[], keptPhotos = next.flatMap(photosOfDraft)) {
    const before = of(vehicleId);
    const released = before
      ? photosOfDraft(before).filter((name) => !keptPhotos.includes(name))
      : [];
    store.setState({ drafts: [...all().filter((draft) => draft !== before), ...next] });
    return queue(persist, released);
  }

  return {
    store,
    wasRead,
    all,
    of,
    /** Keeps an unfinished check, if there is one. */
    start(vehicleId: string) {
      const draft = of(vehicleId);
      if (draft && isStarted(draft)) return;
      void replace(vehicleId, [newDraft(ports.newId(), vehicleId, ports.now())]);
    },
    update(vehicleId: string, edit: (draft: Draft) => Draft) {
      const draft = of(vehicleId);
      if (!draft) return;
      const next = edit(draft);
      const measured = POSITIONS.some(
        (at) => tireAt(next, at).grooves !== tireAt(draft, at).grooves,
      );
      const takenAt = measured ? ports.now().toISOString() : draft.takenAt;
      void replace(vehicleId, [{ ...next, takenAt }]);
    },
    /** Rejects, and keeps the draft, if it would otherwise come back at the next launch. */
    async discard(vehicleId: string) {
      const draft = of(vehicleId);
      await replace(vehicleId, []);
      if (!draft || !store.getState().writeFailed) return;
      store.setState({ drafts: [...all(), draft] });
      throw new Error('The draft is still stored');
    },
    /** Deletes the draft and its photos, apart from those that a saved check has taken over. */
    remove: (vehicleId: string, keptPhotos: string[] = []) => replace(vehicleId, [], keptPhotos),
  };
}

export type DraftStore = Awaited<ReturnType<typeof openDraftStore>>;
