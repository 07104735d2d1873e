import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../pagination.ts';
import { getMemberContext } from '../../plugins/authentication.ts';
import { emptySchema, idSchema, orgParamsSchema } from '../../schemas.ts';
import { createAppointment, revokeAppointment } from './changeAppointments.ts';
import { listActiveAppointments, listAppointments } from './listAppointments.ts';
import { appointmentSchema, newAppointmentSchema } from './schemas.ts';

const config = { roles: ['approver', 'secretariat', 'admin'] } as const;

export const appointmentRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/orgs/:orgId/appointments',
    {
      schema: {
        summary: "List the caller's acting appointments or, for an admin, all",
        params: orgParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(appointmentSchema) },
      },
    },
    request => listAppointments(getMemberContext(request), request.query),
  );

  app.get(
    '/orgs/:orgId/appointments/active',
    {
      schema: {
        summary: 'List who acts for whom today',
        params: orgParamsSchema,
        response: { 200: z.array(appointmentSchema) },
      },
    },
    request => listActiveAppointments(getMemberContext(request)),
  );

  app.post(
    '/orgs/:orgId/appointments',
    {
      config,
      schema: {
        summary: 'Appoint an acting deputy',
        params: orgParamsSchema,
        body: newAppointmentSchema,
        response: { 200: z.object({ id: z.uuid() }) },
      },
    },
    request => createAppointment(getMemberContext(request), request.body),
  );

  app.post(
    '/orgs/:orgId/appointments/:appointmentId/revoke',
    {
      config,
      schema: {
        summary: 'Revoke an active or upcoming appointment',
        params: orgParamsSchema.extend({ appointmentId: idSchema }),
        response: { 200: emptySchema },
      },
    },
    async request => {
      await revokeAppointment(getMemberContext(request), request.params.appointmentId);
      return {};
    },
  );
};
