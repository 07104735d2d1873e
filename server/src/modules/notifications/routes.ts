import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../pagination.ts';
import { getMemberContext, getUserContext } from '../../plugins/authentication.ts';
import { emptySchema, idSchema, orgParamsSchema } from '../../schemas.ts';
import { listNotifications, markNotificationsRead } from './inbox.ts';
import { notificationSchema, pushSubscriptionSchema } from './schemas.ts';

export const notificationRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/orgs/:orgId/notifications',
    {
      schema: {
        summary: 'List notifications, newest first',
        params: orgParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    request => listNotifications(getMemberContext(request), request.query),
  );

  app.post(
    '/orgs/:orgId/notifications/read',
    {
      schema: {
        summary: 'Mark all notifications as read',
        params: orgParamsSchema,
        response: { 200: emptySchema },
      },
    },
    async request => {
      await markNotificationsRead(getMemberContext(request));
      return {};
    },
  );

  app.post(
    '/orgs/:orgId/notifications/:notificationId/read',
    {
      schema: {
        summary: 'Mark a notification as read',
        params: orgParamsSchema.extend({ notificationId: idSchema }),
        response: { 200: emptySchema },
      },
    },
    async request => {
      await markNotificationsRead(getMemberContext(request), request.params.notificationId);
      return {};
    },
  );

  app.get(
    '/me/push',
    {
      schema: {
        summary: "Get the user's secret push topic, if push is set up",
        response: { 200: z.object({ subscription: pushSubscriptionSchema.nullable() }) },
      },
    },
    async request => {
      const { pushSender, userId } = getUserContext(request);
      return { subscription: pushSender?.getSubscription(userId) ?? null };
    },
  );
};
