import type { PhotoStore } from '../../src/core/ports';

/** Keeps photos in Cache Storage. A browser's captures are data URIs, which leave no file. */
export function cachedPhotos(cacheName: string): PhotoStore {
  const folder = () => caches.open(cacheName);
  return {
    keep: async (captureUri, name) => (await folder()).put(`/${name}`, new Response(captureUri)),
    dropCapture: async () => {},
    dropAllCaptures: async () => {},
    uriOf: async (name) => (await (await folder()).match(`/${name}`))?.text() ?? null,
    remove: async (name) => void (await (await folder()).delete(`/${name}`)),
    list: async () =>
      (await (await folder()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  };
}
