import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

export const openApiRoutes = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    method: method.toUpperCase(),
    path,
    operation,
    isPublic: operation.security?.length === 0,
    roles: operation['x-roles'],
  })),
);

/** Fills each path parameter from `values`, or with a random id. */
export function fillPath(path, values) {
  return path.replace(/\{(\w+)\}/g, (_match, name) => values[name] ?? randomUUID());
}
