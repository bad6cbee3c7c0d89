export const DISK_CACHE_NAME = 'bonparat';

/** Stands in for the phone's storage. Reads are synchronous, because `getPhotoUri` is. */
export interface PreviewDisk {
  entries: ReadonlyMap<string, string>;
  writeEntry(path: string, content: string): Promise<void>;
  deleteEntry(path: string): Promise<void>;
}

function createDisk(
  entries: Map<string, string>,
  cache: Cache | null,
): PreviewDisk {
  return {
    entries,
    async writeEntry(path, content) {
      await cache?.put(path, new Response(content));
      entries.set(path, content);
    },
    async deleteEntry(path) {
      await cache?.delete(path);
      entries.delete(path);
    },
  };
}

export function createMemoryDisk(entries: Record<string, string>): PreviewDisk {
  return createDisk(new Map(Object.entries(entries)), null);
}

/** Persists in the browser's Cache Storage, because photos do not fit into `localStorage`. */
export async function openBrowserDisk(): Promise<PreviewDisk> {
  const cache = await caches.open(DISK_CACHE_NAME);
  const entries = new Map<string, string>();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    entries.set(new URL(request.url).pathname, (await response?.text()) ?? '');
  }
  return createDisk(entries, cache);
}
