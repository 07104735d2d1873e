import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import {
  countAuditEvents,
  createSubmittedDocument,
  createTestOrganisation,
  getPendingApprovalId,
  listDocumentIds,
} from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();
const fields = { direction: 'internal', title: 'Letter' };
let organisation, headers;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  headers = { 'idempotency-key': randomUUID() };
});

it('replays the original success of an approval', async () => {
  const { id } = await createSubmittedDocument(organisation);
  const path = `/approvals/${await getPendingApprovalId(organisation.member, id)}/approve`;
  const original = await organisation.divisionHead.post(path, {}, headers);

  const replay = await organisation.divisionHead.post(path, {}, headers);

  expect(replay).toMatchObject({ status: 200, body: original.body });
  expect(await countAuditEvents(organisation.member, id, 'approved')).toBe(1);
});

it('creates one document for concurrent requests with one key', async () => {
  await Promise.all(
    Array.from({ length: 30 }, () => organisation.secretariat.post('/documents', fields, headers)),
  );

  expect(await listDocumentIds(organisation.secretariat)).toHaveLength(1);
});

it('lets a refused request be repeated with the same key', async () => {
  await organisation.secretariat.post('/documents', { ...fields, direction: 'incoming' }, headers);

  expect((await organisation.secretariat.post('/documents', fields, headers)).status).toBe(200);
});

it('refuses a key that was used on another route', async () => {
  const { body } = await organisation.secretariat.post('/documents', fields, headers);

  const response = await organisation.secretariat.post(`/documents/${body.id}/submit`, {}, headers);

  expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
});

it("does not replay another user's response", async () => {
  const original = await organisation.secretariat.post('/documents', fields, headers);

  const response = await organisation.admin.post('/documents', fields, headers);

  expect(response.body.id).not.toBe(original.body.id);
});
