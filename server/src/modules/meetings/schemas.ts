import { z } from 'zod';
import { limits } from '../../limits.ts';
import { dateSchema, idSchema, nameSchema, orgParamsSchema, personSchema } from '../../schemas.ts';
import { linkedFileSchema } from '../files/schemas.ts';
import { meetingResponseEnum } from './tables.ts';

const timeSchema = z.iso.time({ precision: -1 }).describe("HH:mm in the organisation's time zone.");

const timeSlotSchema = z.object({ date: dateSchema, startTime: timeSchema, endTime: timeSchema });
export type TimeSlot = z.infer<typeof timeSlotSchema>;

export const roomParamsSchema = orgParamsSchema.extend({ roomId: idSchema });

export const roomFieldsSchema = z.object({
  name: nameSchema,
  capacity: z.number().int().min(1).max(limits.roomCapacity),
});
export type RoomFields = z.infer<typeof roomFieldsSchema>;

export const roomSchema = z
  .object({ id: z.uuid(), name: z.string(), capacity: z.number().int() })
  .meta({ id: 'Room' });
export type Room = z.infer<typeof roomSchema>;

export const availabilityQuerySchema = timeSlotSchema.extend({
  meetingId: idSchema.optional().describe('The meeting being edited, whose booking is ignored.'),
});
export type AvailabilityQuery = z.infer<typeof availabilityQuerySchema>;

export const roomAvailabilitySchema = roomSchema
  .extend({
    isFree: z.boolean(),
    bookings: z
      .array(z.object({ start: z.date(), end: z.date() }))
      .describe('Every booking of that day.'),
  })
  .meta({ id: 'RoomAvailability' });
export type RoomAvailability = z.infer<typeof roomAvailabilitySchema>;

export const meetingParamsSchema = orgParamsSchema.extend({ meetingId: idSchema });

export const meetingFieldsSchema = timeSlotSchema.extend({
  title: nameSchema,
  roomId: idSchema.nullable().default(null),
  inviteeIds: z.array(idSchema).max(limits.inviteesPerMeeting).default([]),
  unitIds: z
    .array(idSchema)
    .max(limits.accessUnitCount)
    .default([])
    .describe('Also invites the current members of these units and of the units below them.'),
  fileIds: z.array(idSchema).max(limits.filesPerMeeting).default([]),
});
export type MeetingFields = z.infer<typeof meetingFieldsSchema>;

export const meetingEditSchema = meetingFieldsSchema.extend({
  revision: z.number().int().describe('The revision that the editor saw.'),
});
export type MeetingEdit = z.infer<typeof meetingEditSchema>;

const responseSchema = z.enum(meetingResponseEnum.enumValues).meta({ id: 'MeetingResponse' });

export const responseBodySchema = z.object({ response: z.enum(['accepted', 'declined']) });
export type ResponseBody = z.infer<typeof responseBodySchema>;

export const meetingSummarySchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    start: z.date(),
    end: z.date(),
    room: roomSchema.nullable(),
    ownResponse: responseSchema,
    hasEnded: z.boolean(),
  })
  .meta({ id: 'MeetingSummary' });
export type MeetingSummary = z.infer<typeof meetingSummarySchema>;

export const inviteeSchema = personSchema
  .extend({ response: responseSchema })
  .meta({ id: 'Invitee' });
export type Invitee = z.infer<typeof inviteeSchema>;

export const meetingDetailSchema = meetingSummarySchema
  .extend({
    revision: z.number().int(),
    isCancelled: z.boolean(),
    organiser: personSchema,
    invitees: z.array(inviteeSchema).describe('Without the organiser.'),
    files: z.array(linkedFileSchema),
    canEdit: z.boolean().describe('Whether the caller may edit or cancel the meeting.'),
    canRespond: z.boolean(),
  })
  .meta({ id: 'MeetingDetail' });
export type MeetingDetail = z.infer<typeof meetingDetailSchema>;
