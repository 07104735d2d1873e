import { z } from 'zod';
import { errorDetailSchema } from '../../errors.ts';
import { limits } from '../../limits.ts';
import { pageQuerySchema } from '../../pagination.ts';
import {
  idSchema,
  languageSchema,
  nameSchema,
  optionalMessageSchema,
  orgParamsSchema,
  personSchema,
  searchSchema,
} from '../../schemas.ts';
import { documentSummarySchema } from '../documents/schemas.ts';
import { linkedFileSchema } from '../files/schemas.ts';

export const conversationParamsSchema = orgParamsSchema.extend({ conversationId: idSchema });
export type ConversationParams = z.infer<typeof conversationParamsSchema>;
export const messageParamsSchema = conversationParamsSchema.extend({ messageId: idSchema });
export type MessageParams = z.infer<typeof messageParamsSchema>;

export const chatMessageSchema = z
  .object({
    id: z.uuid().describe('The `clientId` under which it was sent.'),
    conversationId: z.uuid(),
    sequence: z.number().int().describe('Counts from 1 in each conversation, without gaps.'),
    sender: personSchema,
    text: z.string().nullable(),
    lang: languageSchema.nullable().describe('Detected from the text. Null if it has no words.'),
    file: linkedFileSchema.nullable(),
    hasDocument: z.boolean().describe('Each reader requests the document with their own rights.'),
    sentAt: z.iso.datetime(),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof chatMessageSchema>;

export const messageQuerySchema = z.object({
  before: z.coerce.number().pipe(z.int32().min(1)).optional().describe('A `sequence`, exclusive.'),
  limit: pageQuerySchema.shape.limit,
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const messagePageSchema = z
  .object({ messages: z.array(chatMessageSchema).describe('Newest first.'), hasOlder: z.boolean() })
  .meta({ id: 'MessagePage' });
export type MessagePage = z.infer<typeof messagePageSchema>;

export const conversationSchema = z
  .object({
    id: z.uuid(),
    isGroup: z.boolean(),
    title: z.string().describe("The group's name, or that of the other user."),
    ownerId: z.uuid().nullable(),
    memberCount: z.number().int(),
    canSend: z.boolean().describe('False once the other user has left the organisation.'),
    lastMessage: chatMessageSchema.nullable(),
    unreadCount: z.number().int().describe('Counted up to 100.'),
    readSequence: z.number().int(),
    peerReadSequence: z.number().int().describe('The furthest that any other member has read.'),
    listedAt: z.date(),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationQuerySchema = pageQuerySchema.extend({ search: searchSchema });
export type ConversationQuery = z.infer<typeof conversationQuerySchema>;

export const conversationMemberSchema = personSchema
  .extend({ position: z.string().nullable(), unitName: z.string() })
  .meta({ id: 'ConversationMember' });
export type ConversationMember = z.infer<typeof conversationMemberSchema>;

export const memberIdsSchema = z.array(idSchema).min(1).max(limits.groupMemberCount);
export const newGroupSchema = z.object({ name: nameSchema, memberIds: memberIdsSchema });
export type NewGroup = z.infer<typeof newGroupSchema>;

export const sharedDocumentSchema = z.object({
  document: documentSummarySchema.nullable().describe('Null unless the caller may read it.'),
});

const newMessageSchema = conversationParamsSchema
  .extend({
    clientId: idSchema,
    text: optionalMessageSchema,
    fileId: idSchema.optional(),
    documentId: idSchema.optional(),
  })
  .meta({ id: 'NewMessage' });
export type NewMessage = z.infer<typeof newMessageSchema>;

/** Events that a client emits. Each takes an optional acknowledgement callback. */
export const clientEventsSchema = z
  .object({ 'message:send': newMessageSchema, typing: conversationParamsSchema })
  .meta({ id: 'ClientEvents' });

const eventErrorSchema = errorDetailSchema.extend({
  status: z.number().int().describe('The HTTP status of the same error.'),
});
export type EventError = z.infer<typeof eventErrorSchema>;

export const acknowledgementsSchema = z
  .object({
    'message:send': z.union([chatMessageSchema, eventErrorSchema]),
    typing: z.union([z.null(), eventErrorSchema]),
  })
  .meta({ id: 'Acknowledgements' });
export type Acknowledgements = z.infer<typeof acknowledgementsSchema>;

const conversationEventSchema = z.object({ orgId: z.uuid(), conversationId: z.uuid() });

export const chatEventSchemas = {
  'message:new': z.object({ orgId: z.uuid(), message: chatMessageSchema }),
  'message:read': conversationEventSchema
    .extend({ sequence: z.number().int() })
    .describe('Another member has read up to `sequence`.'),
  typing: conversationEventSchema.extend({ user: personSchema }),
  'conversation:read': conversationEventSchema
    .extend({ sequence: z.number().int(), unreadMessageCount: z.number().int() })
    .describe('The user has read up to `sequence` on one of their devices.'),
  'conversation:changed': conversationEventSchema,
};
