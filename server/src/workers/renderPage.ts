import sharp, { type Sharp } from 'sharp';
import { AppError } from '../errors.ts';
import { mimeTypes } from '../modules/files/mimeTypes.ts';
import { readPdf } from './pdfium.ts';

export interface RenderPageInput {
  bytes: Uint8Array;
  mime: string;
  pageIndex: number;
  width: number;
}

/** Bounds the bitmap of a very tall page. */
const MAXIMUM_ASPECT_RATIO = 3;
const WEBP_OPTIONS = { quality: 65, effort: 2 };

function rasterisePdfPage({ bytes, pageIndex, width }: RenderPageInput): Promise<Sharp> {
  return readPdf(bytes, async document => {
    // Signature widgets are drawn only with form rendering on.
    document.initializeFormFields();
    const page = document.getPage(pageIndex);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    if (!(originalWidth > 0 && originalHeight > 0)) throw new AppError('FILE_DAMAGED');
    const scale = Math.min(width / originalWidth, (width * MAXIMUM_ASPECT_RATIO) / originalHeight);
    const bitmap = await page.render({
      width: Math.max(1, Math.round(originalWidth * scale)),
      height: Math.max(1, Math.round(originalHeight * scale)),
      render: 'bitmap',
      renderFormFields: true,
    });
    return sharp(bitmap.data, { raw: { width: bitmap.width, height: bitmap.height, channels: 4 } });
  });
}

/** Renders one page of a PDF, or an image, as WebP of at most `width` pixels across. */
export async function renderPage(input: RenderPageInput): Promise<Uint8Array> {
  const image =
    input.mime === mimeTypes.pdf
      ? await rasterisePdfPage(input)
      : sharp(input.bytes).resize({ width: input.width, withoutEnlargement: true });
  return image.flatten({ background: 'white' }).webp(WEBP_OPTIONS).toBuffer();
}
