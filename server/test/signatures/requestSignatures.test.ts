import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/client.ts';
import { HOUR_MS } from '../support/durations.ts';
import { createTestOrganisation, getDocument, uploadTestFile } from '../support/factories.ts';
import { listNotifiedIds } from '../support/notifications.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  createDocumentToSign,
  createSigningDocument,
  postCommand,
  postSignRequest,
} from './support.ts';

const server = await startTestServer();
const organisation = await createTestOrganisation(server);
const { member: owner, director, minister, financeMember, secretariat } = organisation;

describe('requesting signatures', () => {
  it('moves the document to signing', async () => {
    const { documentId } = await createSigningDocument(organisation, [director]);

    expect((await getDocument(owner, documentId)).status).toBe('signing');
  });

  it('notifies only the first sequential signer', async () => {
    const document = await createSigningDocument(organisation, [director, minister]);

    expect(await listNotifiedIds(server, document, 'signature_requested')).toEqual([
      director.userId,
    ]);
  });

  it('is refused for anyone but the owner', async () => {
    const document = await createDocumentToSign(organisation);

    expect((await postSignRequest(secretariat, document, [director])).body.code).toBe('FORBIDDEN');
  });

  it('is refused for a signer from another organisation', async () => {
    const outsider = (await createTestOrganisation(server)).minister;
    const document = await createDocumentToSign(organisation);

    expect((await postSignRequest(owner, document, [outsider])).body.code).toBe('MEMBER_UNKNOWN');
  });

  it('is refused for a file that is not attached to the document', async () => {
    const { documentId } = await createDocumentToSign(organisation);
    const { id: fileId } = await uploadTestFile(financeMember);

    const response = await postSignRequest(owner, { documentId, fileId }, [director]);

    expect(response.body.code).toBe('FILE_UNKNOWN');
  });

  it('lets a signer from another unit read the document', async () => {
    const { documentId } = await createSigningDocument(organisation, [director, financeMember]);

    expect((await financeMember.get(`/documents/${documentId}`)).status).toBe(200);
  });
});

describe('a reminder', () => {
  async function createRemindedDocument() {
    const document = await createSigningDocument(organisation, [director, minister]);
    await requireSuccess(postCommand(owner, document, 'remind-signers'));
    return document;
  }

  it('notifies the signer whose turn it is', async () => {
    const document = await createRemindedDocument();

    expect(await listNotifiedIds(server, document, 'signature_reminder')).toEqual([
      director.userId,
    ]);
  });

  it('is refused within an hour of the previous one', async () => {
    const response = await postCommand(owner, await createRemindedDocument(), 'remind-signers');

    expect(response.body.code).toBe('SIGNERS_ALREADY_REMINDED');
  });

  it('is accepted an hour after the previous one', async () => {
    const document = await createRemindedDocument();
    server.clock.advance(HOUR_MS);

    expect((await postCommand(owner, document, 'remind-signers')).status).toBe(200);
  });
});
