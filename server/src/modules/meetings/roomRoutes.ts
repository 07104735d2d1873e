import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getMemberContext } from '../../plugins/authentication.ts';
import { orgParamsSchema } from '../../schemas.ts';
import { createRoom, deleteRoom, editRoom, listRoomAvailability, listRooms } from './rooms.ts';
import {
  availabilityQuerySchema,
  roomAvailabilitySchema,
  roomFieldsSchema,
  roomParamsSchema,
  roomSchema,
} from './schemas.ts';

const ROOMS_PATH = '/orgs/:orgId/rooms';
const ROOM_PATH = `${ROOMS_PATH}/:roomId`;

export const roomRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    ROOMS_PATH,
    {
      schema: {
        summary: 'List rooms',
        params: orgParamsSchema,
        response: { 200: z.array(roomSchema) },
      },
    },
    request => listRooms(getMemberContext(request)),
  );

  app.get(
    `${ROOMS_PATH}/availability`,
    {
      schema: {
        summary: 'List rooms with their bookings on a date',
        params: orgParamsSchema,
        querystring: availabilityQuerySchema,
        response: { 200: z.array(roomAvailabilitySchema) },
      },
    },
    request => listRoomAvailability(getMemberContext(request), request.query),
  );

  app.post(
    ROOMS_PATH,
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Add a room',
        params: orgParamsSchema,
        body: roomFieldsSchema,
        response: { 200: roomSchema },
      },
    },
    request => createRoom(getMemberContext(request), request.body),
  );

  app.put(
    ROOM_PATH,
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Edit a room',
        params: roomParamsSchema,
        body: roomFieldsSchema,
        response: { 200: roomSchema },
      },
    },
    request => editRoom(getMemberContext(request), request.params.roomId, request.body),
  );

  app.delete(
    ROOM_PATH,
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Delete a room that has no upcoming meeting',
        params: roomParamsSchema,
        response: { 200: roomSchema },
      },
    },
    request => deleteRoom(getMemberContext(request), request.params.roomId),
  );
};
