import type { PhotoStore } from '../../core/ports';
import type { Report } from './monitoring';

/** Never rejects: a file that will not go now is swept at the next launch. */
export async function removePhotos(photos: PhotoStore, names: string[], report: Report) {
  for (const name of names) {
    await photos.remove(name).catch((error: unknown) => report('delete photo', error));
  }
}
