import { photosOfCheck } from '../../core/check';
import { photosOfDraft } from '../../core/draft/draft';
import { removePhotos } from './photo-files';
import type { Services } from './services';

/** A draft outlives its use if the app stops just after a save, or after its vehicle is deleted. */
export async function dropSpentDrafts({ garage, drafts }: Services) {
  if (drafts.all().length === 0) return;
  const vehicles = await garage.listVehicles();
  for (const { id, vehicleId } of drafts.all()) {
    const saved = await garage.getCheck(id);
    if (saved) await drafts.remove(vehicleId, photosOfCheck(saved));
    else if (!vehicles.some((vehicle) => vehicle.id === vehicleId)) await drafts.remove(vehicleId);
  }
}

/** Deletes the photos that nothing names, but only if both kinds of owner could be read. */
async function sweepPhotos({ ports, garage, drafts, report }: Services) {
  const files = await ports.photos.list();
  if (files.length === 0 || !drafts.wasRead) return;
  // Drafts first: a save in between moves names from a draft to the database, and never back.
  const named = new Set([...drafts.all().flatMap(photosOfDraft), ...(await garage.photoNames())]);
  await removePhotos(
    ports.photos,
    files.filter((name) => !named.has(name)),
    report,
  );
}

/** Clears the files that earlier runs left behind. Never rejects. */
export async function tidyFiles(services: Services) {
  const { ports, report } = services;
  const chores = [sweepPhotos(services), ports.photos.dropAllCaptures(), ports.reports.clear()];
  await Promise.all(
    chores.map((chore) => chore.catch((error: unknown) => report('tidy files', error))),
  );
}
