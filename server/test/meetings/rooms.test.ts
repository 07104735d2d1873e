import { beforeEach, describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/client.ts';
import { createTestOrganisation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  bookMeeting,
  createTestMeeting,
  createTestRoom,
  editMeeting,
  getMeeting,
  MEETING_DATE,
  MORNING,
} from './support.ts';

const server = await startTestServer();
server.clock.set(MORNING);
const organisation = await createTestOrganisation(server);
const otherOrganisation = await createTestOrganisation(server);
const { admin, member, financeMember } = organisation;

let roomId, meeting;
beforeEach(async () => {
  server.clock.set(MORNING);
  roomId = (await createTestRoom(organisation)).id;
  meeting = await createTestMeeting(member, { roomId });
});

describe('a room that is booked 10:00–11:00', () => {
  it.each([
    ['10:30', '11:30'],
    ['09:30', '10:01'],
    ['10:15', '10:45'],
    ['09:00', '12:00'],
  ])('refuses %s–%s with the booked times and nothing else', async (startTime, endTime) => {
    const { status, body } = await bookMeeting(financeMember, { roomId, startTime, endTime });

    expect(status).toBe(409);
    expect(body).toEqual({
      code: 'ROOM_ALREADY_BOOKED',
      params: { field: 'roomId', startTime: '10:00', endTime: '11:00' },
    });
  });

  it.each([
    ['09:00', '10:00'],
    ['11:00', '12:00'],
  ])('accepts the adjacent %s–%s', async (startTime, endTime) => {
    expect((await bookMeeting(financeMember, { roomId, startTime, endTime })).status).toBe(200);
  });

  it('gives one meeting and 49 clash messages for 50 concurrent bookings of a free hour', async () => {
    const responses = await Promise.all(
      Array.from({ length: 50 }, () =>
        bookMeeting(member, { roomId, startTime: '14:00', endTime: '15:00' }),
      ),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(responses.filter(({ body }) => body.code === 'ROOM_ALREADY_BOOKED')).toHaveLength(49);
  });

  it('lets the meeting move over its own time', async () => {
    expect(
      (await editMeeting(member, meeting, { startTime: '10:30', endTime: '11:30' })).status,
    ).toBe(200);
  });

  it('names the other booking when an edit overlaps both it and the old time', async () => {
    await createTestMeeting(financeMember, { roomId, startTime: '11:00', endTime: '12:00' });

    const { body } = await editMeeting(member, meeting, { endTime: '11:30' });

    expect(body.params).toMatchObject({ startTime: '11:00', endTime: '12:00' });
  });

  it('is free again after the meeting is cancelled', async () => {
    await requireSuccess(member.post(`/meetings/${meeting.id}/cancel`));

    expect((await bookMeeting(financeMember, { roomId })).status).toBe(200);
  });

  it("cannot be booked by another organisation's member", async () => {
    expect((await bookMeeting(otherOrganisation.member, { roomId })).body.code).toBe(
      'ROOM_UNKNOWN',
    );
  });
});

describe('availability', () => {
  async function getAvailability(query) {
    const rooms = await requireSuccess(
      financeMember.get(`/rooms/availability?date=${MEETING_DATE}&${query}`),
    );
    return rooms.find(room => room.id === roomId);
  }

  it("shows a taken room with the times of the day's bookings", async () => {
    const { isFree, bookings } = await getAvailability('startTime=10:30&endTime=11:30');

    expect(isFree).toBe(false);
    expect(bookings).toEqual([
      { start: '2027-01-20T03:00:00.000Z', end: '2027-01-20T04:00:00.000Z' },
    ]);
  });

  it('shows the room as free from the end of the booking', async () => {
    expect((await getAvailability('startTime=11:00&endTime=12:00')).isFree).toBe(true);
  });

  it('ignores the meeting that is being edited', async () => {
    expect(
      (await getAvailability(`startTime=10:00&endTime=11:00&meetingId=${meeting.id}`)).isFree,
    ).toBe(true);
  });
});

describe('administration', () => {
  it('refuses a name that another room has in another case', async () => {
    await createTestRoom(organisation, 'Main Hall');

    expect(
      (await admin.put(`/rooms/${roomId}`, { name: 'main hall', capacity: 5 })).body.code,
    ).toBe('ROOM_NAME_TAKEN');
  });

  it("refuses another organisation's admin", async () => {
    expect(
      (await otherOrganisation.admin.put(`/rooms/${roomId}`, { name: 'Ours', capacity: 5 })).status,
    ).toBe(404);
  });

  it('refuses to delete a room with an upcoming meeting', async () => {
    expect((await admin.delete(`/rooms/${roomId}`)).body).toEqual({
      code: 'ROOM_IN_USE',
      params: { meetingCount: 1 },
    });
  });

  it('keeps a deleted room on its past meetings', async () => {
    server.clock.set('2027-01-20T04:00:00Z');
    await requireSuccess(admin.delete(`/rooms/${roomId}`));

    expect((await getMeeting(member, meeting)).room.id).toBe(roomId);
  });

  it('refuses to book a deleted room', async () => {
    const room = await createTestRoom(organisation);
    await requireSuccess(admin.delete(`/rooms/${room.id}`));

    expect((await bookMeeting(member, { roomId: room.id })).body.code).toBe('ROOM_UNKNOWN');
  });
});
