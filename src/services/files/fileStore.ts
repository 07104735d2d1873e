import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { v4 as createUuid } from 'uuid';
import { limits } from '../../config/limits';
import type {
  Device,
  FileSource,
  LocalFile,
  TransferOptions,
  TransferResponse,
} from '../../device/types';
import { AppError, toErrorDetail } from '../../errors';
import type { Schema } from '../../types/api';
import { parseErrorResponse, type ApiClientOptions } from '../api/apiClient';
import { compressImage } from './compressImage';

export interface TransferControls {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** The account's files on this phone: downloads, which form a bounded cache, and picked files. */
export interface FileStore {
  /** Images come back compressed, whatever the source. */
  pick(source: FileSource): Promise<LocalFile[]>;
  /** Returns a key for a file that the app itself produces. It is treated like a picked file. */
  createKey(): string;
  upload(
    orgId: string,
    file: LocalFile,
    controls?: TransferControls,
  ): Promise<Schema<'StoredFile'>>;
  /** Downloads `path` unless it is cached. The content at a path must never change. */
  download(path: string, controls?: TransferControls): Promise<{ key: string; uri: string }>;
  /** Downloads a generated file, such as an export, whatever is cached. */
  downloadFresh(path: string, controls?: TransferControls): Promise<{ key: string; uri: string }>;
  /** Evicts the oldest downloads beyond the size limit, and abandoned picked files. */
  evict(keptKeys: string[]): Promise<void>;
  removeDownloads(): Promise<void>;
  erase(keptKeys: string[]): Promise<void>;
}

/** A transfer fails only when it stalls. This also allows for the server's work on a large file. */
export const STALL_TIMEOUT_MS = 45_000;
export const MAXIMUM_DOWNLOAD_BYTES = 300 * 1024 * 1024;
const PICKED_FILE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

function createShortHash(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text))).slice(0, 24);
}

export function createFileStore(
  device: Device,
  scope: string,
  { serverUrl, token, onResult }: ApiClientOptions,
): FileStore {
  const scopePrefix = `${createShortHash(scope)}-`;
  const downloadPrefix = `${scopePrefix}download-`;
  const createKey = (): string => `${scopePrefix}picked-${createUuid()}`;
  const getDownloadKey = (path: string): string => `${downloadPrefix}${createShortHash(path)}`;
  const activeDownloads = new Map<string, Promise<unknown>>();
  const activeTransfers = new Set<AbortController>();

  async function runTransfer(
    path: string,
    { signal, onProgress }: TransferControls,
    transfer: (options: TransferOptions) => Promise<TransferResponse>,
  ): Promise<string> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    activeTransfers.add(controller);
    try {
      const { status, body } = await transfer({
        url: `${serverUrl}${path}`,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' },
        signal: controller.signal,
        onProgress(fraction) {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
          onProgress?.(fraction);
        },
      });
      if (status !== 200) throw parseErrorResponse(status, body);
      onResult?.(null);
      return body;
    } catch (cause) {
      const error = cause instanceof AppError ? cause : new AppError('UNREACHABLE');
      if (!signal?.aborted) onResult?.(toErrorDetail(error));
      throw error;
    } finally {
      clearTimeout(stallTimer);
      activeTransfers.delete(controller);
    }
  }

  /** Concurrent requests for one path share a transfer. */
  async function downloadFresh(
    path: string,
    controls: TransferControls = {},
  ): Promise<{ key: string; uri: string }> {
    const key = getDownloadKey(path);
    const transfer =
      activeDownloads.get(key) ??
      runTransfer(path, controls, options => device.files.download(key, options)).finally(() =>
        activeDownloads.delete(key),
      );
    activeDownloads.set(key, transfer);
    await transfer;
    const uri = await device.files.getUri(key);
    if (!uri) throw new AppError('STORAGE_FAILED');
    return { key, uri };
  }

  async function listRemovableFiles(keptKeys: string[]) {
    return (await device.files.list()).filter(
      ({ key }) => key.startsWith(scopePrefix) && !keptKeys.includes(key),
    );
  }

  return {
    createKey,
    downloadFresh,

    async pick(source) {
      const pickedFiles = await device.pickers[source](createKey);
      // The camera and the photo library compress their own images.
      if (source !== 'files') return pickedFiles;
      // One at a time, because a decoded photo can take 200 MB.
      const files: LocalFile[] = [];
      for (const file of pickedFiles) files.push(await compressImage(device, file, createKey()));
      return files;
    },

    async upload(orgId, file, controls = {}) {
      if (file.sizeBytes > limits.fileMegabytes * 1024 * 1024)
        throw new AppError('FILE_TOO_LARGE', { megabytes: limits.fileMegabytes }, 413);
      if (!(await device.files.getUri(file.key))) throw new AppError('FILE_UNREADABLE', {}, 400);
      const path = `/orgs/${orgId}/files?name=${encodeURIComponent(file.name)}`;
      return JSON.parse(
        await runTransfer(path, controls, options => device.files.upload(file.key, options)),
      );
    },

    async download(path, controls) {
      const key = getDownloadKey(path);
      const uri = await device.files.getUri(key);
      return uri ? { key, uri } : downloadFresh(path, controls);
    },

    async evict(keptKeys) {
      const newestFirst = (await listRemovableFiles(keptKeys)).sort(
        (a, b) => b.modifiedAt - a.modifiedAt,
      );
      let downloadBytes = 0;
      for (const { key, sizeBytes, modifiedAt } of newestFirst) {
        const isDownload = key.startsWith(downloadPrefix);
        if (isDownload) downloadBytes += sizeBytes;
        const isEvicted = isDownload
          ? downloadBytes > MAXIMUM_DOWNLOAD_BYTES
          : Date.now() - modifiedAt > PICKED_FILE_LIFETIME_MS;
        if (isEvicted) await device.files.remove(key);
      }
    },

    async removeDownloads() {
      for (const { key } of await listRemovableFiles([])) {
        if (key.startsWith(downloadPrefix)) await device.files.remove(key);
      }
    },

    async erase(keptKeys) {
      activeTransfers.forEach(controller => controller.abort());
      for (const { key } of await listRemovableFiles(keptKeys)) await device.files.remove(key);
    },
  };
}

export function getPageImagePath(
  fileUrl: string,
  pageNumber: number,
  size: Schema<'PageSize'>,
): string {
  return `${fileUrl}/pages/${pageNumber}?size=${size}`;
}
