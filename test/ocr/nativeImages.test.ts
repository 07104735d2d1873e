import { Platform } from 'react-native';
import sharp from 'sharp';
import { readExifOrientation } from '../../src/device/native/exifOrientation';
import { images } from '../../src/device/native/images';

let mockFile;

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: {}, readFile: async (_path, encoding) => mockFile.toString(encoding) },
}));

// A stand-in for nitro-image on Android, whose decoder ignores the EXIF orientation.
jest.mock('react-native-nitro-image', () => {
  const sharp = jest.requireActual('sharp');
  async function createImage(pipeline) {
    const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    const { width, height } = info;
    const reopen = () => sharp(data, { raw: { width, height, channels: 4 } });
    return {
      width,
      height,
      mirrorHorizontallyAsync: () => createImage(reopen().flop()),
      rotateAsync: degrees => createImage(reopen().rotate(degrees)),
      resizeAsync: (newWidth, newHeight) => createImage(reopen().resize(newWidth, newHeight)),
      toRawPixelDataAsync: async () => ({
        buffer: Uint8Array.from(data).buffer,
        width,
        height,
        pixelFormat: 'RGBA',
      }),
    };
  }
  return { Images: { loadFromFileAsync: () => createImage(sharp(mockFile)) } };
});

function createPhoto(orientation) {
  const gradient = Buffer.from([0, 50, 100, 150, 200, 250]);
  return sharp(gradient, { raw: { width: 3, height: 2, channels: 1 } })
    .withMetadata({ orientation })
    .jpeg({ quality: 100 })
    .toBuffer();
}

it.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'reads EXIF orientation %i upright on Android',
  async orientation => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockFile = await createPhoto(orientation);

    const { data } = await images.readPixels('photo', 100);

    expect([...data]).toEqual([
      ...(await sharp(mockFile).autoOrient().ensureAlpha().raw().toBuffer()),
    ]);
  },
);

it('treats truncated metadata as upright', async () => {
  expect(readExifOrientation((await createPhoto(6)).subarray(0, 24))).toBe(1);
});
