import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStore } from '../core/ports';
import { deleteIfPresent } from './files';

export function createPhotoStore(): PhotoStore {
  const folder = new Directory(Paths.document, 'photos');
  return {
    async keep(captureUri, name) {
      folder.create({ idempotent: true });
      await new File(captureUri).move(new File(folder, name));
    },
    dropCapture: async (captureUri) => deleteIfPresent(new File(captureUri)),
    // expo-camera writes to this folder on both systems, and makes it again when needed.
    dropAllCaptures: async () => deleteIfPresent(new Directory(Paths.cache, 'Camera')),
    async uriOf(name) {
      const file = new File(folder, name);
      return file.exists ? file.uri : null;
    },
    remove: async (name) => deleteIfPresent(new File(folder, name)),
    list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
  };
}
