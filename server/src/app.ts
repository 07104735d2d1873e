import type { ServerOptions as TlsOptions } from 'node:https';
import compress from '@fastify/compress';

import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { AppContext, Dependencies } from './context.ts';
import { registerChatEvents } from './modules/chat/socketHandlers.ts';
import { registerAuthentication } from './plugins/authentication.ts';
import { registerErrorHandler } from './plugins/errorHandler.ts';
import { registerIdempotency } from './plugins/idempotency.ts';
import { createLoggerOptions } from './plugins/logging.ts';
import { registerOpenApi } from './plugins/openApi.ts';
import { createRateLimiter } from './plugins/rateLimit.ts';
import {
  createRealtime,
  createSocketServer,
  registerSocketAuthentication,
} from './plugins/realtime.ts';
import { routePlugins } from './routes.ts';

declare module 'fastify' {
  interface FastifyInstance {
    /** The context for work outside a request, such as background jobs. */
    context: AppContext;
  }
}

export interface AppOptions {
  logLevel: string;
  /** Null serves plain HTTP, which only the dev entry and the tests do. */
  tls: TlsOptions | null;
  /** Comma-separated addresses or ranges whose X-Forwarded-For header is believed. */
  trustedProxies?: string;
}

export async function buildApp(
  dependencies: Dependencies,
  options: AppOptions,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: createLoggerOptions(options.logLevel),
    https: options.tls,
    trustProxy: options.trustedProxies,
  }) as unknown as FastifyInstance;
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  const io = createSocketServer(app, dependencies.database.$client);
  const context: AppContext = { ...dependencies, realtime: createRealtime(io), log: app.log };
  const consumeRequest = createRateLimiter(dependencies.requestsPerMinute);
  app.decorate('context', context);

  // @fastify/helmet would build this middleware again for every request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  app.addHook('onRequest', async (_request, reply) => {
    // Keeps responses out of the phone's HTTP cache, which signing out does not clear.
    reply.header('cache-control', 'no-store');
  });
  registerErrorHandler(app);
  registerAuthentication(app, context, consumeRequest);
  registerSocketAuthentication(io, context);
  registerChatEvents(io, context, consumeRequest);
  registerIdempotency(app);
  await registerOpenApi(app);

  for (const routePlugin of routePlugins) await app.register(routePlugin);
  return app;
}
