import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { errorDetailSchema } from '../errors.ts';
// Loading this module registers the socket event schemas.
import '../events.ts';

const DESCRIPTION =
  'Socket.IO connections pass the session token as `auth.token`. ' +
  'The schemas `ServerEvents`, `ClientEvents` and `Acknowledgements` map each event name to its payload.';

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Champa Office API', version: '0.1.0', description: DESCRIPTION },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: input => {
      const { schema = {}, route } = input;
      const response = { ...(schema.response as object), default: errorDetailSchema };
      const access = route.config?.isPublic ? { security: [] } : { 'x-roles': route.config?.roles };
      return jsonSchemaTransform({ ...input, schema: { ...schema, ...access, response } });
    },
    transformObject: jsonSchemaTransformObject,
  });
}
