import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../pagination.ts';
import { getMemberContext, getUserContext } from '../../plugins/authentication.ts';
import { emptySchema, idSchema, orgParamsSchema, searchSchema } from '../../schemas.ts';
import { cancelJoinRequest, requestToJoin, searchOrganisations } from './join.ts';
import { decideJoinRequest, listJoinRequests } from './joinRequests.ts';
import { listMembers } from './listMembers.ts';
import {
  assignmentSchema,
  joinRequestSchema,
  joinTargetSchema,
  memberQuerySchema,
  memberSchema,
  organisationSummarySchema,
  unitSchema,
} from './schemas.ts';
import { listUnits } from './units.ts';

const joinRequestParamsSchema = orgParamsSchema.extend({ membershipId: idSchema });

export const organisationRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/orgs',
    {
      schema: {
        summary: 'Search organisations by name',
        querystring: z.object({ search: searchSchema }),
        response: { 200: z.array(organisationSummarySchema) },
      },
    },
    request => searchOrganisations(getUserContext(request), request.query.search),
  );

  app.post(
    '/me/join-requests',
    {
      schema: {
        summary: 'Ask to join an organisation',
        body: joinTargetSchema,
        response: { 200: organisationSummarySchema },
      },
    },
    request => requestToJoin(getUserContext(request), request.body),
  );

  app.delete(
    '/me/join-requests/:membershipId',
    {
      schema: {
        summary: 'Cancel a pending join request',
        params: z.object({ membershipId: idSchema }),
        response: { 200: emptySchema },
      },
    },
    async request => {
      await cancelJoinRequest(getUserContext(request), request.params.membershipId);
      return {};
    },
  );

  app.get(
    '/orgs/:orgId/join-requests',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'List pending join requests',
        params: orgParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(joinRequestSchema) },
      },
    },
    request => listJoinRequests(getMemberContext(request), request.query),
  );

  app.post(
    '/orgs/:orgId/join-requests/:membershipId/approve',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Admit an applicant',
        params: joinRequestParamsSchema,
        body: assignmentSchema,
        response: { 200: emptySchema },
      },
    },
    async request => {
      await decideJoinRequest(getMemberContext(request), request.params.membershipId, request.body);
      return {};
    },
  );

  app.post(
    '/orgs/:orgId/join-requests/:membershipId/decline',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Decline a join request',
        params: joinRequestParamsSchema,
        response: { 200: emptySchema },
      },
    },
    async request => {
      await decideJoinRequest(getMemberContext(request), request.params.membershipId, null);
      return {};
    },
  );

  app.get(
    '/orgs/:orgId/units',
    {
      schema: {
        summary: 'List all units',
        params: orgParamsSchema,
        response: { 200: z.array(unitSchema) },
      },
    },
    request => listUnits(getMemberContext(request)),
  );

  app.get(
    '/orgs/:orgId/members',
    {
      schema: {
        summary: 'List active members',
        params: orgParamsSchema,
        querystring: memberQuerySchema,
        response: { 200: createPageSchema(memberSchema) },
      },
    },
    request => listMembers(getMemberContext(request), request.query),
  );
};
