/** The stand-in for the app's file directory. Cache Storage survives a reload, as files do a restart. */
const cachePromise = caches.open('files');

const getPath = (key: string): string => `/files/${key}`;

export async function writeBlob(key: string, blob: Blob): Promise<void> {
  const headers = { 'content-length': String(blob.size), 'x-modified-at': String(Date.now()) };
  await (await cachePromise).put(getPath(key), new Response(blob, { headers }));
}

export async function readBlob(key: string): Promise<Blob | undefined> {
  return (await (await cachePromise).match(getPath(key)))?.blob();
}

export async function removeBlob(key: string): Promise<void> {
  await (await cachePromise).delete(getPath(key));
}

export async function listBlobs(): Promise<
  { key: string; sizeBytes: number; modifiedAt: number }[]
> {
  const cache = await cachePromise;
  return Promise.all(
    (await cache.keys()).map(async request => {
      const headers = (await cache.match(request))?.headers;
      return {
        key: request.url.slice(request.url.lastIndexOf('/') + 1),
        sizeBytes: Number(headers?.get('content-length')),
        modifiedAt: Number(headers?.get('x-modified-at')),
      };
    }),
  );
}
