import { beforeEach, expect, it, vi } from 'vitest';
import { connectChat, createTestGroup } from '../support/chat.ts';
import { WAIT_OPTIONS } from '../support/durations.ts';
import { createTestOrganisation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const translate = vi.fn();
const server = await startTestServer({ translator: { translate } });
const { orgId, member, director } = await createTestOrganisation(server);
const group = await createTestGroup(member, [director]);
let sender, message;

beforeEach(async () => {
  translate
    .mockReset()
    .mockImplementation(async (_text, source, target) => `${source} to ${target}`);
  sender = await connectChat(server, member, orgId, group.id);
  message = await sender.send({ text: 'ສະບາຍດີ' });
});

const requestTranslation = (user, language) =>
  user.post(`/conversations/${group.id}/messages/${message.id}/translation`, { language });

it("translates from the text's language, not the sender's setting", async () => {
  expect((await requestTranslation(director, 'vi')).body).toEqual({ text: 'lo to vi' });
});

it('translates a message once per language', async () => {
  await Promise.all([requestTranslation(director, 'en'), requestTranslation(member, 'en')]);
  await requestTranslation(director, 'en');
  await requestTranslation(director, 'zh');

  expect(translate.mock.calls).toEqual([
    ['ສະບາຍດີ', 'lo', 'en'],
    ['ສະບາຍດີ', 'lo', 'zh'],
  ]);
});

it('returns the original when it is already in the requested language', async () => {
  expect((await requestTranslation(director, 'lo')).body).toEqual({ text: 'ສະບາຍດີ' });
});

it('succeeds on a retry after a failure', async () => {
  translate.mockRejectedValueOnce(new Error('Test failure'));

  expect((await requestTranslation(director, 'en')).body.code).toBe('TRANSLATION_FAILED');
  expect((await requestTranslation(director, 'en')).body).toEqual({ text: 'lo to en' });
});

it('delivers messages while a translation is pending', async () => {
  let finishTranslation;
  translate.mockImplementationOnce(() => new Promise(resolve => (finishTranslation = resolve)));
  const response = requestTranslation(director, 'en');
  await vi.waitUntil(() => finishTranslation, WAIT_OPTIONS);

  expect(await sender.send({ text: 'Next' })).toMatchObject({ text: 'Next' });

  finishTranslation('Hello');
  await response;
});
