import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../pagination.ts';
import { getMemberContext } from '../../plugins/authentication.ts';
import { emptySchema, idSchema, orgParamsSchema } from '../../schemas.ts';
import { documentParamsSchema, documentStateSchema } from '../documents/schemas.ts';
import { forwardDocument } from './forwardDocument.ts';
import { markForwardDone, passForwardOn, returnForward } from './handleForward.ts';
import { listForwardInbox } from './listForwards.ts';
import { getOwnRoute, listRoutingRules, saveRoutingRule } from './routingRules.ts';
import {
  forwardCommandSchema,
  forwardItemSchema,
  newForwardSchema,
  returnCommandSchema,
  routingRuleSchema,
  ruleFieldsSchema,
  staffedStepSchema,
} from './schemas.ts';

const RULE_PATH = '/orgs/:orgId/routing-rules/:fromUnitId';
const FORWARD_PATH = '/orgs/:orgId/forwards/:forwardId';

const adminConfig = { roles: ['admin'] } as const;
const ruleSchema = {
  params: orgParamsSchema.extend({ fromUnitId: idSchema }),
  response: { 200: emptySchema },
};
const commandSchema = {
  params: orgParamsSchema.extend({ forwardId: idSchema }),
  body: forwardCommandSchema,
  response: { 200: documentStateSchema },
};

export const forwardingRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/orgs/:orgId/routing-rules',
    {
      config: adminConfig,
      schema: {
        summary: 'List routing rules',
        params: orgParamsSchema,
        response: { 200: z.array(routingRuleSchema) },
      },
    },
    request => listRoutingRules(getMemberContext(request)),
  );

  app.put(
    RULE_PATH,
    {
      config: adminConfig,
      schema: { ...ruleSchema, summary: "Set a unit's routing rule", body: ruleFieldsSchema },
    },
    async request => {
      await saveRoutingRule(
        getMemberContext(request),
        request.params.fromUnitId,
        request.body.steps,
      );
      return {};
    },
  );

  app.delete(
    RULE_PATH,
    { config: adminConfig, schema: { ...ruleSchema, summary: "Delete a unit's routing rule" } },
    async request => {
      await saveRoutingRule(getMemberContext(request), request.params.fromUnitId, []);
      return {};
    },
  );

  app.get(
    '/orgs/:orgId/forward-route',
    {
      schema: {
        summary: "Preview the route that the caller's forward would follow",
        params: orgParamsSchema,
        response: { 200: z.array(staffedStepSchema) },
      },
    },
    request => getOwnRoute(getMemberContext(request)),
  );

  app.post(
    '/orgs/:orgId/documents/:documentId/forward',
    {
      schema: {
        summary: 'Forward a document to a unit or a person',
        params: documentParamsSchema,
        body: newForwardSchema,
        response: { 200: documentStateSchema },
      },
    },
    request => forwardDocument(getMemberContext(request), request.params.documentId, request.body),
  );

  app.get(
    '/orgs/:orgId/forwards',
    {
      schema: {
        summary: 'List the forwards that wait for the caller',
        params: orgParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(forwardItemSchema) },
      },
    },
    request => listForwardInbox(getMemberContext(request), request.query),
  );

  app.post(
    `${FORWARD_PATH}/pass-on`,
    { schema: { ...commandSchema, summary: 'Pass a forward to its next step' } },
    request => passForwardOn(getMemberContext(request), request.params.forwardId, request.body),
  );

  app.post(
    `${FORWARD_PATH}/return`,
    {
      schema: {
        ...commandSchema,
        summary: 'Return a forward to its sender',
        body: returnCommandSchema,
      },
    },
    request => returnForward(getMemberContext(request), request.params.forwardId, request.body),
  );

  app.post(
    `${FORWARD_PATH}/mark-done`,
    { schema: { ...commandSchema, summary: 'Mark a delivered forward as done' } },
    request => markForwardDone(getMemberContext(request), request.params.forwardId, request.body),
  );
};
