import { getOfficeTime } from './support/attendance';
import { createPhoto } from './support/files';
import { expect, test } from './support/fixtures';
import {
  createMeeting,
  fillMeetingForm,
  getToday,
  openAgenda,
  pickSlotValue,
} from './support/meetings';

async function bookRoomB(phone, title, startTime) {
  await fillMeetingForm(phone, title, startTime);
  await phone.openField('Room');
  await phone.choose('Room B');
  await phone.press('Book meeting');
}

/** Opens a meeting of the director's on their phone and on that of its one invitee. */
async function openMeetingOnBothPhones({ openPhone, connectApi }) {
  const { userId } = await connectApi('member');
  await createMeeting(await connectApi('director'), {
    title: 'Survey design',
    inviteeIds: [userId],
  });
  const phones = { organiser: await openPhone('director'), invitee: await openPhone('member') };
  for (const phone of Object.values(phones)) {
    await openAgenda(phone);
    await phone.press('Survey design');
    await expect(phone.getByRole('heading', 'Survey design')).toBeVisible();
  }
  return phones;
}

test('acceptance 8: a booking of 10:30–11:30 is rejected in a room booked 10:00–11:00', async ({
  openPhone,
}) => {
  const director = await openPhone('director');
  await bookRoomB(director, 'First booking', '10:00');
  await expect(director.getText('10:00–11:00')).toBeVisible();
  const member = await openPhone('member', { timezoneId: 'America/Los_Angeles' });

  await bookRoomB(member, 'Second booking', '10:30');

  await expect(member.getText('Room already booked 10:00–11:00')).toBeVisible();
  await expect(member.getField('Title')).toHaveValue('Second booking');
  await pickSlotValue(member, 'startTime', '11:00');
  await member.press('Book meeting');
  await expect(member.getText('11:00–12:00')).toBeVisible();
});

test('an end before the start is marked as soon as it is picked', async ({ openPhone }) => {
  const phone = await openPhone('member');
  await fillMeetingForm(phone, 'Survey design', '10:00');

  await pickSlotValue(phone, 'endTime', '09:00');

  await expect(phone.getText('The end must be after the start.')).toBeVisible();
});

test("an invitation to a unit reaches a member's agenda live, with its file", async ({
  openPhone,
}) => {
  const member = await openPhone('member');
  await openAgenda(member);
  await expect(member.getText('Records training')).toBeVisible();
  const director = await openPhone('director');
  await fillMeetingForm(director, 'Survey design', '10:00');
  await director.openField('Whole units');
  await director.choose('Statistics');
  await director.press('Done');
  await director.pickFiles('Camera', await createPhoto('agenda.jpg'));
  await expect(director.page.getByText(/^1 page/)).toBeVisible();

  await director.press('Book meeting');

  await member.press('Survey design');
  await expect(member.getText('agenda.jpg')).toBeVisible();
});

test('a reply reaches the organiser live', async ({ openPhone, connectApi }) => {
  const { organiser, invitee } = await openMeetingOnBothPhones({ openPhone, connectApi });

  await invitee.press('Accept');

  await expect(organiser.getText('Attending: 1')).toBeVisible();
});

test('a new time reaches the invitee live', async ({ openPhone, connectApi }) => {
  const { organiser, invitee } = await openMeetingOnBothPhones({ openPhone, connectApi });

  await organiser.press('Edit meeting');
  await pickSlotValue(organiser, 'startTime', '10:30');
  await organiser.press('Save');

  await expect(invitee.getText('10:30–11:30')).toBeVisible();
});

test('a cancellation reaches the invitee live', async ({ openPhone, connectApi }) => {
  const { organiser, invitee } = await openMeetingOnBothPhones({ openPhone, connectApi });

  await organiser.press('Cancel meeting');
  await organiser.press('Cancel meeting');

  await expect(invitee.getText('Cancelled')).toBeVisible();
});

test("the month opens on the organisation's today on a phone in another zone", async ({
  openPhone,
  connectApi,
  server,
}) => {
  await server.run('setClock', getOfficeTime('07:00'));
  await createMeeting(await connectApi('member'), { title: 'Survey design', date: getToday() });
  const member = await openPhone('member', { timezoneId: 'Pacific/Pago_Pago' });

  await member.openTab('Calendar');

  await expect(
    member.getByRole('radio', /Meeting/).and(member.page.getByRole('radio', { checked: true })),
  ).toBeVisible();
  await expect(member.getButton('Survey design')).toContainText('10:00–11:00');
});
