import { z } from 'zod';
import { pageQuerySchema } from '../../pagination.ts';
import { dateSchema, idSchema, nameSchema, searchSchema } from '../../schemas.ts';

export const lawScopeSchema = z.object({
  orgId: idSchema
    .optional()
    .describe(
      "Adds this organisation's laws to the national library. Requires an active membership.",
    ),
});

export const lawQuerySchema = pageQuerySchema.extend({
  ...lawScopeSchema.shape,
  search: searchSchema,
});
export type LawQuery = z.infer<typeof lawQuerySchema>;

export const lawSchema = z
  .object({
    id: z.uuid(),
    lawTitle: z.string(),
    lawNo: z.string(),
    effectiveDate: z.iso.date(),
    articleCount: z.number().int(),
    isSuperseded: z.boolean(),
    isNational: z.boolean(),
  })
  .meta({ id: 'Law' });
export type Law = z.infer<typeof lawSchema>;

const articleLinkSchema = z.object({ id: z.uuid(), articleNo: z.string() });
const articleContentSchema = z.object({
  articleNo: z.string(),
  section: z.string().nullable(),
  title: z.string().nullable(),
  text: z.string(),
});

export const articleSummarySchema = articleContentSchema
  .omit({ text: true })
  .extend({ id: z.uuid(), excerpt: z.string() })
  .meta({ id: 'LawArticleSummary' });

export const articleSchema = articleContentSchema
  .extend({
    id: z.uuid(),
    law: lawSchema,
    previous: articleLinkSchema.nullable(),
    next: articleLinkSchema.nullable(),
  })
  .meta({ id: 'LawArticle' });
export type Article = z.infer<typeof articleSchema>;

export const answerSchema = z
  .object({
    passage: z
      .array(z.object({ text: z.string(), isMatch: z.boolean() }))
      .describe('Quoted from the first citation.'),
    citations: z
      .array(
        z.object({
          articleId: z.uuid(),
          lawId: z.uuid(),
          lawTitle: z.string(),
          lawNo: z.string(),
          articleNo: z.string(),
          title: z.string().nullable(),
        }),
      )
      .describe('Best first. Empty if no article matches.'),
  })
  .meta({ id: 'LawAnswer' });
export type Answer = z.infer<typeof answerSchema>;

const lawDetailsSchema = z
  .object({
    lawTitle: z.string().nullable(),
    lawNo: z.string().nullable(),
    effectiveDate: z.iso.date().nullable(),
    unclearDate: z.string().nullable().describe('A date cell that has no single reading.'),
  })
  .describe('What the columns of a sheet say about the law.');
export type LawDetails = z.infer<typeof lawDetailsSchema>;

export const lawPreviewSchema = z
  .object({
    articles: z.array(articleContentSchema),
    gaps: z.array(z.object({ from: z.number().int(), to: z.number().int() })),
    details: lawDetailsSchema,
  })
  .meta({ id: 'LawPreview' });
export type LawPreview = z.infer<typeof lawPreviewSchema>;

export const lawFieldsSchema = z.object({
  lawTitle: nameSchema,
  lawNo: nameSchema,
  effectiveDate: dateSchema,
});
export type LawFields = z.infer<typeof lawFieldsSchema>;

export const lawImportSchema = lawFieldsSchema.extend({
  fileId: idSchema,
  replacedLawId: idSchema
    .optional()
    .describe('A law of this organisation, removed in the same transaction.'),
});
export type LawImport = z.infer<typeof lawImportSchema>;
