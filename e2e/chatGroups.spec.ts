import { createGroupByApi, openConversation } from './support/chat';
import { expect, test } from './support/fixtures';

const GROUP = 'Census';

/** Opens the details of a new group, whose owner is the director and whose other member is Noy T. */
async function openGroupDetails(openPhone, connectApi) {
  await createGroupByApi(await connectApi('director'), GROUP, [await connectApi('member')]);
  const director = await openConversation(await openPhone('director'), GROUP);
  await director.press('Conversation details');
  return director;
}

test('creating a group opens it with the chosen members', async ({ openPhone }) => {
  const director = await openPhone('director');
  await director.openTab('Chat');
  await director.press('New chat');
  await director.press('New group');
  await director.fill('Group name', GROUP);
  await director.press('Choose people');
  await director.choose('Noy T.');
  await director.press('Done');

  await director.press('Create group');

  await expect(director.getText('2 members')).toBeVisible();
});

test('a member adds colleagues to a group', async ({ openPhone, connectApi }) => {
  const director = await openGroupDetails(openPhone, connectApi);

  await director.press('Add members');
  await director.choose('Khamla S.');
  await director.choose('Linh N.');
  await director.press('Add 2 people');

  await expect(director.getText('4 members')).toBeVisible();
});

test('the member list leads to a one-to-one conversation', async ({ openPhone, connectApi }) => {
  const director = await openGroupDetails(openPhone, connectApi);

  await director.press('Noy T.');
  await director.press('Send a message');

  await expect(director.getByRole('heading', 'Noy T.')).toBeVisible();
  await expect(director.getField('Message')).toBeVisible();
});

test("a removed member's open group closes at once", async ({ openPhone, connectApi }) => {
  const director = await openGroupDetails(openPhone, connectApi);
  const member = await openConversation(await openPhone('member'), GROUP);

  await director.press('Noy T.');
  await director.press('Remove from group');
  await director.press('Remove from group');

  await expect(member.getText('Not available')).toBeVisible();
});
