import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest, FastifyServerOptions } from 'fastify';

/** Omits the query string, which can hold search text or a file name. */
function serialiseRequest(request: FastifyRequest) {
  return { method: request.method, url: request.routeOptions.url, remoteAddress: request.ip };
}

/** Drizzle puts a failed query's parameters in its message, so only its cause is logged. */
function serialiseError(error: Error) {
  const source = error instanceof DrizzleQueryError && error.cause ? error.cause : error;
  const query = error instanceof DrizzleQueryError ? error.query : undefined;
  return { type: source.name, message: source.message, stack: source.stack ?? '', query };
}

export function createLoggerOptions(level: string): FastifyServerOptions['logger'] {
  return { level, serializers: { req: serialiseRequest, err: serialiseError } };
}
