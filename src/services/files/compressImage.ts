import { limits } from '../../config/limits';
import type { Device, LocalFile } from '../../device/types';

/** An image of this size or less is already quick to upload. */
export const SMALL_IMAGE_BYTES = 500 * 1024;
const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
/** The server refuses these, so they are converted whatever their size. */
const CONVERTED_TYPES = ['image/heic', 'image/heif'];

/**
 * Replaces a large image with a smaller JPEG under `targetKey`. Any other file is returned as it
 * is, and so is an image that the phone cannot decode: the server then names what is wrong with it.
 */
export async function compressImage(
  { images, files }: Pick<Device, 'images' | 'files'>,
  file: LocalFile,
  targetKey: string,
): Promise<LocalFile> {
  const needsConversion = CONVERTED_TYPES.includes(file.mime);
  const isLarge = ACCEPTED_TYPES.includes(file.mime) && file.sizeBytes > SMALL_IMAGE_BYTES;
  if (!needsConversion && !isLarge) return file;

  const sizeBytes = await images
    .compress(file.key, targetKey, limits.photoSidePixels)
    .catch(() => null);
  if (sizeBytes === null || (sizeBytes >= file.sizeBytes && !needsConversion)) {
    await files.remove(targetKey);
    return file;
  }
  await files.remove(file.key);
  const name = file.mime === 'image/jpeg' ? file.name : `${file.name.replace(/\.\w+$/, '')}.jpg`;
  return { key: targetKey, name, mime: 'image/jpeg', sizeBytes };
}
