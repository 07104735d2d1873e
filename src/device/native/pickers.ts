import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import moment from 'moment';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { limits } from '../../config/limits';
import { AppError } from '../../errors';
import type { Device, LocalFile } from '../types';
import { importFile } from './fileDirectory';

/** `compatible` converts HEIC to JPEG. */
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: limits.photoSidePixels,
  maxHeight: limits.photoSidePixels,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

/**
 * The library's names are temporary ones, such as `rn_image_picker_lib_temp_<uuid>.jpg`. It encodes
 * other formats as JPEG, and may still report their original type or `image/jpg`.
 */
function describePhoto(type: string | undefined, index: number): Pick<LocalFile, 'name' | 'mime'> {
  const stem = `IMG_${moment().format('YYYYMMDD_HHmmss')}${index > 0 ? `_${index + 1}` : ''}`;
  if (type === 'image/png') return { name: `${stem}.png`, mime: type };
  if (type === 'image/gif') return { name: `${stem}.gif`, mime: type };
  return { name: `${stem}.jpg`, mime: 'image/jpeg' };
}

async function importPhotos(
  { errorCode, assets = [] }: ImagePickerResponse,
  createKey: () => string,
): Promise<LocalFile[]> {
  if (errorCode === 'permission') throw new AppError('CAMERA_DENIED');
  if (errorCode === 'camera_unavailable') throw new AppError('CAMERA_UNAVAILABLE');
  if (errorCode) throw new AppError('FILE_UNREADABLE');

  return Promise.all(
    assets.map(async ({ uri, type }, index) => {
      if (!uri) throw new AppError('FILE_UNREADABLE');
      const key = createKey();
      return { key, ...describePhoto(type, index), sizeBytes: await importFile(uri, key) };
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
