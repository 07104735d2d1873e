import { Readable } from 'node:stream';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { AppError } from '../../errors.ts';
import { getMemberContext } from '../../plugins/authentication.ts';
import { nameSchema, orgParamsSchema } from '../../schemas.ts';
import { mimeTypes } from './mimeTypes.ts';
import { storedFileSchema } from './schemas.ts';
import { assertFileSize, uploadFile } from './uploadFile.ts';

export const fileRoutes: FastifyPluginAsyncZod = async app => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, payload, done) => done(null, payload));

  // Closing waits for open connections only, and an upload continues after its client disconnects.
  const runningUploads = new Set<Promise<unknown>>();
  app.addHook('onClose', async () => {
    await Promise.allSettled(runningUploads);
  });

  app.post(
    '/orgs/:orgId/files',
    {
      config: { ignoresIdempotencyKey: true },
      schema: {
        summary: 'Upload a file',
        description:
          'The request body is the content of the file. Its type is read from that content.',
        consumes: [mimeTypes.unknown],
        params: orgParamsSchema,
        querystring: z.object({ name: nameSchema }),
        body: z.unknown().meta({ format: 'binary' }),
        response: { 200: storedFileSchema },
      },
    },
    async request => {
      if (!(request.body instanceof Readable)) throw new AppError('FILE_EMPTY');
      assertFileSize(Number(request.headers['content-length'] ?? 0));
      const upload = uploadFile(getMemberContext(request), request.query.name, request.body);
      runningUploads.add(upload);
      return upload.finally(() => runningUploads.delete(upload));
    },
  );
};
