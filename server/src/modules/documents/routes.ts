import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../pagination.ts';
import { getMemberContext } from '../../plugins/authentication.ts';
import { idSchema, messageSchema, orgParamsSchema } from '../../schemas.ts';
import { mimeTypes } from '../files/mimeTypes.ts';
import { createBinaryResponse, pageImageQuerySchema, pageNumberSchema } from '../files/schemas.ts';
import { sendFile, sendPageImage } from '../files/sendFile.ts';
import { getAttachedFile } from './attachments.ts';
import { createDocument } from './createDocument.ts';
import { discardDraft, registerDocument, returnToOwner, sendToSecretariat } from './drafts.ts';
import { editDocument } from './editDocument.ts';
import { getDocumentDetail } from './getDocumentDetail.ts';
import { archiveDocument, markDocumentSent, reviseDocument } from './lifecycle.ts';
import { listDocuments } from './listDocuments.ts';
import {
  documentDetailSchema,
  documentEditSchema,
  documentParamsSchema,
  documentQuerySchema,
  documentStateSchema,
  listedDocumentSchema,
  newDocumentSchema,
  timelineEventSchema,
} from './schemas.ts';
import { addComment, listTimeline } from './timeline.ts';

const DOCUMENTS_PATH = '/orgs/:orgId/documents';
const DOCUMENT_PATH = `${DOCUMENTS_PATH}/:documentId`;

const fileParamsSchema = documentParamsSchema.extend({ fileId: idSchema });
const commandSchema = { params: documentParamsSchema, response: { 200: documentStateSchema } };
const commentCommandSchema = { ...commandSchema, body: z.object({ comment: messageSchema }) };

/** Who may take each action on a document is decided by `actions.ts`. */
export const documentRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    DOCUMENTS_PATH,
    {
      schema: {
        summary: 'List documents',
        params: orgParamsSchema,
        querystring: documentQuerySchema,
        response: { 200: createPageSchema(listedDocumentSchema) },
      },
    },
    request => listDocuments(getMemberContext(request), request.query),
  );

  app.post(
    DOCUMENTS_PATH,
    {
      schema: {
        summary: 'Create a document',
        params: orgParamsSchema,
        body: newDocumentSchema,
        response: { 200: documentStateSchema },
      },
    },
    request => createDocument(getMemberContext(request), request.body),
  );

  app.get(
    DOCUMENT_PATH,
    {
      schema: {
        summary: 'Get a document and the actions open to the caller',
        params: documentParamsSchema,
        response: { 200: documentDetailSchema },
      },
    },
    request => getDocumentDetail(getMemberContext(request), request.params.documentId),
  );

  app.put(
    DOCUMENT_PATH,
    { schema: { ...commandSchema, summary: 'Edit a document', body: documentEditSchema } },
    request => editDocument(getMemberContext(request), request.params.documentId, request.body),
  );

  app.post(
    `${DOCUMENT_PATH}/discard`,
    { schema: { ...commandSchema, summary: 'Discard a draft' } },
    request => discardDraft(getMemberContext(request), request.params.documentId),
  );

  app.post(
    `${DOCUMENT_PATH}/send-to-secretariat`,
    { schema: { ...commandSchema, summary: 'Send a draft for registration' } },
    request => sendToSecretariat(getMemberContext(request), request.params.documentId),
  );

  app.post(
    `${DOCUMENT_PATH}/return-to-owner`,
    { schema: { ...commentCommandSchema, summary: 'Return a draft unregistered' } },
    request =>
      returnToOwner(getMemberContext(request), request.params.documentId, request.body.comment),
  );

  app.post(
    `${DOCUMENT_PATH}/register`,
    { schema: { ...commandSchema, summary: 'Register a draft' } },
    request => registerDocument(getMemberContext(request), request.params.documentId),
  );

  app.post(
    `${DOCUMENT_PATH}/revise`,
    { schema: { ...commandSchema, summary: 'Reopen a rejected document' } },
    request => reviseDocument(getMemberContext(request), request.params.documentId),
  );

  app.post(
    `${DOCUMENT_PATH}/mark-sent`,
    { schema: { ...commandSchema, summary: 'Mark an outgoing document as sent' } },
    request => markDocumentSent(getMemberContext(request), request.params.documentId),
  );

  app.post(
    `${DOCUMENT_PATH}/archive`,
    { schema: { ...commandSchema, summary: 'Archive a document' } },
    request => archiveDocument(getMemberContext(request), request.params.documentId),
  );

  app.post(
    `${DOCUMENT_PATH}/comments`,
    { schema: { ...commentCommandSchema, summary: 'Add a comment' } },
    request =>
      addComment(getMemberContext(request), request.params.documentId, request.body.comment),
  );

  app.get(
    `${DOCUMENT_PATH}/timeline`,
    {
      schema: {
        summary: 'List audit events and comments',
        params: documentParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(timelineEventSchema) },
      },
    },
    request => listTimeline(getMemberContext(request), request.params.documentId, request.query),
  );

  app.get(
    `${DOCUMENT_PATH}/files/:fileId`,
    {
      compress: false,
      schema: {
        summary: 'Download an attachment',
        params: fileParamsSchema,
        response: createBinaryResponse(mimeTypes.unknown),
      },
    },
    async (request, reply) => {
      const context = getMemberContext(request);
      const { documentId, fileId } = request.params;
      return sendFile(context, reply, await getAttachedFile(context, documentId, fileId));
    },
  );

  app.get(
    `${DOCUMENT_PATH}/files/:fileId/pages/:pageNumber`,
    {
      schema: {
        summary: 'Get a page of an attachment as an image',
        params: fileParamsSchema.extend({ pageNumber: pageNumberSchema }),
        querystring: pageImageQuerySchema,
        response: createBinaryResponse(mimeTypes.webp),
      },
    },
    async (request, reply) => {
      const context = getMemberContext(request);
      const { documentId, fileId, pageNumber } = request.params;
      const file = await getAttachedFile(context, documentId, fileId);
      return sendPageImage(context, reply, file, { pageNumber, size: request.query.size });
    },
  );
};
