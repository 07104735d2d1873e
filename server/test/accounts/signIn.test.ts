import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { parseRecipient } from '../../src/modules/accounts/recipient.ts';
import { sessions, signInCodes } from '../../src/modules/accounts/tables.ts';
import { createClient, requireSuccess } from '../support/client.ts';
import { MINUTE_MS } from '../support/durations.ts';
import { createEmail } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const client = createClient(server);

async function requestCode(recipient = { email: createEmail() }) {
  const { id } = await requireSuccess(client.post('/auth/request', recipient));
  return { id, code: server.senders.sentCodes.at(-1).code };
}

function verifyCode(request) {
  return client.post('/auth/verify', {
    ...request,
    deviceId: randomUUID(),
    deviceName: 'Test phone',
  });
}

describe('recipients', () => {
  it.each([
    '020 5555 0123',
    '2055550123',
    '+856 20 5555 0123',
    '008562055550123',
    '໐໒໐ ໕໕໕໕ ໐໑໒໓',
    '020-5555-0123',
  ])('reads %s as one phone number', phone => {
    expect(parseRecipient({ phone }).address).toBe('+8562055550123');
  });

  it('refuses an incomplete phone number', async () => {
    expect((await client.post('/auth/request', { phone: '020 55' })).body.code).toBe(
      'PHONE_INVALID',
    );
  });

  it('ignores the case and outer spaces of an email address', async () => {
    const first = await verifyCode(await requestCode({ email: 'noy@example.la' }));

    const second = await verifyCode(await requestCode({ email: ' Noy@Example.LA ' }));

    expect(second.body.user.id).toBe(first.body.user.id);
  });
});

describe('one-time codes', () => {
  it('signs a new user in by phone', async () => {
    const { body } = await verifyCode(await requestCode({ phone: '020 5555 0199' }));

    const account = await createClient(server, body.token).get('/me');

    expect(account.body).toMatchObject({
      user: { phone: '+8562055550199', displayName: '' },
      memberships: [],
    });
  });

  it('accepts a code once', async () => {
    const request = await requestCode();

    const responses = await Promise.all([verifyCode(request), verifyCode(request)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
  });

  it('expires a code after 10 minutes', async () => {
    const request = await requestCode();
    server.clock.advance(10 * MINUTE_MS);

    expect((await verifyCode(request)).body.code).toBe('CODE_EXPIRED');
  });

  it('reports the remaining attempts after a wrong code', async () => {
    const { id } = await requestCode();

    expect((await verifyCode({ id, code: 'wrong' })).body).toEqual({
      code: 'CODE_INCORRECT',
      params: { remainingCount: 4 },
    });
  });

  it('refuses the right code after five wrong ones', async () => {
    const request = await requestCode();
    await Promise.all(
      Array.from({ length: 5 }, () => verifyCode({ id: request.id, code: 'wrong' })),
    );

    expect((await verifyCode(request)).body.code).toBe('CODE_LOCKED');
  });

  it('stores neither the code nor the token', async () => {
    const request = await requestCode();
    const { body } = await verifyCode(request);

    const rows = [
      ...(await server.database.select().from(signInCodes)),
      ...(await server.database.select().from(sessions)),
    ];

    const storedValues = rows.flatMap(Object.values);
    expect(storedValues).not.toContain(request.code);
    expect(storedValues).not.toContain(body.token);
  });
});

describe('request limits', () => {
  it('refuses a sixth request for one recipient within 15 minutes', async () => {
    const recipient = { email: createEmail() };

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => client.post('/auth/request', recipient)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 200, 200, 200, 200, 429,
    ]);
  });

  it('accepts many recipients from one IP address', async () => {
    const responses = await Promise.all(
      Array.from({ length: 60 }, () => client.post('/auth/request', { email: createEmail() })),
    );

    expect(responses.filter(response => response.status !== 200)).toEqual([]);
  });

  it('reports a failed delivery', async () => {
    vi.spyOn(server.senders.mailer, 'send').mockRejectedValueOnce(new Error('SMTP unavailable'));

    const response = await client.post('/auth/request', { email: createEmail() });

    expect(response).toMatchObject({ status: 503, body: { code: 'CODE_DELIVERY_FAILED' } });
  });
});
