import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/client.ts';
import { sendDocumentEdit } from '../support/documentText.ts';
import {
  createTestOrganisation,
  getDocument,
  listDocumentIds,
  uploadTestFile,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  addSignature,
  createApprovedSigningDocument,
  createSigningDocument,
  getCurrentFile,
  openSignRequest,
  postCommand,
  postDecline,
  postSignature,
} from './support.ts';

const server = await startTestServer();
const organisation = await createTestOrganisation(server);
const { member: owner, director, minister, admin } = organisation;

/** An outgoing document that `director` has signed and that waits for `laterSigners`. */
async function createSignedDocument(...laterSigners) {
  const document = await createSigningDocument(organisation, [director, ...laterSigners], {
    direction: 'outgoing',
  });
  await addSignature(director, document);
  return document;
}

async function replaceFile({ documentId }) {
  return sendDocumentEdit(owner, documentId, { fileIds: [(await uploadTestFile(owner)).id] });
}

describe('a completed request', () => {
  it('lets an outgoing document be sent', async () => {
    const document = await createSignedDocument();

    expect((await postCommand(owner, document, 'mark-sent')).body.status).toBe('sent');
  });

  it('refuses a change of files', async () => {
    expect((await replaceFile(await createSignedDocument())).body.code).toBe('FILES_FROZEN');
  });

  it('accepts an edit that keeps the files', async () => {
    const { documentId } = await createSignedDocument();

    expect((await sendDocumentEdit(owner, documentId, { title: 'New title' })).status).toBe(200);
  });
});

describe('declining', () => {
  async function createRevisedDocument() {
    const document = await createSignedDocument(minister);
    await requireSuccess(postDecline(minister, document));
    await requireSuccess(postCommand(owner, document, 'revise'));
    return document;
  }

  it('needs a reason', async () => {
    const document = await createSigningDocument(organisation, [director]);

    expect((await postDecline(director, document, ' ')).body.code).toBe('FIELD_REQUIRED');
  });

  it('rejects the document', async () => {
    const document = await createSigningDocument(organisation, [director]);

    expect((await postDecline(director, document)).body.status).toBe('rejected');
  });

  it("refuses the other signer's late signature", async () => {
    const document = await createSigningDocument(organisation, [director, minister], {
      mode: 'parallel',
    });
    await requireSuccess(postDecline(director, document));

    expect((await postSignature(minister, document)).body.code).toBe('SIGN_REQUEST_DECLINED');
  });

  it('lets the owner revise from the unsigned file', async () => {
    const document = await createRevisedDocument();

    expect((await getCurrentFile(owner, document)).id).toBe(document.fileId);
  });

  it('keeps the unsigned and signed versions when the owner replaces the file', async () => {
    const document = await createRevisedDocument();

    await requireSuccess(replaceFile(document));

    expect((await getDocument(owner, document.documentId)).attachments).toHaveLength(3);
  });
});

describe('cancelling', () => {
  const cancelSigning = document => requireSuccess(postCommand(owner, document, 'cancel-signing'));

  it('completes again an approved document that the request reopened', async () => {
    const document = await createApprovedSigningDocument(organisation, [minister]);
    const whileSigning = await getDocument(owner, document.documentId);

    await cancelSigning(document);

    expect([whileSigning, await getDocument(owner, document.documentId)]).toMatchObject([
      { status: 'signing', isOpen: true },
      { status: 'approved', isOpen: false },
    ]);
  });

  it('does not let a partly signed document be sent', async () => {
    const document = await createSignedDocument(minister);
    await cancelSigning(document);

    expect((await postCommand(owner, document, 'mark-sent')).status).toBe(403);
  });

  it('keeps a late signature off the next request', async () => {
    const document = await createSigningDocument(organisation, [director]);
    await cancelSigning(document);
    await openSignRequest(owner, document, [director]);

    expect((await postSignature(director, document)).body.code).toBe('SIGN_REQUEST_WITHDRAWN');
  });

  it('keeps the signatures given so far for the next request', async () => {
    const document = await createSignedDocument(minister);
    await cancelSigning(document);
    const { id: fileId } = await getCurrentFile(owner, document);

    await openSignRequest(owner, { ...document, fileId }, [admin]);

    const { signRequest } = await getDocument(owner, document.documentId);
    expect(signRequest.earlierSignatures).toMatchObject([{ signerName: 'Director' }]);
  });
});

describe('archiving', () => {
  async function createArchivedDocument() {
    const document = await createSigningDocument(organisation, [director]);
    await requireSuccess(postCommand(admin, document, 'archive'));
    return document;
  }

  it("removes the signer's task", async () => {
    const { documentId } = await createArchivedDocument();

    expect(await listDocumentIds(director, 'task=sign')).not.toContain(documentId);
  });

  it('refuses a late signature', async () => {
    const response = await postSignature(director, await createArchivedDocument());

    expect(response.body.code).toBe('SIGN_REQUEST_WITHDRAWN');
  });
});
