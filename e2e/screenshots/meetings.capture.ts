import { fillMeetingForm, getTomorrow } from '../support/meetings';
import { defineCapture } from './capture';

function pressShowAll(phone, key) {
  return phone
    .getByRole('button', new RegExp(phone.t(key, { total: '\\d+' })))
    .first()
    .click();
}

defineCapture('calendar', async ({ openPhone, connectApi, capture }) => {
  const director = await connectApi('director');
  for (const title of ['Quarterly figures', 'ບົດລາຍງານປະຈຳເດືອນ', 'Staff list', 'Travel plan'])
    await director.call('POST', '/documents', {
      direction: 'internal',
      title,
      dueDate: getTomorrow(),
      isDraft: true,
    });
  const phone = await openPhone('director');
  const { t } = phone;
  await phone.getButton(t('meetings.bookRoom')).scrollIntoViewIfNeeded();
  await capture(phone, 'home', 'meetings');
  await phone.openTab(t('tabs.Calendar'));
  await capture(phone, 'calendar');
  await phone.openTab(t('calendar.views.agenda'));
  await capture(phone, 'agenda');
  await pressShowAll(phone, 'calendar.allDeadlines');
  await capture(phone, 'deadlines');
  await phone.press(t('common.back'));

  await phone.press('Census fieldwork briefing');
  await capture(phone, 'meeting', 'organiser');
  await pressShowAll(phone, 'meetings.allInvitees');
  await capture(phone, 'invitees-sheet');
  await phone.press(t('common.close'));
  await phone.press(t('meetings.edit'));
  await capture(phone, 'edit-meeting');
  await phone.press(t('common.close'));
  await phone.press(t('meetings.cancel'));
  await capture(phone, 'cancel-meeting-sheet');
  await phone.press(t('common.close'));
  await phone.press(t('common.back'));
  await phone.press('Records training');
  await capture(phone, 'meeting', 'invitee');
  await phone.setNetwork('offline');
  await capture(phone, 'meeting', 'offline');
  await phone.press(t('common.back'));

  await phone.setNetwork('failing');
  await phone.press(t('calendar.later'));
  await capture(phone, 'agenda', 'error');
  await phone.setNetwork('stalled');
  await phone.openTab(t('calendar.views.month'));
  await phone.press(t('calendar.later'));
  await capture(phone, 'calendar', 'loading');
});

defineCapture('room booking', async ({ openPhone, connectApi, capture }) => {
  const director = await connectApi('director');
  const [room] = await director.call('GET', '/rooms');
  await director.call('POST', '/meetings', {
    title: 'First booking',
    date: getTomorrow(),
    startTime: '10:00',
    endTime: '11:00',
    roomId: room.id,
  });
  const phone = await openPhone('admin');
  const { t } = phone;
  await fillMeetingForm(phone, 'ຜູ້ຊີ້ນຳ ປຶ້ມ ຢູ່', '10:30');
  await capture(phone, 'room-picker');
  await phone.choose(room.name);
  await phone.press(t('meetings.book'));
  await capture(phone, 'new-meeting', 'clash');
  await phone.press(t('common.close'));

  await phone.openAdministrationItem(t('rooms.title'));
  await capture(phone, 'rooms');
  await phone.press(room.name);
  await capture(phone, 'room-sheet');
  await phone.press(t('rooms.delete'));
  await phone.press(t('rooms.delete'));
  await capture(phone, 'room-sheet', 'in-use');
});

defineCapture('no meetings', async ({ openPhone, server, capture }) => {
  await server.run('createOrganisation', {
    name: 'New Office',
    email: 'founder@example.la',
    adminName: 'Dao P.',
  });
  const phone = await openPhone('founder');
  const { t } = phone;
  await phone.openTab(t('tabs.Calendar'));
  await capture(phone, 'calendar', 'empty');
  await phone.openTab(t('calendar.views.agenda'));
  await capture(phone, 'agenda', 'empty');
  await phone.openAdministrationItem(t('rooms.title'));
  await capture(phone, 'rooms', 'empty');
});
