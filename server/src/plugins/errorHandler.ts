import type { FastifyError, FastifyInstance, FastifySchemaValidationError } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { AppError } from '../errors.ts';

export function convertValidationIssue({
  instancePath,
  keyword,
  params,
}: Pick<FastifySchemaValidationError, 'instancePath' | 'keyword' | 'params'>): AppError {
  const field = instancePath.slice(1).replaceAll('/', '.');
  const maximum = Number(params.maximum);
  if (keyword === 'too_big' && params.origin === 'string')
    return new AppError('TEXT_TOO_LONG', { field, maximum });
  if (keyword === 'too_big' && params.origin === 'array')
    return new AppError('TOO_MANY_ITEMS', { field, maximum });
  if (keyword === 'too_small' && params.origin !== 'number')
    return new AppError('FIELD_REQUIRED', { field });
  return new AppError('VALIDATION_FAILED', { field });
}

export function convertToAppError(error: FastifyError): AppError {
  if (error instanceof AppError) return error;
  if (hasZodFastifySchemaValidationErrors(error) && error.validation[0]) {
    return convertValidationIssue(error.validation[0]);
  }
  if (error.statusCode === 413) return new AppError('REQUEST_TOO_LARGE');
  if (error.statusCode && error.statusCode < 500) return new AppError('VALIDATION_FAILED');
  return new AppError('INTERNAL_ERROR');
}

/** Gives every failure the shape `{ code, params }`. */
export function registerErrorHandler(app: FastifyInstance): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const appError = convertToAppError(error);
    if (appError.statusCode >= 500) request.log.error({ err: error }, 'request failed');
    if (appError.code === 'RATE_LIMITED') reply.header('retry-after', appError.params.seconds);
    return reply.code(appError.statusCode).type('application/json').send(appError.toDetail());
  });

  app.setNotFoundHandler(() => {
    throw new AppError('NOT_FOUND');
  });
}
