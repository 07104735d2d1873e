import { z } from 'zod';
import { chatEventSchemas } from './modules/chat/schemas.ts';
import { documentStatusSchema } from './modules/documents/schemas.ts';

/** Events that the server emits. Delivery is not guaranteed: the app catches up over REST. */
export const serverEventsSchema = z
  .object({
    'document:status': z.object({
      orgId: z.uuid(),
      documentId: z.uuid(),
      status: documentStatusSchema,
    }),
    'membership:changed': z.object({ orgId: z.uuid() }),
    'notification:changed': z.object({ orgId: z.uuid() }),
    'meeting:changed': z.object({ orgId: z.uuid(), meetingId: z.uuid() }),
    ...chatEventSchemas,
  })
  .meta({ id: 'ServerEvents' });

export type ServerEvents = z.infer<typeof serverEventsSchema>;
