import { z } from 'zod';
import { limits } from '../../limits.ts';

export const storedFileSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    mime: z.string(),
    sizeBytes: z.number().int(),
    pageCount: z.number().int().describe('Zero for a file that has no page images.'),
    hasSignatures: z.boolean(),
  })
  .meta({ id: 'StoredFile' });

/** A file together with the path at which the caller may download it. */
export const linkedFileSchema = storedFileSchema
  .extend({ fileUrl: z.string().describe('Page images are at `{fileUrl}/pages/{pageNumber}`.') })
  .meta({ id: 'LinkedFile' });

export const pageNumberSchema = z.coerce.number().int().min(1).max(limits.pdfPageCount);

const pageSizeSchema = z.enum(['thumbnail', 'reading', 'full']).meta({ id: 'PageSize' });
export type PageSize = z.infer<typeof pageSizeSchema>;
export const pageImageQuerySchema = z.object({ size: pageSizeSchema.default('reading') });

/** The `response` of a route that sends bytes of `contentType`. */
export function createBinaryResponse(contentType: string) {
  return {
    200: {
      description: 'The bytes',
      content: { [contentType]: { schema: z.unknown().meta({ format: 'binary' }) } },
    },
  };
}
