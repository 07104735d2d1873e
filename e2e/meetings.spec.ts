import { createPhoto } from './support/files';
import { expect, test } from './support/fixtures';
import { fillMeetingForm, pickSlotValue } from './support/meetings';

async function bookRoomB(phone, title, startTime) {
  await fillMeetingForm(phone, title, startTime);
  await phone.choose('Room B');
  await phone.press('Book meeting');
}

async function openAgenda(phone) {
  await phone.openTab('Calendar');
  await phone.openTab('Agenda');
  await expect(phone.getText('Records training')).toBeVisible();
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

test('an invitation, its reply, a change and the cancellation arrive live', async ({
  openPhone,
}) => {
  const member = await openPhone('member');
  await openAgenda(member);
  const director = await openPhone('director');
  await fillMeetingForm(director, 'Survey design', '10:00');
  await director.choose('Room B');
  await director.openField('Whole units');
  await director.choose('Statistics');
  await director.press('Done');
  await director.pickFiles('Camera', await createPhoto('agenda.jpg'));
  await expect(director.page.getByText(/^1 page/)).toBeVisible();
  await director.press('Book meeting');

  await member.press('Survey design');
  await expect(member.getText('agenda.jpg')).toBeVisible();
  await member.press('Accept');
  await expect(director.getText('Attending: 1')).toBeVisible();

  await director.press('Edit meeting');
  await pickSlotValue(director, 'startTime', '10:30');
  await director.press('Save');
  await expect(member.getText('10:30–11:30')).toBeVisible();

  await director.press('Cancel meeting');
  await director.press('Cancel meeting');
  await expect(member.getText('Cancelled')).toBeVisible();
});

test("the month opens on the organisation's today on a phone in another zone", async ({
  openPhone,
}) => {
  const member = await openPhone('member', { timezoneId: 'Pacific/Pago_Pago' });

  await member.openTab('Calendar');

  await expect(
    member.getByRole('radio', /Meeting/).and(member.page.getByRole('radio', { checked: true })),
  ).toBeVisible();
  await expect(member.getButton('Budget plan review')).toContainText('09:00–10:30');
});

test('an admin adds, renames and deletes a room', async ({ openPhone }) => {
  const admin = await openPhone('admin');
  await admin.openAdministrationItem('Rooms');

  await admin.press('Add room');
  await admin.fill('Room name', 'Annex');
  await admin.fill('Number of seats', '8');
  await admin.press('Save');
  await admin.press('Annex');
  await admin.fill('Room name', 'Library');
  await admin.press('Save');
  await expect(admin.getButton('Library')).toContainText('8 seats');
  await admin.press('Library');
  await admin.press('Delete room');
  await admin.press('Delete room');

  await expect(admin.getText('Room deleted')).toBeVisible();
  await expect(admin.getText('Library')).toBeHidden();
});
