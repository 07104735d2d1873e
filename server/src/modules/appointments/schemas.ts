import { z } from 'zod';
import { dateSchema, idSchema, personSchema } from '../../schemas.ts';

export const newAppointmentSchema = z.object({
  principalId: idSchema.describe('Only an admin may name someone other than the caller.'),
  deputyId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
});
export type NewAppointment = z.infer<typeof newAppointmentSchema>;

export const appointmentSchema = z
  .object({
    id: z.uuid(),
    principal: personSchema,
    deputy: personSchema,
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    status: z.enum(['upcoming', 'active', 'ended', 'revoked']),
    canRevoke: z.boolean(),
  })
  .meta({ id: 'Appointment' });
export type Appointment = z.infer<typeof appointmentSchema>;
