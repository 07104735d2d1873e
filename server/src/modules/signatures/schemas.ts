import { z } from 'zod';
import { limits } from '../../limits.ts';
import { idSchema, personSchema } from '../../schemas.ts';
import { pageNumberSchema } from '../files/schemas.ts';
import { signerStatusEnum, signingModeEnum, signRequestStatusEnum } from './tables.ts';

const MAXIMUM_COORDINATE = 1000;
const MAXIMUM_POINT_COUNT = 5000;
const MINIMUM_DRAWING_EXTENT = 20;
const MINIMUM_SIDE_FRACTION = 0.01;
/** Allows for rounding in a placement that touches the edge of the page. */
const PAGE_EDGE = 1.001;

const coordinateSchema = z.number().int().min(0).max(MAXIMUM_COORDINATE);

function getExtent(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

const strokesSchema = z
  .array(z.array(z.object({ x: coordinateSchema, y: coordinateSchema })).min(1))
  .min(1)
  .refine(strokes => strokes.flat().length <= MAXIMUM_POINT_COUNT, { abort: true })
  .refine(strokes =>
    (['x', 'y'] as const).some(
      axis => getExtent(strokes.flat().map(point => point[axis])) >= MINIMUM_DRAWING_EXTENT,
    ),
  )
  .meta({
    id: 'Strokes',
    description: `Pen strokes of at most ${MAXIMUM_POINT_COUNT} points in all.`,
  });

const placementSchema = z
  .object({
    pageNumber: pageNumberSchema,
    x: z.number().min(0),
    y: z.number().min(0),
    width: z.number().min(MINIMUM_SIDE_FRACTION),
    height: z.number().min(MINIMUM_SIDE_FRACTION),
  })
  .refine(({ x, y, width, height }) => x + width <= PAGE_EDGE && y + height <= PAGE_EDGE)
  .meta({
    id: 'Placement',
    description: 'Fractions of the displayed page, from its top left corner.',
  });

const signingModeSchema = z.enum(signingModeEnum.enumValues).meta({ id: 'SigningMode' });

export const newSignRequestSchema = z.object({
  fileIds: z
    .array(idSchema)
    .min(1)
    .max(limits.filesPerDocument)
    .describe('One attached PDF, or attached photos in page order.'),
  signerIds: z.array(idSchema).min(1).max(limits.signersPerRequest).describe('In signing order.'),
  mode: signingModeSchema,
});
export type NewSignRequest = z.infer<typeof newSignRequestSchema>;

export const newSignatureSchema = z.object({
  strokes: strokesSchema,
  placement: placementSchema,
  savesDrawing: z
    .boolean()
    .default(false)
    .describe("Also keeps `strokes` as the caller's saved signature."),
});
export type NewSignature = z.infer<typeof newSignatureSchema>;

export const savedSignatureSchema = z
  .object({ strokes: strokesSchema.nullable() })
  .meta({ id: 'SavedSignature' });

export const signingProgressSchema = z
  .object({
    status: z.enum(signRequestStatusEnum.enumValues),
    signerCount: z.number().int(),
    signedCount: z.number().int(),
  })
  .meta({ id: 'SigningProgress' });
export type SigningProgress = z.infer<typeof signingProgressSchema>;

const signerSchema = personSchema
  .extend({
    status: z.enum(signerStatusEnum.enumValues),
    signedAt: z.date().nullable(),
    isDue: z.boolean().describe('Whether this signer can sign now.'),
  })
  .meta({ id: 'Signer' });
export type Signer = z.infer<typeof signerSchema>;

export const signRequestSchema = signingProgressSchema
  .extend({
    id: z.uuid(),
    mode: signingModeSchema,
    currentFileId: z.uuid(),
    signers: z.array(signerSchema),
    earlierSignatures: z
      .array(z.object({ signerName: z.string(), signedAt: z.date() }))
      .describe('The signatures that earlier requests added to the same file.'),
    occupiedPlacements: z.array(placementSchema),
    verificationUrl: z.string().nullable().describe('Null until the file has a signature.'),
  })
  .meta({ id: 'SignRequest' });
export type SignRequest = z.infer<typeof signRequestSchema>;
