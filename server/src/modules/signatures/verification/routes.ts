import contentDisposition from 'content-disposition';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireFound } from '../../../errors.ts';
import { searchSchema } from '../../../schemas.ts';
import { createBinaryResponse } from '../../files/schemas.ts';
import { findVerification } from './findVerification.ts';
import { CONTENT_SECURITY_POLICY, renderVerificationPage } from './renderPage.ts';

const HTML_TYPE = 'text/html';
const CERTIFICATE_TYPE = 'application/x-pem-file';

const params = z.object({ code: searchSchema.unwrap() });
const htmlResponse = createBinaryResponse(HTML_TYPE)[200];

/** The code in the address is the only credential: whoever holds the signed page has it. */
export const verificationRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/verify/:code',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Show the public page behind the QR code of a signature',
        params,
        response: { 200: htmlResponse, 404: htmlResponse },
      },
    },
    async ({ context, params: { code } }, reply) => {
      const verification = await findVerification(context, code);
      return reply
        .code(verification ? 200 : 404)
        .type(`${HTML_TYPE}; charset=utf-8`)
        .header('content-security-policy', CONTENT_SECURITY_POLICY)
        .send(renderVerificationPage(code, verification));
    },
  );

  app.get(
    '/verify/:code/root.crt',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Download the root certificates behind the signatures of a file',
        params,
        response: createBinaryResponse(CERTIFICATE_TYPE),
      },
    },
    async ({ context, params: { code } }, reply) => {
      const { rootCertificatePems } = requireFound(await findVerification(context, code));
      return reply
        .type(CERTIFICATE_TYPE)
        .header('content-disposition', contentDisposition('root.crt'))
        .send(`${rootCertificatePems.join('\n')}\n`);
    },
  );
};
