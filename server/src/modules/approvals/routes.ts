import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema } from '../../pagination.ts';
import { getMemberContext } from '../../plugins/authentication.ts';
import { idSchema, messageSchema, optionalMessageSchema, orgParamsSchema } from '../../schemas.ts';
import { documentParamsSchema, documentStateSchema } from '../documents/schemas.ts';
import { decideApproval } from './decideApproval.ts';
import { previewApprovalSteps } from './listApprovalSteps.ts';
import { listInbox } from './listInbox.ts';
import { approvalItemSchema, inboxQuerySchema } from './schemas.ts';
import { approvalStepSchema } from './stepSchema.ts';
import { submitForApproval, withdrawSubmission } from './submission.ts';

const approvalParamsSchema = orgParamsSchema.extend({ approvalId: idSchema });
const optionalCommentSchema = z.object({ comment: optionalMessageSchema });
const response = { 200: documentStateSchema };

export const approvalRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/orgs/:orgId/approval-chain',
    {
      schema: {
        summary: "Preview the chain that the caller's submission would follow",
        params: orgParamsSchema,
        response: { 200: z.array(approvalStepSchema) },
      },
    },
    request => previewApprovalSteps(getMemberContext(request)),
  );

  app.post(
    '/orgs/:orgId/documents/:documentId/submit',
    {
      schema: {
        summary: 'Submit a document for approval',
        params: documentParamsSchema,
        body: optionalCommentSchema,
        response,
      },
    },
    request =>
      submitForApproval(getMemberContext(request), request.params.documentId, request.body.comment),
  );

  app.post(
    '/orgs/:orgId/documents/:documentId/withdraw',
    { schema: { summary: 'Withdraw a submission', params: documentParamsSchema, response } },
    request => withdrawSubmission(getMemberContext(request), request.params.documentId),
  );

  app.get(
    '/orgs/:orgId/approvals',
    {
      schema: {
        summary: "List the caller's waiting or decided steps",
        params: orgParamsSchema,
        querystring: inboxQuerySchema,
        response: { 200: createPageSchema(approvalItemSchema) },
      },
    },
    request => listInbox(getMemberContext(request), request.query),
  );

  app.post(
    '/orgs/:orgId/approvals/:approvalId/approve',
    {
      schema: {
        summary: 'Approve a step',
        params: approvalParamsSchema,
        body: optionalCommentSchema,
        response,
      },
    },
    request =>
      decideApproval(getMemberContext(request), request.params.approvalId, {
        decision: 'approved',
        ...request.body,
      }),
  );

  app.post(
    '/orgs/:orgId/approvals/:approvalId/reject',
    {
      schema: {
        summary: 'Reject a step',
        params: approvalParamsSchema,
        body: z.object({ comment: messageSchema }),
        response,
      },
    },
    request =>
      decideApproval(getMemberContext(request), request.params.approvalId, {
        decision: 'rejected',
        ...request.body,
      }),
  );
};
