import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getMemberContext } from '../../plugins/authentication.ts';
import { emptySchema, idSchema, orgParamsSchema } from '../../schemas.ts';
import { assignmentSchema } from '../organisations/schemas.ts';
import { getMemberDetail, removeMember, updateMember } from './changeMembers.ts';
import { createUnit, deleteUnit, updateUnit } from './changeUnits.ts';
import { getOverview, rotateJoinCode } from './overview.ts';
import { memberDetailSchema, overviewSchema, removalSchema, unitFieldsSchema } from './schemas.ts';

const config = { roles: ['admin'] } as const;
const unitParamsSchema = orgParamsSchema.extend({ unitId: idSchema });
const memberParamsSchema = orgParamsSchema.extend({ userId: idSchema });
const unitResponse = { 200: z.object({ id: z.uuid() }) };
const emptyResponse = { 200: emptySchema };

export const administrationRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/orgs/:orgId/administration',
    {
      config,
      schema: {
        summary: 'Get the join code and the counts behind the set-up checklist',
        params: orgParamsSchema,
        response: { 200: overviewSchema },
      },
    },
    request => getOverview(getMemberContext(request)),
  );

  app.post(
    '/orgs/:orgId/join-code/rotate',
    {
      config,
      schema: {
        summary: 'Replace the join code',
        params: orgParamsSchema,
        response: { 200: z.object({ joinCode: z.string() }) },
      },
    },
    request => rotateJoinCode(getMemberContext(request)),
  );

  app.post(
    '/orgs/:orgId/units',
    {
      config,
      schema: {
        summary: 'Create a unit',
        params: orgParamsSchema,
        body: unitFieldsSchema,
        response: unitResponse,
      },
    },
    request => createUnit(getMemberContext(request), request.body),
  );

  app.put(
    '/orgs/:orgId/units/:unitId',
    {
      config,
      schema: {
        summary: 'Rename or move a unit, or change its head',
        params: unitParamsSchema,
        body: unitFieldsSchema,
        response: unitResponse,
      },
    },
    request => updateUnit(getMemberContext(request), request.params.unitId, request.body),
  );

  app.delete(
    '/orgs/:orgId/units/:unitId',
    {
      config,
      schema: {
        summary: 'Delete an unused unit',
        params: unitParamsSchema,
        response: emptyResponse,
      },
    },
    async request => {
      await deleteUnit(getMemberContext(request), request.params.unitId);
      return {};
    },
  );

  app.get(
    '/orgs/:orgId/members/:userId',
    {
      config,
      schema: {
        summary: 'Get a member and their responsibilities',
        params: memberParamsSchema,
        response: { 200: memberDetailSchema },
      },
    },
    request => getMemberDetail(getMemberContext(request), request.params.userId),
  );

  app.put(
    '/orgs/:orgId/members/:userId',
    {
      config,
      schema: {
        summary: "Change a member's unit, role or position",
        params: memberParamsSchema,
        body: assignmentSchema,
        response: emptyResponse,
      },
    },
    async request => {
      await updateMember(getMemberContext(request), request.params.userId, request.body);
      return {};
    },
  );

  app.post(
    '/orgs/:orgId/members/:userId/remove',
    {
      config,
      schema: {
        summary: 'Remove a member and hand over their open documents',
        params: memberParamsSchema,
        body: removalSchema,
        response: emptyResponse,
      },
    },
    async request => {
      await removeMember(
        getMemberContext(request),
        request.params.userId,
        request.body.successorId,
      );
      return {};
    },
  );
};
