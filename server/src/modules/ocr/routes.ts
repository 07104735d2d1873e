import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getMemberContext } from '../../plugins/authentication.ts';
import { documentParamsSchema, documentStateSchema } from '../documents/schemas.ts';
import { saveDocumentText } from './saveDocumentText.ts';
import { documentTextSchema } from './schemas.ts';

export const ocrRoutes: FastifyPluginAsyncZod = async app => {
  app.put(
    '/orgs/:orgId/documents/:documentId/text',
    {
      schema: {
        summary: "Save the text that the phone recognised in a document's files",
        params: documentParamsSchema,
        body: documentTextSchema,
        response: { 200: documentStateSchema },
      },
    },
    request => saveDocumentText(getMemberContext(request), request.params.documentId, request.body),
  );
};
