import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { Images, type Image } from 'react-native-nitro-image';
import type { DeviceImages } from '../ocrTypes';
import { readExifOrientation } from './exifOrientation';
import { getFilePath } from './fileDirectory';

/** Hermes provides this, and React Native's types omit it. */
declare function atob(base64: string): string;

const { fs } = ReactNativeBlobUtil;

const JPEG_QUALITY = 90;
/** 48 KB of the file, in base64. The orientation precedes the embedded thumbnail. */
const HEADER_LENGTH = 65_536;

/** The steps that make each EXIF orientation upright: mirror first, then turn clockwise. */
const corrections: Record<number, { isMirrored: boolean; degrees: number }> = {
  2: { isMirrored: true, degrees: 0 },
  3: { isMirrored: false, degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { isMirrored: false, degrees: 90 },
  7: { isMirrored: true, degrees: 90 },
  8: { isMirrored: false, degrees: 270 },
};

async function readHeader(path: string): Promise<Uint8Array> {
  const base64: string = await fs.readFile(path, 'base64');
  return Uint8Array.from(atob(base64.slice(0, HEADER_LENGTH)), character =>
    character.charCodeAt(0),
  );
}

/** iOS applies the EXIF orientation whenever it redraws an image. Android's decoder ignores it. */
async function loadImage(key: string): Promise<Image> {
  const path = getFilePath(key);
  const image = await Images.loadFromFileAsync(path);
  if (Platform.OS === 'ios') return image;

  const correction = corrections[readExifOrientation(await readHeader(path))];
  if (!correction) return image;
  const mirroredImage = correction.isMirrored ? await image.mirrorHorizontallyAsync() : image;
  return mirroredImage.rotateAsync(correction.degrees, false);
}

export const images: DeviceImages = {
  async readPixels(key, maximumSide) {
    const image = await loadImage(key);
    const scale = Math.min(1, maximumSide / Math.max(image.width, image.height));
    // Also at a scale of 1, because this is the redraw that makes the pixels upright on iOS.
    const resizedImage = await image.resizeAsync(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
    const { buffer, width, height, pixelFormat } = await resizedImage.toRawPixelDataAsync(false);
    if (pixelFormat.length !== 4) throw new Error(`${key} has the pixelFormat ${pixelFormat}`);
    return { data: new Uint8Array(buffer), width, height, format: pixelFormat };
  },

  async rotate(key, targetKey) {
    const rotatedImage = await (await loadImage(key)).rotateAsync(90, false);
    await rotatedImage.saveToFileAsync(getFilePath(targetKey), 'jpg', JPEG_QUALITY);
    return Number((await fs.stat(getFilePath(targetKey))).size);
  },
};
