import { expect, it, vi } from 'vitest';
import { connectChat, createTestGroup } from '../support/chat.ts';
import { WAIT_OPTIONS } from '../support/durations.ts';
import { createTestOrganisation } from '../support/factories.ts';
import { startSecondServer, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { orgId, member, director } = await createTestOrganisation(server);

it.each([
  ['a short message', 'ສະບາຍດີ'],
  ["a message longer than PostgreSQL's NOTIFY limit", 'ກ'.repeat(10_000)],
])('delivers %s once to a member on another server', async (_name, text) => {
  const group = await createTestGroup(member, [director]);
  const sender = await connectChat(server, member, orgId, group.id);
  const recipient = await connectChat(await startSecondServer(server), director, orgId, group.id);
  // The second server subscribes to PostgreSQL's notifications in the background.
  await vi.waitUntil(async () => {
    await sender.reportTyping();
    return (await recipient.getEvents('typing')).length > 0;
  }, WAIT_OPTIONS);

  const message = await sender.send({ text });

  await expect
    .poll(() => recipient.getEvents('message:new'), WAIT_OPTIONS)
    .toEqual([{ orgId, message }]);
});
