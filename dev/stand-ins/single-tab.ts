import { GarageOpenError } from '../../src/core/garage';

/** Long enough for a page that is reloading to let go. */
const WAIT_MS = 2000;

/** A browser's SQLite files open in one tab only. Holds a lock for as long as this page lives. */
export function claimDatabase(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('wearline-database', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(() => reject(new GarageOpenError('in-use')));
  });
}
