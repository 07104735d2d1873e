import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { AppError } from '../errors.ts';
import { limits, toMegabytes } from '../limits.ts';
import { mimeTypes } from '../modules/files/mimeTypes.ts';
import { readPdf } from './pdfium.ts';

export interface FileProperties {
  mime: string;
  sizeBytes: number;
  sha256: string;
  /** Zero for a file that the server cannot render. */
  pageCount: number;
  hasSignatures: boolean;
}

/** A4 at 300 dots per inch. */
const MAXIMUM_IMAGE_SIDE = 3508;

async function countPdfPages(bytes: Uint8Array): Promise<number> {
  const pageCount = await readPdf(bytes, document => document.getPageCount());
  if (pageCount === 0) throw new AppError('FILE_DAMAGED');
  if (pageCount > limits.pdfPageCount)
    throw new AppError('PDF_TOO_MANY_PAGES', { maximum: limits.pdfPageCount });
  return pageCount;
}

function throwFileDamaged(): never {
  throw new AppError('FILE_DAMAGED');
}

/** Applies the EXIF orientation and drops all metadata, including the location. */
async function normaliseImage(bytes: Uint8Array): Promise<Buffer> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwFileDamaged);
  if (width * height > limits.imagePixelCount) {
    throw new AppError('IMAGE_TOO_LARGE', { megapixels: limits.imagePixelCount / 1e6 });
  }
  return sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(MAXIMUM_IMAGE_SIDE, MAXIMUM_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toBuffer()
    .catch(throwFileDamaged);
}

function checkUnzippedSize(bytes: Uint8Array): void {
  let unzippedBytes = 0;
  try {
    // A filter that accepts no entry reads the sizes in the central directory and inflates nothing.
    unzipSync(bytes, {
      filter: entry => {
        unzippedBytes += entry.originalSize;
        return false;
      },
    });
  } catch {
    throwFileDamaged();
  }
  if (unzippedBytes > limits.unzippedBytes) {
    throw new AppError('ARCHIVE_TOO_LARGE', { megabytes: toMegabytes(limits.unzippedBytes) });
  }
}

export function describeFile(bytes: Uint8Array, mime: string, pageCount: number): FileProperties {
  return {
    mime,
    pageCount,
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    // A signature dictionary is never compressed and its keys are never encrypted.
    hasSignatures:
      mime === mimeTypes.pdf &&
      Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).includes('/ByteRange'),
  };
}

/** Validates the upload at `path` by its content. An image is normalised in place. */
export async function inspectUpload({
  path,
  name,
}: {
  path: string;
  name: string;
}): Promise<FileProperties> {
  const bytes = await readFile(path);
  if (bytes.length === 0) throw new AppError('FILE_EMPTY');
  const fileType = await fileTypeFromBuffer(bytes).catch(throwFileDamaged);
  // A PDF may have leading bytes before its header, which PDFium accepts and file-type does not.
  const mime = fileType?.mime ?? (/\.pdf$/i.test(name) ? mimeTypes.pdf : mimeTypes.unknown);

  if (/^image\/hei[cf]/.test(mime)) throw new AppError('HEIC_UNSUPPORTED');
  switch (mime) {
    case mimeTypes.pdf:
      return describeFile(bytes, mime, await countPdfPages(bytes));
    case mimeTypes.jpeg:
    case mimeTypes.png:
    case mimeTypes.webp: {
      const image = await normaliseImage(bytes);
      await writeFile(path, image);
      return describeFile(image, mime, 1);
    }
    case mimeTypes.docx:
    case mimeTypes.xlsx:
      checkUnzippedSize(bytes);
      return describeFile(bytes, mime, 0);
    default:
      if (!fileType && /\.(jpe?g|png|webp)$/i.test(name)) throwFileDamaged();
      return describeFile(bytes, mimeTypes.unknown, 0);
  }
}
