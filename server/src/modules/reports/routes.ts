import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getMemberContext } from '../../plugins/authentication.ts';
import { orgParamsSchema } from '../../schemas.ts';
import { sendWorkbook } from '../../spreadsheet.ts';
import { mimeTypes } from '../files/mimeTypes.ts';
import { createBinaryResponse } from '../files/schemas.ts';
import { unitSchema } from '../organisations/schemas.ts';
import { exportAttendance } from './exportAttendance.ts';
import { exportKpis } from './exportKpis.ts';
import { getReport } from './getReport.ts';
import { getStuckWork } from './getStuckWork.ts';
import {
  exportQuerySchema,
  reportQuerySchema,
  reportSchema,
  scopeQuerySchema,
  stuckWorkSchema,
} from './schemas.ts';
import { getReportScope } from './scope.ts';

const REPORTS_PATH = '/orgs/:orgId/reports';
const exportSchema = {
  params: orgParamsSchema,
  querystring: exportQuerySchema,
  response: createBinaryResponse(mimeTypes.xlsx),
};

export const reportRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    `${REPORTS_PATH}/units`,
    {
      schema: {
        summary: 'List the units whose reports the caller may see',
        params: orgParamsSchema,
        response: { 200: z.array(unitSchema) },
      },
    },
    async request => (await getReportScope(getMemberContext(request))).units,
  );

  app.get(
    `${REPORTS_PATH}/kpis`,
    {
      schema: {
        summary: "Get a month's KPIs with their trend and their split by unit",
        params: orgParamsSchema,
        querystring: reportQuerySchema,
        response: { 200: reportSchema },
      },
    },
    async request => {
      const context = getMemberContext(request);
      const { month, unitId } = request.query;
      return getReport(context, await getReportScope(context, unitId), month);
    },
  );

  app.get(
    `${REPORTS_PATH}/stuck-work`,
    {
      schema: {
        summary: 'List overdue documents and the longest-waiting approval steps',
        params: orgParamsSchema,
        querystring: scopeQuerySchema,
        response: { 200: stuckWorkSchema },
      },
    },
    async request => {
      const context = getMemberContext(request);
      return getStuckWork(context, await getReportScope(context, request.query.unitId));
    },
  );

  app.get(
    `${REPORTS_PATH}/kpis.xlsx`,
    { schema: { summary: "Export a month's KPIs", ...exportSchema } },
    async (request, reply) =>
      sendWorkbook(
        reply,
        `kpis-${request.query.month}.xlsx`,
        await exportKpis(getMemberContext(request), request.query),
      ),
  );

  app.get(
    `${REPORTS_PATH}/attendance.xlsx`,
    { schema: { summary: "Export a month's attendance", ...exportSchema } },
    async (request, reply) =>
      sendWorkbook(
        reply,
        `attendance-${request.query.month}.xlsx`,
        await exportAttendance(getMemberContext(request), request.query),
      ),
  );
};
