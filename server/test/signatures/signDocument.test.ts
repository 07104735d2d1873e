import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { auditEvents } from '../../src/modules/documents/tables.ts';
import { listItems, requireSuccess } from '../support/client.ts';
import {
  countAuditEvents,
  createTestOrganisation,
  getDocument,
  listDocumentIds,
} from '../support/factories.ts';
import { listNotifiedIds } from '../support/notifications.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  addSignature,
  createApprovedSigningDocument,
  createPlacement,
  createSigningDocument,
  downloadCurrentFile,
  postSignature,
  verifySignatures,
} from './support.ts';

const server = await startTestServer();
const organisation = await createTestOrganisation(server);
const otherOrganisation = await createTestOrganisation(server);
const { member: owner, director, minister, financeMember, admin } = organisation;
let document;

describe('with two signers in sequence', () => {
  const hasSignTask = async signer =>
    (await listDocumentIds(signer, 'task=sign')).includes(document.documentId);

  beforeEach(async () => {
    document = await createSigningDocument(organisation, [director, minister]);
  });

  it('refuses the second signer and names the first', async () => {
    expect((await postSignature(minister, document)).body).toEqual({
      code: 'SIGNER_NOT_DUE',
      params: { name: 'Director' },
    });
  });

  it('gives the task to the first signer only', async () => {
    expect([await hasSignTask(director), await hasSignTask(minister)]).toEqual([true, false]);
  });

  it('passes the task to the next signer', async () => {
    await addSignature(director, document);

    expect([await hasSignTask(director), await hasSignTask(minister)]).toEqual([false, true]);
  });

  it('notifies the next signer', async () => {
    await addSignature(director, document);

    expect(await listNotifiedIds(server, document, 'signature_due')).toEqual([minister.userId]);
  });

  it('shows the progress in the list', async () => {
    await addSignature(director, document);

    const items = await listItems(owner, '/documents');

    expect(items.find(item => item.id === document.documentId).signing).toEqual({
      status: 'open',
      signedCount: 1,
      signerCount: 2,
    });
  });

  it('refuses a second signature from one signer', async () => {
    await addSignature(director, document);

    expect((await postSignature(director, document)).body.code).toBe('SIGN_REQUEST_ANSWERED');
  });

  it("refuses a mark on top of another signer's", async () => {
    await addSignature(director, document);

    expect((await postSignature(minister, document)).body).toEqual({
      code: 'SIGNATURE_OVERLAPS',
      params: { name: 'Director' },
    });
  });
});

describe('with one signer', () => {
  let headers;

  function signWithFailingStorage() {
    vi.spyOn(server.dependencies.fileStorage, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
    return postSignature(director, document, {}, headers);
  }

  beforeEach(async () => {
    document = await createSigningDocument(organisation, [director]);
    headers = { 'idempotency-key': randomUUID() };
  });

  it('returns a registered document to registered and completes it', async () => {
    await addSignature(director, document);

    expect(await getDocument(owner, document.documentId)).toMatchObject({
      status: 'registered',
      isOpen: false,
    });
  });

  it.each([
    ['a reader who is not a signer', admin, 403],
    ['a member of another unit', financeMember, 404],
    ['an admin of another organisation', otherOrganisation.admin, 404],
  ])('refuses %s', async (_name, user, expectedStatus) => {
    expect((await postSignature(user, document)).status).toBe(expectedStatus);
  });

  it.each([
    ['a page that does not exist', { placement: { ...createPlacement(), pageNumber: 2 } }],
    ['a mark that leaves the page', { placement: { ...createPlacement(), x: 0.9 } }],
    ['a drawing that is one dot', { strokes: [[{ x: 5, y: 5 }]] }],
  ])('refuses %s', async (_name, fields) => {
    expect((await postSignature(director, document, fields)).body.code).toBe('VALIDATION_FAILED');
  });

  it('answers a replay with the original success and one audit event', async () => {
    const original = await requireSuccess(postSignature(director, document, {}, headers));

    const replay = await requireSuccess(postSignature(director, document, {}, headers));

    expect(replay).toEqual(original);
    expect(await countAuditEvents(owner, document.documentId, 'signed')).toBe(1);
  });

  it('rolls back if storage fails', async () => {
    expect((await signWithFailingStorage()).status).toBe(500);
    expect((await getDocument(owner, document.documentId)).signRequest).toMatchObject({
      status: 'open',
      signedCount: 0,
      currentFileId: document.fileId,
    });
  });

  it('completes on a retry after storage has failed', async () => {
    await signWithFailingStorage();

    expect((await postSignature(director, document, {}, headers)).body.status).toBe('registered');
  });
});

it('returns an approved document to approved', async () => {
  document = await createApprovedSigningDocument(organisation, [minister]);

  expect((await addSignature(minister, document)).status).toBe('approved');
});

it('completes once when the last two parallel signers submit together, 50 times', async () => {
  for (let round = 0; round < 50; round += 1) {
    document = await createSigningDocument(organisation, [director, minister], {
      mode: 'parallel',
    });

    const states = await Promise.all([
      addSignature(director, document, 0),
      addSignature(minister, document, 1),
    ]);

    expect(states.map(state => state.status).sort()).toEqual(['registered', 'signing']);
    expect(await verifySignatures(await downloadCurrentFile(owner, document))).toMatchObject([
      { isValid: true },
      { isValid: true },
    ]);
    const isCompletion = and(
      eq(auditEvents.documentId, document.documentId),
      eq(auditEvents.action, 'signed'),
      isNotNull(auditEvents.newStatus),
    );
    expect(await server.database.$count(auditEvents, isCompletion)).toBe(1);
  }
}, 300_000);
