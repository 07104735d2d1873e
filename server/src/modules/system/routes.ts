import { sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { emptySchema } from '../../schemas.ts';

const capabilitiesSchema = z
  .object({ canSendSms: z.boolean(), canTranslate: z.boolean() })
  .meta({ id: 'Capabilities' });

export const systemRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/health/live',
    {
      config: { isPublic: true },
      schema: { summary: 'Check that the process answers', response: { 200: emptySchema } },
    },
    async () => ({}),
  );

  app.get(
    '/health/ready',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Check that the process can reach its database',
        response: { 200: emptySchema },
      },
    },
    async ({ context }) => {
      await context.database.execute(sql`select 1`);
      return {};
    },
  );

  app.get(
    '/capabilities',
    {
      config: { isPublic: true },
      schema: {
        summary: 'List the optional services of this server',
        response: { 200: capabilitiesSchema },
      },
    },
    async ({ context }) => ({
      canSendSms: context.smsSender !== null,
      canTranslate: context.translator !== null,
    }),
  );
};
