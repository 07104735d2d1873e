import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../pagination.ts';
import { getMemberContext } from '../../plugins/authentication.ts';
import { orgParamsSchema } from '../../schemas.ts';
import { getAttendanceHistory } from './ownAttendance.ts';
import { recordCheckIn, recordCheckOut } from './recordAttendance.ts';
import { listFlaggedRecords, reviewRecord } from './reviews.ts';
import { getRosterSummary, listRoster } from './roster.ts';
import {
  attendanceHistorySchema,
  attendanceRecordSchema,
  attendanceSettingsSchema,
  checkInSchema,
  checkOutSchema,
  flaggedRecordSchema,
  monthSchema,
  recordParamsSchema,
  reviewSchema,
  rosterEntrySchema,
  rosterQuerySchema,
  rosterSummarySchema,
  timeZoneSchema,
} from './schemas.ts';
import { getAttendanceSettings, listTimeZones, saveAttendanceSettings } from './settings.ts';

const ATTENDANCE_PATH = '/orgs/:orgId/attendance';

export const attendanceRoutes: FastifyPluginAsyncZod = async app => {
  app.post(
    `${ATTENDANCE_PATH}/check-in`,
    {
      schema: {
        summary: 'Check in',
        params: orgParamsSchema,
        body: checkInSchema,
        response: { 200: attendanceRecordSchema },
      },
    },
    request => recordCheckIn(getMemberContext(request), request.body),
  );

  app.post(
    `${ATTENDANCE_PATH}/check-out`,
    {
      schema: {
        summary: 'Check out',
        params: orgParamsSchema,
        body: checkOutSchema,
        response: { 200: attendanceRecordSchema },
      },
    },
    request => recordCheckOut(getMemberContext(request), request.body),
  );

  app.get(
    `${ATTENDANCE_PATH}/history`,
    {
      schema: {
        summary: "Get the caller's attendance in a month",
        params: orgParamsSchema,
        querystring: z.object({ month: monthSchema }),
        response: { 200: attendanceHistorySchema },
      },
    },
    request => getAttendanceHistory(getMemberContext(request), request.query.month),
  );

  app.get(
    `${ATTENDANCE_PATH}/summary`,
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Count the members who are on time, late or absent today',
        params: orgParamsSchema,
        response: { 200: rosterSummarySchema },
      },
    },
    request => getRosterSummary(getMemberContext(request)),
  );

  app.get(
    `${ATTENDANCE_PATH}/roster`,
    {
      config: { roles: ['admin'] },
      schema: {
        summary: "List the members with today's attendance",
        params: orgParamsSchema,
        querystring: rosterQuerySchema,
        response: { 200: createPageSchema(rosterEntrySchema) },
      },
    },
    request => listRoster(getMemberContext(request), request.query),
  );

  app.get(
    `${ATTENDANCE_PATH}/flagged`,
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'List the records that wait for review',
        params: orgParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(flaggedRecordSchema) },
      },
    },
    request => listFlaggedRecords(getMemberContext(request), request.query),
  );

  app.post(
    `${ATTENDANCE_PATH}/records/:recordId/review`,
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Accept or reject a flagged record',
        params: recordParamsSchema,
        body: reviewSchema,
        response: { 200: attendanceRecordSchema },
      },
    },
    request => reviewRecord(getMemberContext(request), request.params.recordId, request.body),
  );

  app.get(
    `${ATTENDANCE_PATH}/settings`,
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Get the work hours, working days, time zone and geofence',
        params: orgParamsSchema,
        response: { 200: attendanceSettingsSchema },
      },
    },
    request => getAttendanceSettings(getMemberContext(request)),
  );

  app.put(
    `${ATTENDANCE_PATH}/settings`,
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Set the work hours, working days, time zone and geofence',
        params: orgParamsSchema,
        body: attendanceSettingsSchema,
        response: { 200: attendanceSettingsSchema },
      },
    },
    request => saveAttendanceSettings(getMemberContext(request), request.body),
  );

  app.get(
    '/orgs/:orgId/time-zones',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'List the time zones that an organisation can use',
        params: orgParamsSchema,
        response: { 200: z.array(timeZoneSchema) },
      },
    },
    request => listTimeZones(getMemberContext(request)),
  );
};
