import type { DeviceImages } from '../../src/device/ocrTypes';
import { readBlob, writeBlob } from './blobStore';

const ROTATION_QUALITY = 0.9;
const COMPRESSION_QUALITY = 0.8;

/** The browser applies the EXIF orientation. */
async function loadBitmap(key: string): Promise<ImageBitmap> {
  const blob = await readBlob(key);
  if (!blob) throw new Error(`No file has the key ${key}`);
  return createImageBitmap(blob);
}

function createWhiteCanvas(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  return context;
}

async function drawScaledImage(
  key: string,
  maximumSide: number,
): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await loadBitmap(key);
  const scale = Math.min(1, maximumSide / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [Math.round(bitmap.width * scale), Math.round(bitmap.height * scale)];
  const context = createWhiteCanvas(width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  return context;
}

async function saveJpeg(canvas: OffscreenCanvas, key: string, quality: number): Promise<number> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  await writeBlob(key, blob);
  return blob.size;
}

export const images: DeviceImages = {
  async readPixels(key, maximumSide) {
    const context = await drawScaledImage(key, maximumSide);
    const { width, height } = context.canvas;
    const { data } = context.getImageData(0, 0, width, height);
    return { data: new Uint8Array(data.buffer), width, height, format: 'RGBA' };
  },

  async rotate(key, targetKey) {
    const bitmap = await loadBitmap(key);
    const context = createWhiteCanvas(bitmap.height, bitmap.width);
    context.rotate(Math.PI / 2);
    context.drawImage(bitmap, 0, -bitmap.height);
    return saveJpeg(context.canvas, targetKey, ROTATION_QUALITY);
  },

  async compress(key, targetKey, maximumSide) {
    const { canvas } = await drawScaledImage(key, maximumSide);
    return saveJpeg(canvas, targetKey, COMPRESSION_QUALITY);
  },
};
