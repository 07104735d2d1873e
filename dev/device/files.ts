import type { DeviceFiles, LocalFile, TransferOptions } from '../../src/device/types';
import { listBlobs, readBlob, removeBlob, writeBlob } from './blobStore';

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
function sendRequest(
  { url, headers, signal, onProgress }: TransferOptions,
  body?: Blob,
): Promise<{ status: number; blob: Blob }> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(body ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    (body ? request.upload : request).onprogress = ({ loaded, total }) =>
      onProgress(total ? loaded / total : 0);
    request.onload = () => resolve({ status: request.status, blob: request.response });
    request.onerror = request.onabort = () => reject(new Error(`Transfer of ${url} failed`));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

async function getUri(key: string): Promise<string | null> {
  const blob = await readBlob(key);
  return blob ? URL.createObjectURL(blob) : null;
}

async function saveToDownloads({ key, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: await getUri(key), download: name }).click();
}

export const files: DeviceFiles = {
  getUri,
  list: listBlobs,
  remove: removeBlob,
  async upload(key, options) {
    const { status, blob } = await sendRequest(options, await readBlob(key));
    return { status, body: await blob.text() };
  },
  async download(key, options) {
    const { status, blob } = await sendRequest(options);
    if (status !== 200) return { status, body: await blob.text() };
    await writeBlob(key, blob);
    return { status, body: '' };
  },
  share: saveToDownloads,
  save: file => saveToDownloads(file).then(() => true),
};
