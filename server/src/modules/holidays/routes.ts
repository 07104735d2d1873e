import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getMemberContext } from '../../plugins/authentication.ts';
import { idSchema, orgParamsSchema } from '../../schemas.ts';
import { createHoliday, deleteHoliday, listHolidays, updateHoliday } from './manageHolidays.ts';
import { holidayFieldsSchema, holidaySchema } from './schemas.ts';

const holidayParamsSchema = orgParamsSchema.extend({ holidayId: idSchema });
const response = { 200: holidaySchema };

export const holidayRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/orgs/:orgId/holidays',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'List the holidays',
        params: orgParamsSchema,
        response: { 200: z.array(holidaySchema) },
      },
    },
    request => listHolidays(getMemberContext(request)),
  );

  app.post(
    '/orgs/:orgId/holidays',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Add a holiday',
        params: orgParamsSchema,
        body: holidayFieldsSchema,
        response,
      },
    },
    request => createHoliday(getMemberContext(request), request.body),
  );

  app.put(
    '/orgs/:orgId/holidays/:holidayId',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Change a holiday',
        params: holidayParamsSchema,
        body: holidayFieldsSchema,
        response,
      },
    },
    request => updateHoliday(getMemberContext(request), request.params.holidayId, request.body),
  );

  app.delete(
    '/orgs/:orgId/holidays/:holidayId',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Delete a holiday', params: holidayParamsSchema, response },
    },
    request => deleteHoliday(getMemberContext(request), request.params.holidayId),
  );
};
