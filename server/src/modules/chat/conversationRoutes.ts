import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema } from '../../pagination.ts';
import { getMemberContext } from '../../plugins/authentication.ts';
import { emptySchema, idSchema, nameSchema, orgParamsSchema } from '../../schemas.ts';
import { getConversation, listConversations, openDirectConversation } from './conversations.ts';
import {
  addGroupMembers,
  createGroup,
  listConversationMembers,
  removeGroupMember,
  renameGroup,
} from './groups.ts';
import {
  conversationMemberSchema,
  conversationParamsSchema,
  conversationQuerySchema,
  conversationSchema,
  memberIdsSchema,
  newGroupSchema,
} from './schemas.ts';
import { markAsRead } from './unread.ts';

const LIST_PATH = '/orgs/:orgId/conversations';
const CONVERSATION_PATH = `${LIST_PATH}/:conversationId`;

export const conversationRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    LIST_PATH,
    {
      schema: {
        summary: "List the caller's conversations",
        params: orgParamsSchema,
        querystring: conversationQuerySchema,
        response: { 200: createPageSchema(conversationSchema) },
      },
    },
    request => listConversations(getMemberContext(request), request.query),
  );

  app.post(
    `${LIST_PATH}/direct`,
    {
      schema: {
        summary: 'Open the one-to-one conversation with a member',
        params: orgParamsSchema,
        body: z.object({ userId: idSchema }),
        response: { 200: conversationSchema },
      },
    },
    request => openDirectConversation(getMemberContext(request), request.body.userId),
  );

  app.post(
    `${LIST_PATH}/groups`,
    {
      schema: {
        summary: 'Create a group',
        params: orgParamsSchema,
        body: newGroupSchema,
        response: { 200: conversationSchema },
      },
    },
    request => createGroup(getMemberContext(request), request.body),
  );

  app.get(
    CONVERSATION_PATH,
    {
      schema: {
        summary: 'Get a conversation',
        params: conversationParamsSchema,
        response: { 200: conversationSchema },
      },
    },
    request => getConversation(getMemberContext(request), request.params.conversationId),
  );

  app.put(
    `${CONVERSATION_PATH}/name`,
    {
      schema: {
        summary: 'Rename a group',
        params: conversationParamsSchema,
        body: z.object({ name: nameSchema }),
        response: { 200: emptySchema },
      },
    },
    async request => {
      await renameGroup(
        getMemberContext(request),
        request.params.conversationId,
        request.body.name,
      );
      return {};
    },
  );

  app.put(
    `${CONVERSATION_PATH}/read-position`,
    {
      schema: {
        summary: 'Mark messages as read, up to a sequence',
        params: conversationParamsSchema,
        body: z.object({ sequence: z.int32().min(0) }),
        response: { 200: emptySchema },
      },
    },
    async request => {
      await markAsRead(
        getMemberContext(request),
        request.params.conversationId,
        request.body.sequence,
      );
      return {};
    },
  );

  app.get(
    `${CONVERSATION_PATH}/members`,
    {
      schema: {
        summary: 'List the members of a conversation',
        params: conversationParamsSchema,
        response: { 200: z.array(conversationMemberSchema) },
      },
    },
    request => listConversationMembers(getMemberContext(request), request.params.conversationId),
  );

  app.post(
    `${CONVERSATION_PATH}/members`,
    {
      schema: {
        summary: 'Add members to a group',
        params: conversationParamsSchema,
        body: z.object({ memberIds: memberIdsSchema }),
        response: { 200: emptySchema },
      },
    },
    async request => {
      await addGroupMembers(
        getMemberContext(request),
        request.params.conversationId,
        request.body.memberIds,
      );
      return {};
    },
  );

  app.delete(
    `${CONVERSATION_PATH}/members/:userId`,
    {
      schema: {
        summary: 'Leave a group or, as its owner, remove a member',
        params: conversationParamsSchema.extend({ userId: idSchema }),
        response: { 200: emptySchema },
      },
    },
    async request => {
      const { conversationId, userId } = request.params;
      await removeGroupMember(getMemberContext(request), conversationId, userId);
      return {};
    },
  );
};
