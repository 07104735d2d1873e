import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { Images, type Image } from 'react-native-nitro-image';
import type { DeviceImages } from '../ocrTypes';
import { readExifOrientation } from './exifOrientation';
import { getFilePath, getFileSize } from './fileDirectory';

/** Hermes provides this, and React Native's types omit it. */
declare function atob(base64: string): string;

const { fs } = ReactNativeBlobUtil;

const ROTATION_QUALITY = 90;
const COMPRESSION_QUALITY = 80;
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

/**
 * Returns the image upright, with no side above `maximumSide`. iOS applies the EXIF orientation
 * whenever it redraws an image, even at a scale of 1. Android's decoder ignores it.
 */
async function loadImage(key: string, maximumSide = Infinity): Promise<Image> {
  const path = getFilePath(key);
  const original = await Images.loadFromFileAsync(path);
  const scale = Math.min(1, maximumSide / Math.max(original.width, original.height));
  const scaleSide = (side: number): number => Math.max(1, Math.round(side * scale));
  // Scaling comes first, because each later step copies the bitmap.
  const image = await original.resizeAsync(scaleSide(original.width), scaleSide(original.height));
  if (Platform.OS === 'ios') return image;

  const correction = corrections[readExifOrientation(await readHeader(path))];
  if (!correction) return image;
  const mirroredImage = correction.isMirrored ? await image.mirrorHorizontallyAsync() : image;
  return mirroredImage.rotateAsync(correction.degrees, false);
}

/** JPEG has no alpha channel, so transparent areas would turn black. */
async function flattenOnWhite(image: Image): Promise<Image> {
  // `createBlankImage` with a fill colour needs Android 8.
  const whitePixel = Images.loadFromRawPixelData({
    buffer: new Uint8Array(4).fill(255).buffer,
    width: 1,
    height: 1,
    pixelFormat: 'RGBA',
  });
  const background = await whitePixel.resizeAsync(image.width, image.height);
  return background.renderIntoAsync(image, 0, 0, image.width, image.height);
}

async function saveJpeg(image: Image, key: string, quality: number): Promise<number> {
  await image.saveToFileAsync(getFilePath(key), 'jpg', quality);
  return getFileSize(key);
}

export const images: DeviceImages = {
  async readPixels(key, maximumSide) {
    const image = await loadImage(key, maximumSide);
    const { buffer, width, height, pixelFormat } = await image.toRawPixelDataAsync(false);
    if (pixelFormat.length !== 4) throw new Error(`${key} has the pixelFormat ${pixelFormat}`);
    return { data: new Uint8Array(buffer), width, height, format: pixelFormat };
  },

  async rotate(key, targetKey) {
    const image = await loadImage(key);
    return saveJpeg(await image.rotateAsync(90, false), targetKey, ROTATION_QUALITY);
  },

  async compress(key, targetKey, maximumSide) {
    const image = await loadImage(key, maximumSide);
    return saveJpeg(await flattenOnWhite(image), targetKey, COMPRESSION_QUALITY);
  },
};
