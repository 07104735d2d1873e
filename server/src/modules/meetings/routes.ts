import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getMemberContext } from '../../plugins/authentication.ts';
import { idSchema, orgParamsSchema } from '../../schemas.ts';
import { mimeTypes } from '../files/mimeTypes.ts';
import { createBinaryResponse, pageImageQuerySchema, pageNumberSchema } from '../files/schemas.ts';
import { sendFile, sendPageImage } from '../files/sendFile.ts';
import { getAgendaFile } from './agendaFiles.ts';
import { cancelMeeting, respondToMeeting } from './lifecycle.ts';
import { getMeetingDetail } from './readMeetings.ts';
import { createMeeting, editMeeting } from './saveMeeting.ts';
import {
  meetingDetailSchema,
  meetingEditSchema,
  meetingFieldsSchema,
  meetingParamsSchema,
  responseBodySchema,
} from './schemas.ts';

const MEETINGS_PATH = '/orgs/:orgId/meetings';
const MEETING_PATH = `${MEETINGS_PATH}/:meetingId`;

const fileParamsSchema = meetingParamsSchema.extend({ fileId: idSchema });
const meetingRouteSchema = { params: meetingParamsSchema, response: { 200: meetingDetailSchema } };

export const meetingRoutes: FastifyPluginAsyncZod = async app => {
  app.post(
    MEETINGS_PATH,
    {
      schema: {
        summary: 'Create a meeting',
        params: orgParamsSchema,
        body: meetingFieldsSchema,
        response: { 200: meetingDetailSchema },
      },
    },
    request => createMeeting(getMemberContext(request), request.body),
  );

  app.get(MEETING_PATH, { schema: { ...meetingRouteSchema, summary: 'Get a meeting' } }, request =>
    getMeetingDetail(getMemberContext(request), request.params.meetingId),
  );

  app.put(
    MEETING_PATH,
    { schema: { ...meetingRouteSchema, summary: 'Edit a meeting', body: meetingEditSchema } },
    request => editMeeting(getMemberContext(request), request.params.meetingId, request.body),
  );

  app.post(
    `${MEETING_PATH}/cancel`,
    { schema: { ...meetingRouteSchema, summary: 'Cancel a meeting and free its room' } },
    request => cancelMeeting(getMemberContext(request), request.params.meetingId),
  );

  app.put(
    `${MEETING_PATH}/response`,
    { schema: { ...meetingRouteSchema, summary: 'Accept or decline', body: responseBodySchema } },
    request => respondToMeeting(getMemberContext(request), request.params.meetingId, request.body),
  );

  app.get(
    `${MEETING_PATH}/files/:fileId`,
    {
      compress: false,
      schema: {
        summary: 'Download an agenda file',
        params: fileParamsSchema,
        response: createBinaryResponse(mimeTypes.unknown),
      },
    },
    async (request, reply) => {
      const context = getMemberContext(request);
      const { meetingId, fileId } = request.params;
      return sendFile(context, reply, await getAgendaFile(context, meetingId, fileId));
    },
  );

  app.get(
    `${MEETING_PATH}/files/:fileId/pages/:pageNumber`,
    {
      schema: {
        summary: 'Get a page of an agenda file as an image',
        params: fileParamsSchema.extend({ pageNumber: pageNumberSchema }),
        querystring: pageImageQuerySchema,
        response: createBinaryResponse(mimeTypes.webp),
      },
    },
    async (request, reply) => {
      const context = getMemberContext(request);
      const { meetingId, fileId, pageNumber } = request.params;
      const file = await getAgendaFile(context, meetingId, fileId);
      return sendPageImage(context, reply, file, { pageNumber, size: request.query.size });
    },
  );
};
