import moment, { type Moment } from 'moment';
import { toFormFile } from '../../../components/files/FilesField';
import type { FormFile } from '../../../components/files/UploadRow';
import type { UnitChoice } from '../../../components/UnitPicker';
import type { Formats } from '../../../hooks/useFormats';
import type { MeetingFields } from '../../../hooks/useMeetings';
import type { TimeSlot } from '../../../hooks/useRooms';
import { CLOCK_TIME, ISO_DATE } from '../../../i18n/formats';
import type { Schema } from '../../../types/api';

/** Field names match the request's, so that a server error finds its field. */
export interface MeetingFormValues extends TimeSlot {
  title: string;
  roomId: Schema<'Room'> | null;
  inviteeIds: Schema<'Person'>[];
  unitIds: UnitChoice[];
  fileIds: FormFile[];
}

const DEFAULT_START_TIME = '09:00';
const DEFAULT_DURATION_MINUTES = 60;
const LAST_TIME_OF_DAY = '23:59';

function addMinutes(time: string, minutes: number): string {
  const start = moment.utc(time, CLOCK_TIME);
  const end = start.clone().add(minutes, 'minutes');
  return end.isSame(start, 'day') ? end.format(CLOCK_TIME) : LAST_TIME_OF_DAY;
}

/** Returns the end time that keeps the slot's duration when it starts at `newStartTime`. */
export function shiftEndTime({ startTime, endTime }: TimeSlot, newStartTime: string): string {
  const minutes = moment
    .utc(endTime, CLOCK_TIME)
    .diff(moment.utc(startTime, CLOCK_TIME), 'minutes');
  return addMinutes(newStartTime, minutes > 0 ? minutes : DEFAULT_DURATION_MINUTES);
}

/** `now` is in the organisation's zone. Unless `date` is a later day, proposes the next full hour. */
export function getDefaultSlot(now: Moment, date?: string): TimeSlot {
  const isLaterDay = date !== undefined && date > now.format(ISO_DATE);
  const nextHour = now.clone().startOf('hour').add(1, 'hour');
  const startTime = isLaterDay ? DEFAULT_START_TIME : nextHour.format(CLOCK_TIME);
  return {
    date: isLaterDay ? date : nextHour.format(ISO_DATE),
    startTime,
    endTime: addMinutes(startTime, DEFAULT_DURATION_MINUTES),
  };
}

export function createBlankValues(slot: TimeSlot): MeetingFormValues {
  return { ...slot, title: '', roomId: null, inviteeIds: [], unitIds: [], fileIds: [] };
}

export function convertToFormValues(
  meeting: Schema<'MeetingDetail'>,
  { getDate, formatTime }: Formats,
): MeetingFormValues {
  return {
    title: meeting.title,
    date: getDate(meeting.start),
    startTime: formatTime(meeting.start),
    endTime: formatTime(meeting.end),
    roomId: meeting.room,
    inviteeIds: meeting.invitees,
    unitIds: [],
    fileIds: meeting.files.map(toFormFile),
  };
}

export function convertToRequestFields(values: MeetingFormValues): MeetingFields {
  return {
    ...values,
    roomId: values.roomId?.id ?? null,
    inviteeIds: values.inviteeIds.map(person => person.id),
    unitIds: values.unitIds.map(unit => unit.id),
    fileIds: values.fileIds.flatMap(file => file.fileId ?? []),
  };
}
