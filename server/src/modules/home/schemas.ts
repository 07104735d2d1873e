import { z } from 'zod';
import { documentSummarySchema, documentTaskKindSchema } from '../documents/schemas.ts';

export const taskGroupSchema = z
  .object({
    kind: documentTaskKindSchema,
    count: z.number().int(),
    documents: z.array(documentSummarySchema).describe('The most pressing few.'),
  })
  .meta({ id: 'TaskGroup' });
export type TaskGroup = z.infer<typeof taskGroupSchema>;

export const homeSchema = z
  .object({
    taskGroups: z.array(taskGroupSchema),
    joinRequestCount: z.number().int(),
    unreadMessageCount: z.number().int(),
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof homeSchema>;
