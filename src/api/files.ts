import type { Directory, File } from 'expo-file-system';

/** `delete` throws on a path that is not there. */
export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
