import { getOfficeTime } from '../support/attendance';
import { expect } from '../support/fixtures';
import {
  createDeadlines,
  createMeeting,
  fillMeetingForm,
  getToday,
  openAgenda,
  pickSlotValue,
  pressShowAll,
} from '../support/meetings';
import { defineCapture, LONG_LAO_TITLE } from './capture';

defineCapture(
  'agenda and invitation',
  async ({
    openPhone,
    connectApi,
    server,
    capture,
    captureStates,
    captureFailedWrite,
    captureForm,
  }) => {
    await server.run('setClock', getOfficeTime('07:00'));
    const [member, director] = [await connectApi('member'), await connectApi('director')];
    const fields = {
      title: 'Survey design',
      date: getToday(),
      startTime: '08:00',
      endTime: '09:00',
    };
    const { id, revision } = await createMeeting(member, {
      ...fields,
      inviteeIds: [director.userId],
    });
    await createDeadlines(director, LONG_LAO_TITLE);
    const phone = await openPhone('director');
    const { t } = phone;
    const acceptInvitation = () => phone.press(t('meetings.accept'));
    await captureStates(phone, 'agenda', () => openAgenda(phone));
    await captureStates(phone, 'deadlines', () => pressShowAll(phone, 'calendar.allDeadlines'));
    await phone.press(t('common.back'));

    await phone.press('Census fieldwork briefing');
    await phone.getText(t('meetings.fields.files')).evaluate(heading => heading.scrollIntoView());
    await capture(phone, 'meeting', 'files-and-replies');
    await phone.press(t('common.back'));

    await phone.press(fields.title);
    await captureForm(phone, 'invitation');
    await captureFailedWrite(phone, 'invitation', acceptInvitation);
    await acceptInvitation();
    await expect(phone.getText(t('meetings.canChangeResponse'))).toBeVisible();
    await capture(phone, 'invitation', 'accepted');
    await member.call('PUT', `/meetings/${id}`, { ...fields, revision });
    await expect(phone.getText(t('common.noAccess'))).toBeVisible();
    await expect(phone.getText(t('meetings.responseSent'))).toBeHidden();
    await capture(phone, 'meeting', 'no-permission');
  },
);

defineCapture(
  'calendar and own meeting',
  async ({
    openPhone,
    connectApi,
    server,
    capture,
    captureStates,
    captureOffline,
    captureFailedWrite,
  }) => {
    await server.run('setClock', getOfficeTime('07:00'));
    const director = await connectApi('director');
    const rooms = await director.call('GET', '/rooms');
    const units = await director.call('GET', '/units');
    await createMeeting(director, {
      title: LONG_LAO_TITLE,
      date: getToday(),
      startTime: '08:00',
      endTime: '09:00',
      roomId: rooms.find(room => room.name.includes('Room B')).id,
      unitIds: units.map(unit => unit.id),
    });
    const phone = await openPhone('director');
    const { t } = phone;
    const cancelMeeting = () => phone.press(t('meetings.cancel'));
    await captureStates(phone, 'calendar', () => phone.openTab(t('tabs.Calendar')));
    await captureStates(phone, 'meeting', () => phone.press(LONG_LAO_TITLE));
    await pressShowAll(phone, 'meetings.allInvitees');
    await capture(phone, 'invitees-sheet');
    await phone.press(t('common.close'));

    await phone.press(t('meetings.edit'));
    await capture(phone, 'edit-meeting');
    await captureOffline(phone, 'edit-meeting');
    await captureFailedWrite(phone, 'edit-meeting', () => phone.press(t('common.save')));
    await phone.openField(t('meetings.fields.invitees'));
    await capture(phone, 'invitee-picker');
    await phone.press(t('common.done'));
    await phone.press(t('common.close'));

    await cancelMeeting();
    await capture(phone, 'cancel-meeting-sheet');
    await captureOffline(phone, 'cancel-meeting-sheet');
    await captureFailedWrite(phone, 'cancel-meeting-sheet', cancelMeeting);
    await cancelMeeting();
    await expect(phone.page.getByRole('dialog')).toHaveCount(0);
    await phone
      .getByRole('heading', LONG_LAO_TITLE)
      .evaluate(heading => heading.scrollIntoView({ block: 'end' }));
    await capture(phone, 'meeting', 'cancelled');
  },
);

defineCapture(
  'booking and rooms',
  async ({
    openPhone,
    connectApi,
    capture,
    captureStates,
    captureOffline,
    captureFailedWrite,
    captureForm,
  }) => {
    const admin = await connectApi('admin');
    const room = await admin.call('POST', '/rooms', { name: LONG_LAO_TITLE, capacity: 30 });
    await createMeeting(admin, { title: 'First booking', roomId: room.id });
    const phone = await openPhone('admin');
    const { t } = phone;
    const openRoomPicker = () => phone.openField(t('meetings.fields.room'));
    await fillMeetingForm(phone, 'ຜູ້ຊີ້ນຳ ປຶ້ມ ຢູ່', '10:30');
    await capture(phone, 'new-meeting');
    await captureOffline(phone, 'new-meeting');
    await captureStates(phone, 'room-picker', openRoomPicker);
    await phone.choose(room.name);
    await phone.press(t('meetings.book'));
    await expect(phone.getText(t('common.checkFields'))).toBeVisible();
    await capture(phone, 'new-meeting', 'error');
    await pickSlotValue(phone, 'endTime', '09:00');
    await openRoomPicker();
    await capture(phone, 'room-picker', 'invalid-times');
    await phone.press(t('rooms.changeTimes'));
    await phone.press(t('common.close'));

    await phone.openMenuItem(t('admin.title'));
    await captureStates(phone, 'rooms', () => phone.press(t('rooms.title')));
    await phone.press(room.name);
    await capture(phone, 'room-sheet');
    await captureOffline(phone, 'room-sheet');
    await captureFailedWrite(phone, 'room-sheet', () => phone.press(t('common.save')));
    await phone.press(t('rooms.delete'));
    await captureForm(phone, 'delete-room-sheet');
    await phone.press(t('rooms.delete'));
    await expect(phone.getText(t('errors.ROOM_IN_USE', { meetingCount: 1 }))).toBeVisible();
    await capture(phone, 'delete-room-sheet', 'error');
  },
);
