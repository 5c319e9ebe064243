import { DownloadError } from '../../src/platform/files';
import type { FileLocation, Files, StoredFile } from '../../src/platform/files';

const CACHE_NAME = 'preview.files';
const FILE_NAME_HEADER = 'X-File-Name';

function getCacheUrl(key: string): string {
  return `/files/${encodeURIComponent(key)}`;
}

async function storeBlob(
  { key, fileName }: FileLocation,
  blob: Blob,
): Promise<StoredFile> {
  const cache = await caches.open(CACHE_NAME);
  const headers = { [FILE_NAME_HEADER]: encodeURIComponent(fileName) };
  await cache.put(getCacheUrl(key), new Response(blob, { headers }));
  return { uri: URL.createObjectURL(blob), fileName };
}

export const browserFiles: Files = {
  async download({ url, headers, ...location }) {
    const response = await fetch(url, { headers }).catch(() => null);
    if (!response?.ok) {
      throw new DownloadError(response?.status ?? null);
    }
    return storeBlob(location, await response.blob());
  },
  async find(key) {
    const response = await caches.match(getCacheUrl(key), {
      cacheName: CACHE_NAME,
    });
    const fileName = response?.headers.get(FILE_NAME_HEADER);
    if (!response || !fileName) {
      return null;
    }
    return {
      uri: URL.createObjectURL(await response.blob()),
      fileName: decodeURIComponent(fileName),
    };
  },
  writeText: (location, text) => storeBlob(location, new Blob([text])),
  async clear() {
    await caches.delete(CACHE_NAME);
  },
};
