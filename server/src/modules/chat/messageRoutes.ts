import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getMemberContext } from '../../plugins/authentication.ts';
import { languageSchema } from '../../schemas.ts';
import { mimeTypes } from '../files/mimeTypes.ts';
import { createBinaryResponse, pageImageQuerySchema, pageNumberSchema } from '../files/schemas.ts';
import { sendFile, sendPageImage } from '../files/sendFile.ts';
import { getMessageFile, getSharedDocument, listMessages } from './messages.ts';
import {
  conversationParamsSchema,
  messagePageSchema,
  messageParamsSchema,
  messageQuerySchema,
  sharedDocumentSchema,
} from './schemas.ts';
import { translateMessage } from './translateMessage.ts';

const LIST_PATH = '/orgs/:orgId/conversations/:conversationId/messages';
const MESSAGE_PATH = `${LIST_PATH}/:messageId`;

export const messageRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    LIST_PATH,
    {
      schema: {
        summary: 'List messages',
        description: 'Messages are sent with the socket event `message:send`.',
        params: conversationParamsSchema,
        querystring: messageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    request =>
      listMessages(getMemberContext(request), request.params.conversationId, request.query),
  );

  app.get(
    `${MESSAGE_PATH}/file`,
    {
      compress: false,
      schema: {
        summary: "Download a message's file",
        params: messageParamsSchema,
        response: createBinaryResponse(mimeTypes.unknown),
      },
    },
    async (request, reply) => {
      const context = getMemberContext(request);
      return sendFile(context, reply, await getMessageFile(context, request.params));
    },
  );

  app.get(
    `${MESSAGE_PATH}/file/pages/:pageNumber`,
    {
      schema: {
        summary: "Get a page of a message's file as an image",
        params: messageParamsSchema.extend({ pageNumber: pageNumberSchema }),
        querystring: pageImageQuerySchema,
        response: createBinaryResponse(mimeTypes.webp),
      },
    },
    async (request, reply) => {
      const { params, query } = request;
      const context = getMemberContext(request);
      return sendPageImage(context, reply, await getMessageFile(context, params), {
        pageNumber: params.pageNumber,
        size: query.size,
      });
    },
  );

  app.get(
    `${MESSAGE_PATH}/document`,
    {
      schema: {
        summary: 'Get the document that a message shares',
        params: messageParamsSchema,
        response: { 200: sharedDocumentSchema },
      },
    },
    request => getSharedDocument(getMemberContext(request), request.params),
  );

  app.post(
    `${MESSAGE_PATH}/translation`,
    {
      config: { ignoresIdempotencyKey: true },
      schema: {
        summary: 'Translate a message',
        params: messageParamsSchema,
        body: z.object({ language: languageSchema }),
        response: { 200: z.object({ text: z.string() }) },
      },
    },
    request => translateMessage(getMemberContext(request), request.params, request.body.language),
  );
};
