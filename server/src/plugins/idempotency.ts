import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { runOnce } from '../modules/idempotency/runOnce.ts';
import { idSchema } from '../schemas.ts';
import { getUserContext } from './authentication.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Set on slow or read-only POST routes, which must not hold a transaction open. */
    ignoresIdempotencyKey?: boolean;
  }
}

const headersSchema = z.looseObject({
  'idempotency-key': idSchema
    .optional()
    .describe('A repeated request with this key returns the original success.'),
});

/** Makes every authenticated write honour the `Idempotency-Key` header. */
export function registerIdempotency(app: FastifyInstance): void {
  app.addHook('onRoute', route => {
    const isRead = route.method === 'GET' || route.method === 'HEAD';
    if (isRead || route.config?.isPublic || route.config?.ignoresIdempotencyKey) return;

    const { handler } = route;
    route.schema = { ...route.schema, headers: headersSchema };
    route.handler = async function handleOnce(request, reply) {
      const key = request.headers['idempotency-key'];
      if (typeof key !== 'string') return handler.call(this, request, reply);

      const target = `${request.method} ${request.url}`;
      const responseBody = await runOnce(
        getUserContext(request),
        { key, target },
        async context => {
          request.context = context;
          return reply.serialize(await handler.call(this, request, reply)).toString();
        },
      );
      return reply.type('application/json').send(responseBody);
    };
  });
}
