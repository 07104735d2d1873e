import type { ComponentType } from 'react';
import type { DeviceImages, LoadModel } from './ocrTypes';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A file in the app's private directory. `key` is its ASCII name there. */
export interface LocalFile {
  key: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export interface TransferOptions {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface TransferResponse {
  status: number;
  /** Empty for a successful download. */
  body: string;
}

export interface DeviceFiles {
  /** Resolves to a URI that `Image` and `PdfView` can load, or to null if `key` does not exist. */
  getUri(key: string): Promise<string | null>;
  list(): Promise<{ key: string; sizeBytes: number; modifiedAt: number }[]>;
  remove(key: string): Promise<void>;
  /** Posts the file's bytes as the request body. Rejects if no response arrives. */
  upload(key: string, options: TransferOptions): Promise<TransferResponse>;
  /** Creates `key` only from a complete response with status 200. Rejects if no response arrives. */
  download(key: string, options: TransferOptions): Promise<TransferResponse>;
  share(file: LocalFile): Promise<void>;
  /** Lets the user choose a destination. Resolves to false if they cancel. */
  save(file: LocalFile): Promise<boolean>;
}

/** Each picker copies its files to keys from `createKey`, and resolves to [] if the user cancels. */
export type PickFiles = (createKey: () => string) => Promise<LocalFile[]>;
export type FileSource = 'camera' | 'photos' | 'files';

export interface PdfViewProps {
  uri: string;
  onError(): void;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** In the phone's zone: only its calendar and clock fields are meaningful. */
  value: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
  labels: { title: string; confirm: string; language: string };
}

export type LocationResult =
  | { status: 'found'; lat: number; lng: number; isMocked: boolean }
  | { status: 'denied' | 'unavailable' };

/** Everything that the app needs from the phone. Adapters hold no product logic. */
export interface Device {
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
  files: DeviceFiles;
  pickers: Record<FileSource, PickFiles>;
  biometrics: {
    isAvailable(): Promise<boolean>;
    /** Resolves to false if the user cancels or the sensor fails. */
    authenticate(labels: { title: string; cancel: string }): Promise<boolean>;
  };
  getIdentity(): Promise<{ deviceId: string; deviceName: string }>;
  /** A BCP 47 tag such as `lo-LA`. */
  getLocale(): string;
  openSystemSettings(): Promise<void>;
  /** Reports a change of network, which does not imply that the server answers. Returns the unsubscriber. */
  subscribeToNetworkChange(listener: () => void): () => void;
  PdfView: ComponentType<PdfViewProps>;
  /** Shown for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Asks for permission if necessary, then for one position. */
  getLocation(): Promise<LocationResult>;
  images: DeviceImages;
  loadModel: LoadModel;
}
