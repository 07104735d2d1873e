import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs, ios } = ReactNativeBlobUtil;

/** Not the cache directory, which the system may purge while a queued action still needs a file. */
export const FILE_DIRECTORY = `${fs.dirs.DocumentDir}/files`;

let creation: Promise<void> | undefined;

async function createDirectory(): Promise<void> {
  if (!(await fs.isDir(FILE_DIRECTORY))) await fs.mkdir(FILE_DIRECTORY);
  if (Platform.OS === 'ios') await ios.excludeFromBackupKey(FILE_DIRECTORY);
}

export function ensureFileDirectory(): Promise<void> {
  creation ??= createDirectory().catch(error => {
    creation = undefined;
    throw error;
  });
  return creation;
}

export function getFilePath(key: string): string {
  return `${FILE_DIRECTORY}/${key}`;
}

export async function getFileSize(key: string): Promise<number> {
  return Number((await fs.stat(getFilePath(key))).size);
}

export async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** Moves a picker's temporary `file://` copy to `key`, and returns its size in bytes. */
export async function importFile(uri: string, key: string): Promise<number> {
  await ensureFileDirectory();
  await fs.mv(decodeURIComponent(uri.replace(/^file:\/\//, '')), getFilePath(key));
  return getFileSize(key);
}
