import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getMemberContext } from '../../plugins/authentication.ts';
import { documentParamsSchema } from '../documents/schemas.ts';
import { getSummary, requestSummary } from './requestSummary.ts';
import { machineSummarySchema } from './schemas.ts';

const SUMMARY_PATH = '/orgs/:orgId/documents/:documentId/summary';

const summaryRouteSchema = {
  params: documentParamsSchema,
  response: { 200: machineSummarySchema },
};

export const summaryRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    SUMMARY_PATH,
    {
      schema: { ...summaryRouteSchema, summary: 'Get the machine-generated summary of a document' },
    },
    request => getSummary(getMemberContext(request), request.params.documentId),
  );

  app.post(
    SUMMARY_PATH,
    { schema: { ...summaryRouteSchema, summary: 'Start summarising a document' } },
    request => requestSummary(getMemberContext(request), request.params.documentId),
  );
};
