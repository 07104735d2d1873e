import { expect, it, vi } from 'vitest';
import { createSession } from '../../src/modules/accounts/verifyCode.ts';
import { connectSocket, createClient } from '../support/client.ts';
import { DAY_MS, WAIT_OPTIONS } from '../support/durations.ts';
import { createTestUser } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function addTablet(user) {
  const token = await createSession(server.context, user.userId, {
    deviceId: 'tablet',
    deviceName: 'Tablet',
  });
  const { body } = await user.get('/me/sessions');
  return { token, userId: user.userId, sessionId: body.find(session => !session.isCurrent).id };
}

it('revokes the token on sign-out', async () => {
  const user = await createTestUser(server);

  await user.post('/auth/sign-out');

  expect((await user.get('/me')).status).toBe(401);
});

it('revokes another device of the same user', async () => {
  const user = await createTestUser(server);
  const tablet = await addTablet(user);

  await user.delete(`/me/sessions/${tablet.sessionId}`);

  expect((await createClient(server, tablet.token).get('/me')).status).toBe(401);
});

it('disconnects the socket of a revoked device', async () => {
  const user = await createTestUser(server);
  const tablet = await addTablet(user);
  const { socket } = await connectSocket(server, tablet);

  await user.delete(`/me/sessions/${tablet.sessionId}`);

  await vi.waitFor(() => expect(socket.connected).toBe(false), WAIT_OPTIONS);
});

it("does not revoke another user's device", async () => {
  const tablet = await addTablet(await createTestUser(server));
  const otherUser = await createTestUser(server);

  expect((await otherUser.delete(`/me/sessions/${tablet.sessionId}`)).status).toBe(404);
});

it('expires a session after 60 days without use', async () => {
  const user = await createTestUser(server);
  server.clock.advance(61 * DAY_MS);

  expect((await user.get('/me')).status).toBe(401);
});

it('refuses a socket with an unknown token', async () => {
  await expect(connectSocket(server, { token: 'unknown' })).rejects.toThrow('UNAUTHENTICATED');
});
