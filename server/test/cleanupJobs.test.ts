import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { removeExpiredSignInRecords } from '../src/modules/accounts/removeExpiredSignInRecords.ts';
import { signInCodes } from '../src/modules/accounts/tables.ts';
import { readFileBytes } from '../src/modules/files/fileStore.ts';
import { removeOrphanedUploads } from '../src/modules/files/removeOrphanedUploads.ts';
import { removeExpiredIdempotencyKeys } from '../src/modules/idempotency/runOnce.ts';
import { idempotencyKeys } from '../src/modules/idempotency/tables.ts';
import { createClient } from './support/client.ts';
import { DAY_MS } from './support/durations.ts';
import {
  createEmail,
  createTestDocument,
  createTestOrganisation,
  uploadTestFile,
} from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();
const { secretariat } = await createTestOrganisation(server);

it('removes an upload that nothing has claimed for 31 days', async () => {
  const file = await uploadTestFile(secretariat);
  server.clock.advance(32 * DAY_MS);

  await removeOrphanedUploads(server.context);

  await expect(readFileBytes(server.context, file.id)).rejects.toThrow('missing from storage');
});

it('keeps an attached file', async () => {
  const file = await uploadTestFile(secretariat);
  await createTestDocument(secretariat, { fileIds: [file.id] });
  server.clock.advance(32 * DAY_MS);

  await removeOrphanedUploads(server.context);

  expect(await readFileBytes(server.context, file.id)).toHaveLength(file.sizeBytes);
});

it.each([
  [89, 1],
  [91, 0],
])('after %i days keeps %i of one idempotency key', async (ageDays, expectedCount) => {
  await server.database.delete(idempotencyKeys);
  await secretariat.post(
    '/documents',
    { direction: 'internal', title: 'Letter' },
    { 'idempotency-key': randomUUID() },
  );
  server.clock.advance(ageDays * DAY_MS);

  await removeExpiredIdempotencyKeys(server.context);

  expect(await server.database.$count(idempotencyKeys)).toBe(expectedCount);
});

it('removes sign-in codes after a day', async () => {
  await createClient(server).post('/auth/request', { email: createEmail() });
  server.clock.advance(2 * DAY_MS);

  await removeExpiredSignInRecords(server.context);

  expect(await server.database.$count(signInCodes)).toBe(0);
});
