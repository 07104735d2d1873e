import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { mimeTypes } from '../../modules/files/mimeTypes.ts';
import { describeFile, type FileProperties } from '../inspectUpload.ts';

/** The long side of A4 at 200 dots per inch. */
const MAXIMUM_IMAGE_SIDE = 2339;
const [, PAGE_LONG_SIDE] = PageSizes.A4;

/** Returns a PDF with one page for each photo, in that photo's proportions. */
export async function combinePhotos({
  photos,
}: {
  photos: Uint8Array[];
}): Promise<{ bytes: Uint8Array; properties: FileProperties }> {
  const pdf = await PDFDocument.create();
  for (const photo of photos) {
    const jpeg = await sharp(photo)
      .resize(MAXIMUM_IMAGE_SIDE, MAXIMUM_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 75 })
      .toBuffer();
    const image = await pdf.embedJpg(new Uint8Array(jpeg));
    const { width, height } = image.scaleToFit(PAGE_LONG_SIDE, PAGE_LONG_SIDE);
    pdf.addPage([width, height]).drawImage(image, { width, height });
  }
  const bytes = await pdf.save();
  return { bytes, properties: describeFile(bytes, mimeTypes.pdf, photos.length) };
}
