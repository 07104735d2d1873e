import { Platform } from 'react-native';
import sharp from 'sharp';
import { readExifOrientation } from '../../src/device/native/exifOrientation';
import { images } from '../../src/device/native/images';

let mockFile, mockSavedFile;

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {},
    readFile: async (_path, encoding) => mockFile.toString(encoding),
    stat: async () => ({ size: String(mockSavedFile.length) }),
  },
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
      renderIntoAsync: async image =>
        createImage(reopen().composite([{ input: await image.reopen().png().toBuffer() }])),
      async saveToFileAsync(_path, _format, quality) {
        mockSavedFile = await reopen().jpeg({ quality }).toBuffer();
      },
      reopen,
      toRawPixelDataAsync: async () => ({
        buffer: Uint8Array.from(data).buffer,
        width,
        height,
        pixelFormat: 'RGBA',
      }),
    };
  }
  return {
    Images: {
      loadFromFileAsync: () => createImage(sharp(mockFile)),
      loadFromRawPixelData: ({ buffer, width, height }) => ({
        resizeAsync: (newWidth, newHeight) =>
          createImage(
            sharp(Buffer.from(buffer), { raw: { width, height, channels: 4 } }).resize(
              newWidth,
              newHeight,
            ),
          ),
      }),
    },
  };
});

function createPhoto(orientation) {
  const gradient = Buffer.from([0, 50, 100, 150, 200, 250]);
  return sharp(gradient, { raw: { width: 3, height: 2, channels: 1 } })
    .withMetadata({ orientation })
    .jpeg({ quality: 100 })
    .toBuffer();
}

beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

it.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'reads EXIF orientation %i upright on Android',
  async orientation => {
    mockFile = await createPhoto(orientation);

    const { data } = await images.readPixels('photo', 100);

    expect([...data]).toEqual([
      ...(await sharp(mockFile).autoOrient().ensureAlpha().raw().toBuffer()),
    ]);
  },
);

it('leaves the orientation to the redraw on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockFile = await createPhoto(6);

  expect(await images.readPixels('photo', 100)).toMatchObject({ width: 3, height: 2 });
});

it('turns a photo by a quarter from its upright orientation', async () => {
  mockFile = await createPhoto(6);

  await images.rotate('photo', 'target');

  expect(await sharp(mockSavedFile).metadata()).toMatchObject({ width: 3, height: 2 });
});

describe('compress', () => {
  const createImageFile = (width, height, background) =>
    sharp({ create: { width, height, channels: 4, background } });

  it('writes an upright JPEG within the maximum side', async () => {
    mockFile = await createImageFile(400, 200, 'grey')
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    await images.compress('photo', 'target', 100);

    expect(await sharp(mockSavedFile).metadata()).toMatchObject({ width: 50, height: 100 });
  });

  it('turns transparent areas white', async () => {
    mockFile = await createImageFile(1, 1, 'transparent').png().toBuffer();

    await images.compress('photo', 'target', 100);

    expect([...(await sharp(mockSavedFile).raw().toBuffer())]).toEqual([255, 255, 255]);
  });
});

it('treats truncated metadata as upright', async () => {
  expect(readExifOrientation((await createPhoto(6)).subarray(0, 24))).toBe(1);
});
