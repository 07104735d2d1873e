import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import ReactNativeBlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import Share from 'react-native-share';
import type { DeviceFiles, LocalFile } from '../types';
import { ensureFileDirectory, FILE_DIRECTORY, getFilePath, removePath } from './fileDirectory';

const { fs } = ReactNativeBlobUtil;

const EXPORT_DIRECTORY = `${fs.dirs.CacheDir}/export`;
const PROGRESS_OPTIONS = { interval: 250 };
/** Replaces the library's 60-second limit. The caller aborts a transfer that stalls. */
const TRANSFER_TIMEOUT_MS = 60 * 60 * 1000;
/** File systems allow 255 bytes, and a Lao character takes three. */
const MAXIMUM_NAME_LENGTH = 80;

function cancelOnAbort(task: StatefulPromise<FetchBlobResponse>, signal: AbortSignal): void {
  if (signal.aborted) task.cancel();
  else signal.addEventListener('abort', () => task.cancel());
}

/** `totalBytes` is -1 for a response of unknown length. */
function getFraction(transferredBytes: number | string, totalBytes: number | string): number {
  return Number(totalBytes) > 0 ? Number(transferredBytes) / Number(totalBytes) : 0;
}

function createExportName(name: string): string {
  // A reference number such as 0073/ຫກ would otherwise name a directory.
  const safeName = name.replaceAll('/', '-');
  if (safeName.length <= MAXIMUM_NAME_LENGTH) return safeName;
  const extension = name.match(/\.\w{1,8}$/)?.[0] ?? '';
  // Half of a surrogate pair cannot be encoded in a URI.
  const stem = safeName
    .slice(0, MAXIMUM_NAME_LENGTH - extension.length)
    .replace(/[\ud800-\udbff]$/, '');
  return `${stem}${extension}`;
}

/** Copies a file under its display name, which the receiving app shows, and returns its URI. */
async function createExportCopy({ key, name }: LocalFile): Promise<string> {
  const exportName = createExportName(name);
  await removePath(EXPORT_DIRECTORY);
  await fs.mkdir(EXPORT_DIRECTORY);
  await fs.cp(getFilePath(key), `${EXPORT_DIRECTORY}/${exportName}`);
  return `file://${EXPORT_DIRECTORY}/${encodeURIComponent(exportName)}`;
}

export const files: DeviceFiles = {
  async getUri(key) {
    return (await fs.exists(getFilePath(key))) ? `file://${getFilePath(key)}` : null;
  },

  async list() {
    await ensureFileDirectory();
    const entries = await fs.lstat(FILE_DIRECTORY);
    // Android lists null for a file that is deleted during the listing.
    return entries.filter(Boolean).map(entry => ({
      key: entry.filename,
      sizeBytes: Number(entry.size),
      modifiedAt: Number(entry.lastModified),
    }));
  },

  async remove(key) {
    await removePath(getFilePath(key));
    // The last shared or saved copy may be of this file.
    await removePath(EXPORT_DIRECTORY);
  },

  async upload(key, { url, headers, signal, onProgress }) {
    const task = ReactNativeBlobUtil.config({ timeout: TRANSFER_TIMEOUT_MS })
      .fetch('POST', url, headers, ReactNativeBlobUtil.wrap(getFilePath(key)))
      .uploadProgress(PROGRESS_OPTIONS, (sent, total) => onProgress(getFraction(sent, total)));
    cancelOnAbort(task, signal);
    const response = await task;
    return { status: response.info().status, body: await response.text() };
  },

  async download(key, { url, headers, signal, onProgress }) {
    await ensureFileDirectory();
    const partialPath = `${getFilePath(key)}.partial`;
    const task = ReactNativeBlobUtil.config({ path: partialPath, timeout: TRANSFER_TIMEOUT_MS })
      .fetch('GET', url, headers)
      .progress(PROGRESS_OPTIONS, (received, total) => onProgress(getFraction(received, total)));
    cancelOnAbort(task, signal);
    try {
      const { status } = (await task).info();
      if (status !== 200) return { status, body: await fs.readFile(partialPath, 'utf8') };
      await removePath(getFilePath(key));
      await fs.mv(partialPath, getFilePath(key));
      return { status, body: '' };
    } finally {
      await removePath(partialPath);
    }
  },

  async share(file) {
    await Share.open({ url: await createExportCopy(file), type: file.mime, failOnCancel: false });
  },

  async save(file) {
    try {
      const [result] = await saveDocuments({
        sourceUris: [await createExportCopy(file)],
        fileName: createExportName(file.name),
        mimeType: file.mime,
        copy: true,
      });
      if (result.error) throw new Error(`saveDocuments failed: ${result.error}`);
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return false;
      throw error;
    }
  },
};
