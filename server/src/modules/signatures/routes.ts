import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getMemberContext, getUserContext } from '../../plugins/authentication.ts';
import { idSchema, messageSchema, orgParamsSchema } from '../../schemas.ts';
import { documentParamsSchema, documentStateSchema } from '../documents/schemas.ts';
import { cancelSigning, remindSigners } from './manageSignRequest.ts';
import { requestSignatures } from './requestSignatures.ts';
import { findSavedSignature, saveSignature } from './savedSignature.ts';
import { newSignatureSchema, newSignRequestSchema, savedSignatureSchema } from './schemas.ts';
import { declineSignature, signDocument } from './signDocument.ts';
import { verificationRoutes } from './verification/routes.ts';

const DOCUMENT_PATH = '/orgs/:orgId/documents/:documentId';
const SIGN_REQUEST_PATH = '/orgs/:orgId/sign-requests/:signRequestId';

const response = { 200: documentStateSchema };
const ownerSchema = { params: documentParamsSchema, response };
const signerSchema = { params: orgParamsSchema.extend({ signRequestId: idSchema }), response };

export const signatureRoutes: FastifyPluginAsyncZod = async app => {
  app.post(
    `${DOCUMENT_PATH}/request-signatures`,
    {
      schema: { ...ownerSchema, summary: 'Ask members to sign a file', body: newSignRequestSchema },
    },
    request =>
      requestSignatures(getMemberContext(request), request.params.documentId, request.body),
  );

  app.post(
    `${DOCUMENT_PATH}/remind-signers`,
    { schema: { ...ownerSchema, summary: 'Remind the signers whose turn it is' } },
    request => remindSigners(getMemberContext(request), request.params.documentId),
  );

  app.post(
    `${DOCUMENT_PATH}/cancel-signing`,
    { schema: { ...ownerSchema, summary: 'Cancel the open sign request' } },
    request => cancelSigning(getMemberContext(request), request.params.documentId),
  );

  app.post(
    `${SIGN_REQUEST_PATH}/sign`,
    {
      schema: { ...signerSchema, summary: "Add the caller's signature", body: newSignatureSchema },
    },
    request => signDocument(getMemberContext(request), request.params.signRequestId, request.body),
  );

  app.post(
    `${SIGN_REQUEST_PATH}/decline`,
    {
      schema: {
        ...signerSchema,
        summary: 'Decline to sign',
        body: z.object({ comment: messageSchema }),
      },
    },
    request =>
      declineSignature(
        getMemberContext(request),
        request.params.signRequestId,
        request.body.comment,
      ),
  );

  app.get(
    '/me/signature',
    {
      schema: {
        summary: "Get the caller's saved signature",
        response: { 200: savedSignatureSchema },
      },
    },
    async request => ({ strokes: await findSavedSignature(getUserContext(request)) }),
  );

  app.put(
    '/me/signature',
    {
      schema: {
        summary: "Replace or, with null, delete the caller's saved signature",
        body: savedSignatureSchema,
        response: { 200: savedSignatureSchema },
      },
    },
    async request => {
      await saveSignature(getUserContext(request), request.body.strokes);
      return request.body;
    },
  );

  await app.register(verificationRoutes);
};
