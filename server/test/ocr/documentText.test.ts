import { beforeEach, describe, expect, it } from 'vitest';
import { limits } from '../../src/limits.ts';
import {
  createApprovedDocument,
  createRegisteredDocument,
  createTestDocument,
  createTestOrganisation,
  getDocument,
  listAuditActions,
  listDocumentIds,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const TEXT = 'ແຜນສ້ອມແປງຂົວຂ້າມນ້ຳ';
const SEARCH_QUERY = `search=${encodeURIComponent('ສ້ອມແປງ')}`;

const server = await startTestServer();
let organisation, secretariat, member;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  ({ secretariat, member } = organisation);
});

function saveText(client, documentId, ocrText = TEXT, revision = 1) {
  return client.put(`/documents/${documentId}/text`, { ocrText, revision });
}

function editDocument(documentId, fields) {
  const edit = { direction: 'internal', title: 'Edited', revision: 1, ...fields };
  return secretariat.put(`/documents/${documentId}`, edit);
}

describe('text in the document form', () => {
  it('finds a registered document by a word of its text', async () => {
    const { id } = await createRegisteredDocument(organisation, { ocrText: TEXT });

    expect(await listDocumentIds(member, SEARCH_QUERY)).toEqual([id]);
  });

  it('keeps the text when an edit omits it', async () => {
    const { id } = await createTestDocument(secretariat, { ocrText: TEXT });

    await editDocument(id, {});

    expect(await getDocument(secretariat, id)).toMatchObject({ title: 'Edited', ocrText: TEXT });
  });

  it('removes the text when an edit leaves it blank', async () => {
    const { id } = await createTestDocument(secretariat, { ocrText: TEXT });

    await editDocument(id, { ocrText: ' ' });

    expect((await getDocument(secretariat, id)).ocrText).toBeNull();
  });
});

describe('saving text', () => {
  it('makes an approved document searchable', async () => {
    const { id } = await createApprovedDocument(organisation);

    await saveText(member, id);

    expect(await listDocumentIds(member, SEARCH_QUERY)).toEqual([id]);
  });

  it('writes an audit event', async () => {
    const { id } = await createRegisteredDocument(organisation);

    await saveText(secretariat, id);

    expect((await listAuditActions(member, id)).at(-1)).toBe('text_saved');
  });

  it('refuses a stale revision', async () => {
    const { id } = await createRegisteredDocument(organisation);
    await saveText(secretariat, id);

    expect((await saveText(member, id, 'Other text')).body.code).toBe('DOCUMENT_CHANGED');
  });

  it('accepts Lao text of the maximum length', async () => {
    const { id } = await createRegisteredDocument(organisation);

    expect((await saveText(member, id, 'ກ'.repeat(limits.ocrTextLength))).status).toBe(200);
  });

  it('refuses longer text', async () => {
    const { id } = await createRegisteredDocument(organisation);

    const { body } = await saveText(member, id, 'ກ'.repeat(limits.ocrTextLength + 1));

    expect(body).toMatchObject({ code: 'TEXT_TOO_LONG', params: { field: 'ocrText' } });
  });

  it('refuses a reader who neither owns nor registers the document', async () => {
    const { id } = await createRegisteredDocument(organisation, { isVisibleToAllUnits: true });

    expect((await saveText(organisation.financeMember, id)).status).toBe(403);
  });

  it("hides the document from another unit's member", async () => {
    const { id } = await createRegisteredDocument(organisation);

    expect((await saveText(organisation.financeMember, id)).status).toBe(404);
  });

  it('hides the document from another organisation', async () => {
    const { id } = await createRegisteredDocument(organisation);

    expect((await saveText((await createTestOrganisation(server)).admin, id)).status).toBe(404);
  });

  it('refuses an archived document', async () => {
    const { id } = await createRegisteredDocument(organisation);
    await organisation.admin.post(`/documents/${id}/archive`);

    expect((await saveText(member, id)).body.code).toBe('DOCUMENT_STATUS_CONFLICT');
  });
});
