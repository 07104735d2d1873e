import { z } from 'zod';
import { errorDetailSchema } from '../../errors.ts';
import { limits } from '../../limits.ts';
import { pageQuerySchema } from '../../pagination.ts';
import {
  dateSchema,
  idSchema,
  nameSchema,
  optionalNameSchema,
  orgParamsSchema,
  personSchema,
  searchSchema,
} from '../../schemas.ts';
import { approvalStepSchema } from '../approvals/stepSchema.ts';
import { linkedFileSchema } from '../files/schemas.ts';
import { searchMatchSchema } from '../search/schemas.ts';
import { forwardSchema } from '../forwarding/forwardSchema.ts';
import { signingProgressSchema, signRequestSchema } from '../signatures/schemas.ts';
import { ocrTextSchema } from '../ocr/schemas.ts';
import { documentActionTypes } from './actions.ts';
import { auditActions, directionEnum, documentStatusEnum, urgencyEnum } from './tables.ts';
import { documentTaskKinds } from './tasks.ts';

export const directionSchema = z.enum(directionEnum.enumValues).meta({ id: 'Direction' });
export const urgencySchema = z.enum(urgencyEnum.enumValues).meta({ id: 'Urgency' });
export const documentStatusSchema = z
  .enum(documentStatusEnum.enumValues)
  .meta({ id: 'DocumentStatus' });
export const documentTaskKindSchema = z.enum(documentTaskKinds).meta({ id: 'DocumentTaskKind' });

export const documentParamsSchema = orgParamsSchema.extend({ documentId: idSchema });

export const documentSummarySchema = z
  .object({
    id: z.uuid(),
    direction: directionSchema,
    status: documentStatusSchema,
    urgency: urgencySchema,
    refNo: z.string().nullable(),
    title: z.string(),
    counterparty: z.string().nullable(),
    dueDate: z.iso.date().nullable(),
    isOpen: z.boolean().describe('Whether work remains, so that the due date still applies.'),
    listedAt: z.date(),
    signing: signingProgressSchema.nullable(),
  })
  .meta({ id: 'DocumentSummary' });
export type DocumentSummary = z.infer<typeof documentSummarySchema>;

export const listedDocumentSchema = documentSummarySchema
  .extend({ match: searchMatchSchema.optional() })
  .meta({ id: 'ListedDocument' });
export type ListedDocument = z.infer<typeof listedDocumentSchema>;

export const documentActionSchema = z
  .object({
    type: z.enum(documentActionTypes).meta({ id: 'DocumentActionType' }),
    blockedBy: errorDetailSchema.nullable(),
  })
  .meta({ id: 'DocumentAction' });

export const attachmentSchema = linkedFileSchema
  .extend({ isSuperseded: z.boolean(), createdAt: z.date() })
  .meta({ id: 'Attachment' });
export type Attachment = z.infer<typeof attachmentSchema>;

export const documentDetailSchema = documentSummarySchema
  .extend({
    revision: z.number().int(),
    owner: personSchema,
    senderRefNo: z.string().nullable(),
    senderDate: z.iso.date().nullable(),
    ocrText: z.string().nullable(),
    isVisibleToAllUnits: z.boolean(),
    accessUnits: z.array(z.object({ id: z.uuid(), name: z.string() })),
    registeredAt: z.date().nullable(),
    sentToSecretariatAt: z.date().nullable(),
    attachments: z.array(attachmentSchema),
    approvalSteps: z.array(approvalStepSchema),
    signRequest: signRequestSchema.nullable(),
    actions: z.array(documentActionSchema),
    forwards: z.array(forwardSchema),
  })
  .meta({ id: 'DocumentDetail' });
export type DocumentDetail = z.infer<typeof documentDetailSchema>;

const documentFieldsSchema = z.object({
  direction: directionSchema,
  title: nameSchema,
  urgency: urgencySchema.default('normal'),
  refNo: optionalNameSchema.describe('Blank takes the next number in the register.'),
  counterparty: optionalNameSchema,
  senderRefNo: optionalNameSchema,
  senderDate: dateSchema.nullable().default(null),
  dueDate: dateSchema.nullable().default(null),
  isVisibleToAllUnits: z.boolean().default(false),
  accessUnitIds: z.array(idSchema).max(limits.accessUnitCount).default([]),
  fileIds: z.array(idSchema).max(limits.filesPerDocument).default([]),
  ocrText: ocrTextSchema.optional().describe('An edit that omits it keeps the text.'),
});
export type DocumentFields = z.infer<typeof documentFieldsSchema>;

export const newDocumentSchema = documentFieldsSchema.extend({
  isDraft: z
    .boolean()
    .default(false)
    .describe('Otherwise the document is registered or, for other roles, sent to the secretariat.'),
});
export type NewDocument = z.infer<typeof newDocumentSchema>;

export const documentEditSchema = documentFieldsSchema.extend({
  revision: z.number().int().describe('The revision that the editor saw.'),
});
export type DocumentEdit = z.infer<typeof documentEditSchema>;

export const documentQuerySchema = pageQuerySchema.extend({
  direction: directionSchema.optional(),
  status: documentStatusSchema.optional(),
  task: documentTaskKindSchema.optional(),
  search: searchSchema,
});
export type DocumentQuery = z.infer<typeof documentQuerySchema>;

/** The response of every command on a document. */
export const documentStateSchema = z
  .object({ id: z.uuid(), status: documentStatusSchema, refNo: z.string().nullable() })
  .meta({ id: 'DocumentState' });

export const timelineEventSchema = z
  .object({
    id: z.number().int(),
    action: z.enum(auditActions).meta({ id: 'AuditAction' }),
    actor: personSchema,
    actingFor: personSchema.nullable(),
    comment: z.string().nullable(),
    params: z.record(z.string(), z.string()),
    at: z.date(),
  })
  .meta({ id: 'TimelineEvent' });
export type TimelineEvent = z.infer<typeof timelineEventSchema>;
