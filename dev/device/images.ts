import type { DeviceImages } from '../../src/device/ocrTypes';
import { readBlob, writeBlob } from './blobStore';

const JPEG_QUALITY = 0.9;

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

export const images: DeviceImages = {
  async readPixels(key, maximumSide) {
    const bitmap = await loadBitmap(key);
    const scale = Math.min(1, maximumSide / Math.max(bitmap.width, bitmap.height));
    const [width, height] = [Math.round(bitmap.width * scale), Math.round(bitmap.height * scale)];
    const context = createWhiteCanvas(width, height);
    context.drawImage(bitmap, 0, 0, width, height);
    const { data } = context.getImageData(0, 0, width, height);
    return { data: new Uint8Array(data.buffer), width, height, format: 'RGBA' };
  },

  async rotate(key, targetKey) {
    const bitmap = await loadBitmap(key);
    const context = createWhiteCanvas(bitmap.height, bitmap.width);
    context.rotate(Math.PI / 2);
    context.drawImage(bitmap, 0, -bitmap.height);
    const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    await writeBlob(targetKey, blob);
    return blob.size;
  },
};
