import { expect, it, onTestFinished, vi } from 'vitest';
import { createLocalServer } from '../../dev/localServer.ts';
import { connectChat, createTestGroup } from '../support/chat.ts';
import { createTestOrganisation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { orgId, member, director } = await createTestOrganisation(server);
const WAIT_OPTIONS = { timeout: 10_000 };

async function startSecondServer() {
  const { databaseUrl, storageDirectory } = server;
  const { app, close } = await createLocalServer({
    databaseUrl,
    storageDirectory,
    logLevel: 'silent',
  });
  onTestFinished(close);
  return { context: app.context, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

it.each([
  ['a short message', 'ສະບາຍດີ'],
  ["a message longer than PostgreSQL's NOTIFY limit", 'ກ'.repeat(10_000)],
])('delivers %s once to a member on another server', async (_name, text) => {
  const group = await createTestGroup(member, [director]);
  const sender = await connectChat(server, member, orgId, group.id);
  const recipient = await connectChat(await startSecondServer(), director, orgId, group.id);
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
