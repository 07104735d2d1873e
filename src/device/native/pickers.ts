import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { AppError } from '../../errors';
import type { Device, LocalFile } from '../types';
import { importFile } from './fileDirectory';

/** 2,400 pixels keep an A4 page legible at about 200 dots per inch. `compatible` converts HEIC to JPEG. */
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2400,
  maxHeight: 2400,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

async function importPhotos(
  { errorCode, assets = [] }: ImagePickerResponse,
  createKey: () => string,
): Promise<LocalFile[]> {
  if (errorCode === 'permission') throw new AppError('CAMERA_DENIED');
  if (errorCode === 'camera_unavailable') throw new AppError('CAMERA_UNAVAILABLE');
  if (errorCode) throw new AppError('FILE_UNREADABLE');

  return Promise.all(
    assets.map(async ({ uri, fileName = 'photo.jpg', type = 'image/jpeg' }) => {
      if (!uri) throw new AppError('FILE_UNREADABLE');
      const key = createKey();
      return { key, name: fileName, mime: type, sizeBytes: await importFile(uri, key) };
    }),
  );
}

async function importDocument(
  { uri, name, type }: DocumentPickerResponse,
  key: string,
): Promise<LocalFile> {
  // An Android content:// URI is readable only briefly, so the file is copied at once.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: key }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new AppError('FILE_UNREADABLE');
  return {
    key,
    name: name ?? 'file',
    mime: type ?? 'application/octet-stream',
    sizeBytes: await importFile(copy.localUri, key),
  };
}

export const pickers: Device['pickers'] = {
  camera: async createKey => importPhotos(await launchCamera(PHOTO_OPTIONS), createKey),

  photos: async createKey =>
    importPhotos(await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: 0 }), createKey),

  async files(createKey) {
    try {
      const documents = await pick({ allowMultiSelection: true });
      return await Promise.all(documents.map(document => importDocument(document, createKey())));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
