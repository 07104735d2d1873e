import { z } from 'zod';
import { personSchema } from '../../schemas.ts';
import { notificationKinds } from './tables.ts';

export const notificationSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(notificationKinds).meta({ id: 'NotificationKind' }),
    actor: personSchema.nullable(),
    document: z.object({ id: z.uuid(), title: z.string() }).nullable(),
    subjectId: z.uuid().nullable(),
    params: z.record(z.string(), z.string()),
    createdAt: z.date(),
    readAt: z.date().nullable(),
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const pushSubscriptionSchema = z
  .object({ serverUrl: z.string(), topic: z.string() })
  .meta({ id: 'PushSubscription' });
