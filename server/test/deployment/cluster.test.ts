import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { connectSocket } from '../support/client.ts';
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
