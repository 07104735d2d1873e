import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../pagination.ts';
import { getMemberContext, getUserContext } from '../../plugins/authentication.ts';
import { emptySchema, idSchema, messageSchema, orgParamsSchema } from '../../schemas.ts';
import { loadLawReaderContext } from './access.ts';
import { answerQuestion } from './answerQuestion.ts';
import { getArticle, getLaw, listArticles, listLaws } from './browse.ts';
import { importLaw, previewLaw, removeLaw, setSuperseded } from './manageLaws.ts';
import {
  answerSchema,
  articleSchema,
  articleSummarySchema,
  lawImportSchema,
  lawPreviewSchema,
  lawQuerySchema,
  lawSchema,
  lawScopeSchema,
} from './schemas.ts';

const lawParamsSchema = z.object({ lawId: idSchema });
const ownLawParamsSchema = orgParamsSchema.extend(lawParamsSchema.shape);

function loadReader(request: FastifyRequest & { query: { orgId?: string } }) {
  return loadLawReaderContext(getUserContext(request), request.query.orgId);
}

export const lawRoutes: FastifyPluginAsyncZod = async app => {
  app.post(
    '/laws/answers',
    {
      config: { ignoresIdempotencyKey: true },
      schema: {
        summary: 'Answer a question from the stored articles',
        querystring: lawScopeSchema,
        body: z.object({ question: messageSchema }),
        response: { 200: answerSchema },
      },
    },
    async request => answerQuestion(await loadReader(request), request.body.question),
  );

  app.get(
    '/laws',
    {
      schema: {
        summary: 'List laws',
        querystring: lawQuerySchema,
        response: { 200: createPageSchema(lawSchema) },
      },
    },
    async request => listLaws(await loadReader(request), request.query),
  );

  app.get(
    '/laws/:lawId',
    {
      schema: {
        summary: 'Get a law',
        params: lawParamsSchema,
        querystring: lawScopeSchema,
        response: { 200: lawSchema },
      },
    },
    async request => getLaw(await loadReader(request), request.params.lawId),
  );

  app.get(
    '/laws/:lawId/articles',
    {
      schema: {
        summary: 'List the articles of a law',
        params: lawParamsSchema,
        querystring: pageQuerySchema.extend(lawScopeSchema.shape),
        response: { 200: createPageSchema(articleSummarySchema) },
      },
    },
    async request => listArticles(await loadReader(request), request.params.lawId, request.query),
  );

  app.get(
    '/laws/:lawId/articles/:articleId',
    {
      schema: {
        summary: 'Get an article',
        params: lawParamsSchema.extend({ articleId: idSchema }),
        querystring: lawScopeSchema,
        response: { 200: articleSchema },
      },
    },
    async request =>
      getArticle(await loadReader(request), request.params.lawId, request.params.articleId),
  );

  app.post(
    '/orgs/:orgId/laws/preview',
    {
      config: { roles: ['admin'], ignoresIdempotencyKey: true },
      schema: {
        summary: 'Split an uploaded file into articles without saving them',
        params: orgParamsSchema,
        body: z.object({ fileId: idSchema }),
        response: { 200: lawPreviewSchema },
      },
    },
    request => previewLaw(getMemberContext(request), request.body.fileId),
  );

  app.post(
    '/orgs/:orgId/laws',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: "Save an uploaded file as one of the organisation's laws",
        params: orgParamsSchema,
        body: lawImportSchema,
        response: { 200: lawSchema },
      },
    },
    request => importLaw(getMemberContext(request), request.body),
  );

  app.put(
    '/orgs/:orgId/laws/:lawId/status',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Mark a law superseded or in force',
        params: ownLawParamsSchema,
        body: z.object({ isSuperseded: z.boolean() }),
        response: { 200: lawSchema },
      },
    },
    request =>
      setSuperseded(getMemberContext(request), request.params.lawId, request.body.isSuperseded),
  );

  app.delete(
    '/orgs/:orgId/laws/:lawId',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Remove a law and its articles',
        params: ownLawParamsSchema,
        response: { 200: emptySchema },
      },
    },
    async request => {
      await removeLaw(getMemberContext(request), request.params.lawId);
      return {};
    },
  );
};
