import { respondToMeeting } from '../../src/modules/meetings/lifecycle.ts';
import { createRoom } from '../../src/modules/meetings/rooms.ts';
import { createMeeting } from '../../src/modules/meetings/saveMeeting.ts';
import { uploadSampleLetter } from './letterPdf.ts';
import type { SamplePerson, SampleUnit } from './people.ts';
import type { SampleMinistry } from './seedMinistry.ts';

const sampleRooms = {
  roomA: { name: 'ຫ້ອງປະຊຸມ A (Room A)', capacity: 12 },
  roomB: { name: 'ຫ້ອງປະຊຸມ B (Room B)', capacity: 6 },
  hall: { name: 'ຫ້ອງປະຊຸມໃຫຍ່ (Main Hall)', capacity: 80 },
};

interface SampleMeeting {
  title: string;
  dayOffset: number;
  times: [startTime: string, endTime: string];
  room: keyof typeof sampleRooms;
  organiser: SamplePerson;
  unit: SampleUnit;
  accepted?: SamplePerson[];
  declined?: SamplePerson[];
  hasAgenda?: boolean;
}

const sampleMeetings: SampleMeeting[] = [
  {
    title: 'ກອງປະຊຸມປະຈຳອາທິດ',
    dayOffset: -5,
    times: ['08:30', '09:30'],
    room: 'hall',
    organiser: 'cabinetChief',
    unit: 'ministry',
    accepted: ['director', 'member', 'minister'],
  },
  {
    title: 'Budget plan review',
    dayOffset: 0,
    times: ['09:00', '10:30'],
    room: 'roomA',
    organiser: 'director',
    unit: 'planning',
    accepted: ['member', 'divisionHead'],
    hasAgenda: true,
  },
  {
    title: 'ປຶກສາຫາລືແຜນງານໄຕມາດ',
    dayOffset: 0,
    times: ['14:00', '15:30'],
    room: 'hall',
    organiser: 'cabinetChief',
    unit: 'ministry',
    accepted: ['minister', 'secretariat'],
  },
  {
    title: 'Census fieldwork briefing',
    dayOffset: 2,
    times: ['13:30', '15:00'],
    room: 'roomA',
    organiser: 'director',
    unit: 'ministry',
    accepted: ['divisionHead', 'assistant', 'secretariat'],
    declined: ['financeDirector'],
    hasAgenda: true,
  },
  {
    title: 'ທົບທວນລາຍຈ່າຍປະຈຳເດືອນ',
    dayOffset: 3,
    times: ['09:00', '11:00'],
    room: 'roomB',
    organiser: 'financeDirector',
    unit: 'finance',
    accepted: ['budgetOfficer'],
  },
  {
    title: 'Records training',
    dayOffset: 8,
    times: ['08:30', '11:30'],
    room: 'hall',
    organiser: 'secretariat',
    unit: 'ministry',
  },
];

export async function seedMeetings(ministry: SampleMinistry): Promise<void> {
  const { getContext, getDate, setClock, unitIds } = ministry;
  setClock(-30, '09:00');
  const roomIds = new Map<string, string>();
  for (const [key, fields] of Object.entries(sampleRooms))
    roomIds.set(key, (await createRoom(getContext('admin'), fields)).id);

  for (const {
    title,
    dayOffset,
    times,
    accepted = [],
    declined = [],
    ...sample
  } of sampleMeetings) {
    setClock(Math.min(dayOffset, 0) - 2, '10:15');
    const organiser = getContext(sample.organiser);
    const { id } = await createMeeting(organiser, {
      title,
      date: getDate(dayOffset),
      startTime: times[0],
      endTime: times[1],
      roomId: roomIds.get(sample.room) ?? null,
      inviteeIds: [],
      unitIds: [unitIds[sample.unit]],
      fileIds: sample.hasAgenda
        ? [(await uploadSampleLetter(organiser, `Agenda for ${title}`)).id]
        : [],
    });
    for (const person of accepted)
      await respondToMeeting(getContext(person), id, { response: 'accepted' });
    for (const person of declined)
      await respondToMeeting(getContext(person), id, { response: 'declined' });
  }
}
