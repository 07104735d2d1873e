import { describe, expect, it } from 'vitest';
import { createKannelSmsSender } from '../../src/adapters/kannelSmsSender.ts';
import { createNtfyPushSender } from '../../src/adapters/ntfyPushSender.ts';
import { parseConfig, serverConfigSchema } from '../../src/config.ts';
import { startHttpStub } from '../support/httpStub.ts';

describe('Kannel', () => {
  const createSender = stub =>
    createKannelSmsSender({
      url: `${stub.url}/cgi-bin/sendsms`,
      username: 'office',
      password: 'p&ss',
    });

  it('sends Lao text as UCS-2, with the plus sign of the number intact', async () => {
    const stub = await startHttpStub(202);

    await createSender(stub).send('+8562055550123', 'ລະຫັດ 123456');

    expect(Object.fromEntries(stub.requests[0].url.searchParams)).toEqual({
      username: 'office',
      password: 'p&ss',
      to: '+8562055550123',
      text: 'ລະຫັດ 123456',
      coding: '2',
      charset: 'UTF-8',
    });
  });

  it.each([403, 503])('rejects on status %i without quoting the URL', async status => {
    const sending = createSender(await startHttpStub(status)).send('+8562055550123', 'Code 123456');

    await expect(sending).rejects.toThrow(new Error(`Kannel answered with status ${status}`));
  });
});

describe('ntfy', () => {
  it("posts to the user's topic", async () => {
    const stub = await startHttpStub(200);
    const sender = createNtfyPushSender({ url: stub.url, secret: 'secret' });

    await sender.send('user-a', 'Title', 'Body', {});

    expect(JSON.parse(stub.requests[0].body)).toEqual({
      topic: sender.getSubscription('user-a').topic,
      title: 'Title',
      message: 'Body',
    });
  });

  it('derives a different topic for each user and secret', () => {
    const getTopic = (secret, userId) =>
      createNtfyPushSender({ url: '', secret }).getSubscription(userId).topic;

    expect(new Set([getTopic('one', 'a'), getTopic('one', 'b'), getTopic('two', 'a')]).size).toBe(
      3,
    );
  });

  it('rejects when it is rate-limited', async () => {
    const sender = createNtfyPushSender({ url: (await startHttpStub(429)).url, secret: 'secret' });

    await expect(sender.send('user-a', 'Title', 'Body', {})).rejects.toThrow('429');
  });
});

it.each(['KANNEL_URL', 'NTFY_URL', 'S3_ENDPOINT', 'LANGUAGE_MODEL_URL'])(
  'refuses a plain-HTTP %s that is not on loopback',
  name => {
    expect(() => parseConfig(serverConfigSchema, { [name]: 'http://service.example.la' })).toThrow(
      `${name}: must use https://`,
    );
  },
);
