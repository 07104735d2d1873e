import { expect, it } from 'vitest';
import { connectChat, createTestGroup } from '../support/chat.ts';
import { createTestOrganisation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const REQUESTS_PER_MINUTE = 5;
const server = await startTestServer({ translator: null, requestsPerMinute: REQUESTS_PER_MINUTE });
const { orgId, member, director, minister } = await createTestOrganisation(server);
const group = await createTestGroup(member, [director, minister]);

it('reports that a server without a translator cannot translate', async () => {
  expect((await member.root.get('/capabilities')).body.canTranslate).toBe(false);
});

it('refuses a translation without a translator', async () => {
  const message = await (await connectChat(server, member, orgId, group.id)).send();

  const response = await member.post(
    `/conversations/${group.id}/messages/${message.id}/translation`,
    { language: 'lo' },
  );

  expect(response.body.code).toBe('TRANSLATION_NOT_CONFIGURED');
});

it('counts socket events against the rate limit', async () => {
  const chat = await connectChat(server, director, orgId, group.id);
  for (let index = 0; index < REQUESTS_PER_MINUTE; index += 1) await chat.reportTyping();

  expect(await chat.send()).toMatchObject({ status: 429, code: 'RATE_LIMITED' });
});
