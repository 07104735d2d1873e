import { z } from 'zod';
import { documentStatusSchema } from './modules/documents/schemas.ts';

/** Events that the server emits. Each is a hint: the app reads the data itself over REST. */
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
  })
  .meta({ id: 'ServerEvents' });

export type ServerEvents = z.infer<typeof serverEventsSchema>;
