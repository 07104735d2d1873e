import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getMemberContext } from '../../plugins/authentication.ts';
import { orgParamsSchema } from '../../schemas.ts';
import { sendWorkbook } from '../../spreadsheet.ts';
import { directionSchema } from '../documents/schemas.ts';
import { mimeTypes } from '../files/mimeTypes.ts';
import { createBinaryResponse } from '../files/schemas.ts';
import { listNumberings, updateNumbering } from './numbering.ts';
import { countRegisterEntries, exportRegisterBook } from './registerBook.ts';
import { numberingFieldsSchema, numberingSchema, registerBookQuerySchema } from './schemas.ts';

const adminConfig = { roles: ['admin'] } as const;
const registrarConfig = { roles: ['secretariat', 'admin'] } as const;
const bookSchema = { params: orgParamsSchema, querystring: registerBookQuerySchema };

export const registerRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/orgs/:orgId/registers',
    {
      config: adminConfig,
      schema: {
        summary: "List the numbering of this year's registers",
        params: orgParamsSchema,
        response: { 200: z.array(numberingSchema) },
      },
    },
    request => listNumberings(getMemberContext(request)),
  );

  app.put(
    '/orgs/:orgId/registers/:direction',
    {
      config: adminConfig,
      schema: {
        summary: "Set a register's suffix and next number",
        params: orgParamsSchema.extend({ direction: directionSchema }),
        body: numberingFieldsSchema,
        response: { 200: numberingSchema },
      },
    },
    request => updateNumbering(getMemberContext(request), request.params.direction, request.body),
  );

  app.get(
    '/orgs/:orgId/register-book/count',
    {
      config: registrarConfig,
      schema: {
        ...bookSchema,
        summary: 'Count the entries of a register book',
        response: { 200: z.object({ entryCount: z.number().int() }) },
      },
    },
    async request => ({
      entryCount: await countRegisterEntries(getMemberContext(request), request.query),
    }),
  );

  app.get(
    '/orgs/:orgId/register-book',
    {
      config: registrarConfig,
      compress: false,
      schema: {
        ...bookSchema,
        summary: 'Export a register book',
        response: createBinaryResponse(mimeTypes.xlsx),
      },
    },
    async (request, reply) => {
      const { direction, startDate, endDate } = request.query;
      const workbook = await exportRegisterBook(getMemberContext(request), request.query);
      return sendWorkbook(reply, `register-${direction}-${startDate}-${endDate}.xlsx`, workbook);
    },
  );
};
