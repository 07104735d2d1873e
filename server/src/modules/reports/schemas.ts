import { z } from 'zod';
import { idSchema, languageSchema, personSchema } from '../../schemas.ts';
import { monthSchema } from '../attendance/schemas.ts';

export const scopeQuerySchema = z.object({
  unitId: idSchema
    .optional()
    .describe('This unit and those below it. By default, every unit that the caller may see.'),
});

export const reportQuerySchema = scopeQuerySchema.extend({ month: monthSchema });

export const exportQuerySchema = reportQuerySchema.extend({ language: languageSchema });
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export const kpisSchema = z
  .object({
    documentsProcessed: z.number().int(),
    averageApprovalDays: z.number().nullable(),
    onTimeRate: z.number().nullable(),
    attendanceRate: z.number().nullable(),
  })
  .meta({
    id: 'Kpis',
    description: 'Rates run from 0 to 1. A figure is null if its denominator is 0.',
  });
export type Kpis = z.infer<typeof kpisSchema>;

export const reportSchema = z
  .object({
    kpis: kpisSchema,
    trend: z
      .array(z.object({ month: z.string(), kpis: kpisSchema }))
      .describe('Six months, ending with the requested one.'),
    units: z.array(
      z.object({
        id: z.uuid(),
        name: z.string(),
        includesSubunits: z.boolean().describe('False for the parent of the other rows.'),
        kpis: kpisSchema,
      }),
    ),
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;

const stuckItemSchema = z
  .object({
    unitName: z.string(),
    dayCount: z.number().int().describe('Whole days past the due date, or since the step opened.'),
    document: z
      .object({ id: z.uuid(), refNo: z.string().nullable(), title: z.string() })
      .nullable()
      .describe('Null if the caller may not read the document.'),
    approver: personSchema.nullable(),
  })
  .meta({ id: 'StuckItem' });

const stuckListSchema = z
  .object({
    totalCount: z.number().int(),
    items: z.array(stuckItemSchema).describe('The oldest few.'),
  })
  .meta({ id: 'StuckList' });
export type StuckList = z.infer<typeof stuckListSchema>;

export const stuckWorkSchema = z
  .object({ overdueDocuments: stuckListSchema, waitingSteps: stuckListSchema })
  .meta({ id: 'StuckWork' });
export type StuckWork = z.infer<typeof stuckWorkSchema>;
