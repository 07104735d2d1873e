import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { auditEvents, documents } from '../../src/modules/documents/tables.ts';
import { notifications } from '../../src/modules/notifications/tables.ts';
import { loadMemberContext } from '../../src/modules/organisations/memberContext.ts';
import { cancelSignRequestsOfMember } from '../../src/modules/signatures/manageSignRequest.ts';
import { requireSuccess } from '../support/client.ts';
import {
  createApprovedDocument,
  createTestOrganisation,
  getDocument,
  listAuditActions,
  listDocumentIds,
  uploadTestFile,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  addSignature,
  createDocumentWithFile,
  createPlacement,
  createSigningDocument,
  downloadCurrentFile,
  getCurrentFile,
  openSignRequest,
  postDecline,
  postSignature,
  postSignRequest,
  verifySignatures,
} from './support.ts';

const server = await startTestServer();
const organisation = await createTestOrganisation(server);
const { member: owner, director, minister, financeMember, secretariat, admin } = organisation;

async function getDocumentRow({ documentId }) {
  return (await server.database.select().from(documents).where(eq(documents.id, documentId)))[0];
}

async function listNotifiedIds({ documentId }, kind) {
  const rows = await server.database
    .select()
    .from(notifications)
    .where(and(eq(notifications.documentId, documentId), eq(notifications.kind, kind)));
  return rows.map(row => row.userId);
}

function postCommand(client, { documentId }, command) {
  return client.post(`/documents/${documentId}/${command}`);
}

async function putFileIds({ documentId }, fileIds) {
  const { revision } = await getDocument(owner, documentId);
  return owner.put(`/documents/${documentId}`, {
    direction: 'internal',
    title: 'New title',
    revision,
    fileIds,
  });
}

async function createApprovedSigningDocument() {
  const { id: fileId } = await uploadTestFile(owner);
  const { id: documentId } = await createApprovedDocument(organisation, { fileIds: [fileId] });
  return openSignRequest(owner, { documentId, fileId }, [minister]);
}

describe('requesting signatures', () => {
  it('moves the document to signing and notifies only the first sequential signer', async () => {
    const document = await createSigningDocument(organisation, [director, minister]);

    expect((await getDocument(owner, document.documentId)).status).toBe('signing');
    expect(await listNotifiedIds(document, 'signature_requested')).toEqual([director.userId]);
  });

  it('is refused for anyone but the owner', async () => {
    const document = await createDocumentWithFile(organisation);

    expect((await postSignRequest(secretariat, document, [director])).body.code).toBe('FORBIDDEN');
  });

  it('is refused for a signer from another organisation', async () => {
    const outsider = (await createTestOrganisation(server)).minister;

    const response = await postSignRequest(owner, await createDocumentWithFile(organisation), [
      outsider,
    ]);

    expect(response.body.code).toBe('MEMBER_UNKNOWN');
  });

  it('is refused for a file that is not attached to the document', async () => {
    const { documentId } = await createDocumentWithFile(organisation);
    const { id: fileId } = await uploadTestFile(financeMember);

    expect((await postSignRequest(owner, { documentId, fileId }, [director])).body.code).toBe(
      'FILE_UNKNOWN',
    );
  });

  it('lets a signer from another unit read the document', async () => {
    const { documentId } = await createSigningDocument(organisation, [director, financeMember]);

    expect((await financeMember.get(`/documents/${documentId}`)).status).toBe(200);
  });
});

describe('sequential signing', () => {
  it('refuses the second signer and names the first', async () => {
    const document = await createSigningDocument(organisation, [director, minister]);

    expect((await postSignature(minister, document)).body).toEqual({
      code: 'SIGNER_NOT_DUE',
      params: { name: 'Director' },
    });
  });

  it('passes the task to the next signer', async () => {
    const document = await createSigningDocument(organisation, [director, minister]);
    expect(await listDocumentIds(minister, 'task=sign')).not.toContain(document.documentId);

    await addSignature(director, document);

    expect(await listDocumentIds(minister, 'task=sign')).toContain(document.documentId);
    expect(await listDocumentIds(director, 'task=sign')).not.toContain(document.documentId);
    expect(await listNotifiedIds(document, 'signature_due')).toEqual([minister.userId]);
  });

  it('shows the progress in the list', async () => {
    const document = await createSigningDocument(organisation, [director, minister]);
    await addSignature(director, document);

    const { items } = await requireSuccess(owner.get('/documents'));

    expect(items.find(item => item.id === document.documentId).signing).toEqual({
      status: 'open',
      signedCount: 1,
      signerCount: 2,
    });
  });
});

describe('signing', () => {
  it('returns a registered document to registered and completes it', async () => {
    const document = await createSigningDocument(organisation, [director]);

    await addSignature(director, document);

    expect(await getDocumentRow(document)).toMatchObject({
      status: 'registered',
      completedAt: expect.any(Date),
    });
  });

  it('returns an approved document to approved', async () => {
    expect((await addSignature(minister, await createApprovedSigningDocument())).status).toBe(
      'approved',
    );
  });

  it.each([
    ['a reader who is not a signer', admin, 403],
    ['a member of another unit', financeMember, 404],
  ])('is refused for %s', async (_name, user, expectedStatus) => {
    const document = await createSigningDocument(organisation, [director]);

    expect((await postSignature(user, document)).status).toBe(expectedStatus);
  });

  it('is refused for a member of another organisation', async () => {
    const document = await createSigningDocument(organisation, [director]);

    expect(
      (await postSignature((await createTestOrganisation(server)).admin, document)).status,
    ).toBe(404);
  });

  it.each([
    ['a page that does not exist', { placement: { ...createPlacement(), pageNumber: 2 } }],
    ['a mark that leaves the page', { placement: { ...createPlacement(), x: 0.9 } }],
    ['a drawing that is one dot', { strokes: [[{ x: 5, y: 5 }]] }],
  ])('refuses %s', async (_name, fields) => {
    const document = await createSigningDocument(organisation, [director]);

    expect((await postSignature(director, document, fields)).body.code).toBe('VALIDATION_FAILED');
  });

  it("refuses a mark on top of another signer's", async () => {
    const document = await createSigningDocument(organisation, [director, minister], {
      mode: 'parallel',
    });
    await addSignature(minister, document);

    expect((await postSignature(director, document)).body).toEqual({
      code: 'SIGNATURE_OVERLAPS',
      params: { name: 'Minister' },
    });
  });

  it('refuses a second signature from one signer', async () => {
    const document = await createSigningDocument(organisation, [director, minister]);
    await addSignature(director, document);

    expect((await postSignature(director, document)).body.code).toBe('SIGN_REQUEST_ANSWERED');
  });

  it('answers a replay with the original success and one audit event', async () => {
    const document = await createSigningDocument(organisation, [director]);
    const headers = { 'idempotency-key': randomUUID() };
    const first = await requireSuccess(postSignature(director, document, {}, headers));

    const replay = await requireSuccess(postSignature(director, document, {}, headers));

    expect(replay).toEqual(first);
    expect(
      (await listAuditActions(owner, document.documentId)).filter(action => action === 'signed'),
    ).toHaveLength(1);
  });

  it('rolls back if storage fails, and completes on a retry', async () => {
    const document = await createSigningDocument(organisation, [director]);
    const headers = { 'idempotency-key': randomUUID() };
    vi.spyOn(server.dependencies.fileStorage, 'write').mockRejectedValueOnce(new Error('ENOSPC'));

    expect((await postSignature(director, document, {}, headers)).status).toBe(500);
    expect((await getDocument(owner, document.documentId)).signRequest).toMatchObject({
      status: 'open',
      signedCount: 0,
      currentFileId: document.fileId,
    });
    expect((await postSignature(director, document, {}, headers)).body.status).toBe('registered');
  });

  it('completes once when the last two parallel signers submit together, 50 times', async () => {
    for (let round = 0; round < 50; round += 1) {
      const document = await createSigningDocument(organisation, [director, minister], {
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
  }, 180_000);
});

describe('a signed document', () => {
  it('can be sent if it is outgoing', async () => {
    const document = await createSigningDocument(organisation, [minister], {
      direction: 'outgoing',
    });
    await addSignature(minister, document);

    expect((await postCommand(owner, document, 'mark-sent')).body.status).toBe('sent');
  });

  it('cannot be sent while a signature is missing', async () => {
    const document = await createSigningDocument(organisation, [director, minister], {
      direction: 'outgoing',
    });
    await addSignature(director, document);
    await requireSuccess(postCommand(owner, document, 'cancel-signing'));

    expect((await postCommand(owner, document, 'mark-sent')).status).toBe(403);
  });

  it('refuses a change of files', async () => {
    const document = await createSigningDocument(organisation, [director]);
    await addSignature(director, document);

    expect((await putFileIds(document, [(await uploadTestFile(owner)).id])).body.code).toBe(
      'FILES_FROZEN',
    );
  });

  it('accepts an edit that keeps its files', async () => {
    const document = await createSigningDocument(organisation, [director]);
    await addSignature(director, document);

    expect((await putFileIds(document, [(await getCurrentFile(owner, document)).id])).status).toBe(
      200,
    );
  });
});

describe('declining', () => {
  it('needs a reason', async () => {
    const document = await createSigningDocument(organisation, [director]);

    expect((await postDecline(director, document, ' ')).body.code).toBe('FIELD_REQUIRED');
  });

  it("rejects the document and refuses the other signer's late signature", async () => {
    const document = await createSigningDocument(organisation, [director, minister], {
      mode: 'parallel',
    });

    expect((await postDecline(director, document)).body.status).toBe('rejected');
    expect((await postSignature(minister, document)).body.code).toBe('SIGN_REQUEST_DECLINED');
  });

  it('lets the owner revise from the unsigned file and replace it', async () => {
    const document = await createSigningDocument(organisation, [director, minister]);
    await addSignature(director, document);
    await requireSuccess(postDecline(minister, document));

    await requireSuccess(postCommand(owner, document, 'revise'));

    expect((await getCurrentFile(owner, document)).id).toBe(document.fileId);
    await requireSuccess(putFileIds(document, [(await uploadTestFile(owner)).id]));
    expect((await getDocument(owner, document.documentId)).attachments).toHaveLength(3);
  });
});

describe('cancelling', () => {
  it('restores the status and completion time', async () => {
    const document = await createApprovedSigningDocument();
    expect((await getDocumentRow(document)).completedAt).toBeNull();

    await requireSuccess(postCommand(owner, document, 'cancel-signing'));

    expect(await getDocumentRow(document)).toMatchObject({
      status: 'approved',
      completedAt: expect.any(Date),
    });
  });

  it('keeps a late signature off the next request', async () => {
    const document = await createSigningDocument(organisation, [director]);
    await requireSuccess(postCommand(owner, document, 'cancel-signing'));
    await openSignRequest(owner, document, [director]);

    expect((await postSignature(director, document)).body.code).toBe('SIGN_REQUEST_WITHDRAWN');
  });

  it('keeps the signatures given so far for the next request', async () => {
    const document = await createSigningDocument(organisation, [director, minister]);
    await addSignature(director, document);
    await requireSuccess(postCommand(owner, document, 'cancel-signing'));

    await openSignRequest(
      owner,
      { ...document, fileId: (await getCurrentFile(owner, document)).id },
      [admin],
    );

    expect(
      (await getDocument(owner, document.documentId)).signRequest.earlierSignatures,
    ).toMatchObject([{ signerName: 'Director' }]);
  });

  it('happens when the document is archived', async () => {
    const document = await createSigningDocument(organisation, [director]);

    await requireSuccess(postCommand(admin, document, 'archive'));

    expect(await listDocumentIds(director, 'task=sign')).not.toContain(document.documentId);
    expect((await postSignature(director, document)).body.code).toBe('SIGN_REQUEST_WITHDRAWN');
  });

  it('happens when a pending signer is removed, and tells the owner', async () => {
    const waitingDocument = await createSigningDocument(organisation, [director, secretariat]);
    const answeredDocument = await createSigningDocument(organisation, [secretariat, director]);
    await addSignature(secretariat, answeredDocument);

    await cancelSignRequestsOfMember(
      await loadMemberContext(server.context, organisation.orgId, admin.userId),
      secretariat.userId,
    );

    expect((await getDocumentRow(waitingDocument)).status).toBe('registered');
    expect(await listNotifiedIds(waitingDocument, 'signing_cancelled')).toContain(owner.userId);
    expect((await getDocumentRow(answeredDocument)).status).toBe('signing');
  });
});

describe('reminding', () => {
  it('notifies the signer whose turn it is', async () => {
    const document = await createSigningDocument(organisation, [director, minister]);

    await requireSuccess(postCommand(owner, document, 'remind-signers'));

    expect(await listNotifiedIds(document, 'signature_reminder')).toEqual([director.userId]);
  });

  it('is allowed once an hour', async () => {
    const document = await createSigningDocument(organisation, [director]);
    await requireSuccess(postCommand(owner, document, 'remind-signers'));

    expect((await postCommand(owner, document, 'remind-signers')).body.code).toBe(
      'SIGNERS_ALREADY_REMINDED',
    );
    server.clock.advance(60 * 60 * 1000);
    expect((await postCommand(owner, document, 'remind-signers')).status).toBe(200);
  });
});
