import { z } from 'zod';
import { todayAttendanceSchema } from '../attendance/schemas.ts';
import { documentSummarySchema, documentTaskKindSchema } from '../documents/schemas.ts';
import { meetingSummarySchema } from '../meetings/schemas.ts';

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
    unreadNotificationCount: z.number().int(),
    todayMeetings: z.array(meetingSummarySchema),
    attendance: todayAttendanceSchema,
    unreadMessageCount: z.number().int(),
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof homeSchema>;
