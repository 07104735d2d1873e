import type { components, paths } from './api.generated';

export type { paths };

/** A named schema of the OpenAPI file, such as `Schema<'DocumentDetail'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

/** The JSON request body of a route. */
export type RequestBody<
  Path extends keyof paths,
  Method extends 'post' | 'put',
> = paths[Path][Method] extends { requestBody?: { content: { 'application/json': infer Body } } }
  ? Body
  : never;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
