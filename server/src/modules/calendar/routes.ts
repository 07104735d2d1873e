import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema } from '../../pagination.ts';
import { getMemberContext } from '../../plugins/authentication.ts';
import { orgParamsSchema } from '../../schemas.ts';
import { documentSummarySchema } from '../documents/schemas.ts';
import { listDeadlines } from './deadlines.ts';
import { getCalendar } from './getCalendar.ts';
import { calendarDaySchema, calendarQuerySchema, deadlineQuerySchema } from './schemas.ts';

export const calendarRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/orgs/:orgId/calendar',
    {
      schema: {
        summary: 'List the days that have a meeting, a deadline or a holiday',
        params: orgParamsSchema,
        querystring: calendarQuerySchema,
        response: { 200: z.array(calendarDaySchema) },
      },
    },
    request => getCalendar(getMemberContext(request), request.query),
  );

  app.get(
    '/orgs/:orgId/calendar/deadlines',
    {
      schema: {
        summary: 'List the open documents that are due on a date',
        params: orgParamsSchema,
        querystring: deadlineQuerySchema,
        response: { 200: createPageSchema(documentSummarySchema) },
      },
    },
    request => listDeadlines(getMemberContext(request), request.query),
  );
};
