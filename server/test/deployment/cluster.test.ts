import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { expect, it, vi } from 'vitest';
import { connectChat, createTestGroup } from '../support/chat.ts';
import { connectSocket, requireSuccess } from '../support/client.ts';
import { createEmail, createTestDocument, uploadTestFile } from '../support/factories.ts';
import { createDeployment, WAIT } from './support/deployment.ts';

const deployment = await createDeployment();
// Both processes find an empty database, so they race to migrate it.
const [first, second] = await Promise.all([deployment.startNode(), deployment.startNode()]);
const admin = await deployment.createOrganisation(first);

function connectToSecondNode(user) {
  return connectSocket({ url: second.url, ca: deployment.ca }, user);
}

it('delivers an event to a socket on another process', async () => {
  const { events } = await connectToSecondNode(admin);

  const { id } = await createTestDocument(admin.on(first));

  await vi.waitFor(
    () => expect(events).toMatchObject([{ name: 'document:status', payload: { documentId: id } }]),
    WAIT,
  );
});

it('serves a file that another process stored', async () => {
  const file = await uploadTestFile(admin.on(first));
  const { id } = await createTestDocument(admin.on(first), { fileIds: [file.id] });

  expect((await admin.on(second).get(`/documents/${id}/files/${file.id}/pages/1`)).status).toBe(
    200,
  );
});

it('ends a session on every process', async () => {
  const session = await deployment.signIn(first, createEmail());
  const { socket } = await connectToSecondNode(session);

  await first.createClient(session.token).post('/auth/sign-out');

  expect((await second.createClient(session.token).get('/me')).status).toBe(401);
  await vi.waitFor(() => expect(socket.connected).toBe(false), WAIT);
});

it('counts sign-in requests across processes', async () => {
  const email = createEmail();

  const responses = await Promise.all(
    [first, second, first, second, first, second].map(node =>
      node.createClient().post('/auth/request', { email }),
    ),
  );

  expect(responses.map(response => response.status).sort()).toEqual([200, 200, 200, 200, 200, 429]);
});

it('applies a request once when both processes receive it', async () => {
  const headers = { 'idempotency-key': randomUUID() };

  const responses = await Promise.all(
    [first, second].map(node =>
      admin.on(node).post('/documents', { direction: 'internal', title: 'Letter' }, headers),
    ),
  );

  expect(responses[1]).toMatchObject({ status: 200, body: responses[0].body });
});

async function admitColleague() {
  const colleague = await deployment.signIn(first, createEmail());
  const client = first.createClient(colleague.token);
  await client.put('/me', { displayName: 'Colleague', language: 'en' });
  await client.post('/me/join-requests', { orgId: admin.orgId });
  const [request] = (await admin.on(first).get('/join-requests')).body.items;
  await admin
    .on(first)
    .post(`/join-requests/${request.id}/approve`, { unitId: admin.unitId, role: 'member' });
  return colleague;
}

it('delivers a chat message to a socket on another process', async () => {
  const colleague = await admitColleague();
  const group = await createTestGroup(admin.on(first), [colleague]);
  const { events } = await connectToSecondNode(colleague);
  const chat = await connectChat(
    { url: first.url, ca: deployment.ca },
    admin,
    admin.orgId,
    group.id,
  );

  await chat.send({ text: 'Hello' });

  await vi.waitFor(
    () =>
      expect(events.at(-1)).toMatchObject({
        name: 'message:new',
        payload: { message: { text: 'Hello' } },
      }),
    WAIT,
  );
});

it('sends a scheduled meeting reminder once', async () => {
  // A meeting ends on the day that it starts, so the organisation gets a zone where it is morning.
  const timeZone = ['Asia/Vientiane', 'Europe/London', 'America/Chicago', 'Pacific/Auckland'].find(
    zone => DateTime.now().setZone(zone).hour < 20,
  );
  const settings = await requireSuccess(admin.on(first).get('/attendance/settings'));
  await requireSuccess(admin.on(first).put('/attendance/settings', { ...settings, timeZone }));
  const start = DateTime.now().setZone(timeZone).plus({ minutes: 10 });
  const times = {
    date: start.toISODate(),
    startTime: start.toFormat('HH:mm'),
    endTime: start.plus({ hours: 1 }).toFormat('HH:mm'),
  };

  await requireSuccess(admin.on(first).post('/meetings', { title: 'Review', ...times }));

  const listReminders = async () =>
    (await admin.on(second).get('/notifications')).body.items.filter(
      ({ kind }) => kind === 'meeting_reminder',
    );
  await vi.waitFor(async () => expect(await listReminders()).toHaveLength(1), {
    timeout: 90_000,
    interval: 1000,
  });
});
