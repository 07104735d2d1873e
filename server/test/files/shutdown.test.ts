import { setTimeout } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { createLocalServer } from '../../dev/localServer.ts';
import { createClient } from '../support/client.ts';
import { WAIT_OPTIONS } from '../support/durations.ts';
import { createTestOrganisation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

/** Long enough for a server that does not wait for the upload to end its database pool. */
const WRITE_DURATION_MS = 500;

const server = await startTestServer();
const { orgId, member } = await createTestOrganisation(server);

it('finishes an upload without an open connection before it closes', async () => {
  const write = vi.fn(() => setTimeout(WRITE_DURATION_MS));
  const closingServer = await createLocalServer({
    databaseUrl: server.databaseUrl,
    storageDirectory: server.storageDirectory,
    overrides: { fileStorage: { write }, workerPool: server.dependencies.workerPool },
  });
  const client = createClient(closingServer, member.token, `/orgs/${orgId}`);
  const response = client.upload('note.txt', 'Text');
  await vi.waitUntil(() => write.mock.calls.length > 0, WAIT_OPTIONS);

  await closingServer.close();

  expect((await response).status).toBe(200);
});
