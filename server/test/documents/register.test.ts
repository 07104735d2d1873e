import { beforeEach, describe, expect, it } from 'vitest';
import {
  createTestDocument,
  createTestOrganisation,
  getDocument,
  listAuditActions,
  listDocumentIds,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let organisation, secretariat, member;

beforeEach(async () => {
  server.clock.set('2027-12-31T03:00:00Z');
  organisation = await createTestOrganisation(server);
  ({ secretariat, member } = organisation);
});

describe('register numbers', () => {
  it('numbers each direction separately', async () => {
    await createTestDocument(secretariat, { direction: 'internal' });

    expect(await createTestDocument(secretariat, { direction: 'outgoing' })).toMatchObject({
      status: 'registered',
      refNo: '0001/ຂອ',
    });
  });

  it('leaves no gap or duplicate under concurrency', async () => {
    const documents = await Promise.all(
      Array.from({ length: 30 }, () => createTestDocument(secretariat)),
    );

    const numbers = documents.map(document => parseInt(document.refNo)).sort((a, b) => a - b);
    expect(numbers).toEqual(Array.from({ length: 30 }, (_, index) => index + 1));
  });

  it('skips a number that was typed', async () => {
    await createTestDocument(secretariat, { refNo: '1/ພນ' });

    expect((await createTestDocument(secretariat)).refNo).toBe('0002/ພນ');
  });

  it.each(['0001/ພນ', '1/ພນ', '໐໐໐໑ / ພນ.'])(
    'refuses %s when the register holds 0001/ພນ',
    async refNo => {
      await createTestDocument(secretariat);

      const response = await secretariat.post('/documents', {
        direction: 'internal',
        title: 'Second',
        refNo,
      });

      expect(response).toMatchObject({
        status: 409,
        body: { code: 'REF_NO_TAKEN', params: { field: 'refNo' } },
      });
    },
  );

  it("restarts at the new year in the organisation's time zone", async () => {
    await createTestDocument(secretariat);
    server.clock.set('2027-12-31T17:00:00Z');

    expect((await createTestDocument(secretariat)).refNo).toBe('0001/ພນ');
  });

  it('gives a draft no number', async () => {
    expect(await createTestDocument(secretariat, { isDraft: true })).toMatchObject({
      status: 'draft',
      refNo: null,
    });
  });
});

describe('drafts', () => {
  it("lists a member's document under the secretariat's To register", async () => {
    const { id } = await createTestDocument(member);

    expect(await listDocumentIds(secretariat, 'task=register')).toEqual([id]);
  });

  it('does not let a member register', async () => {
    const { id } = await createTestDocument(member);

    expect((await member.post(`/documents/${id}/register`)).status).toBe(403);
  });

  it('does not let a member create an incoming document', async () => {
    expect(
      (
        await member.post('/documents', {
          direction: 'incoming',
          title: 'Letter',
          isVisibleToAllUnits: true,
        })
      ).status,
    ).toBe(403);
  });

  it("puts a returned draft back among its owner's tasks", async () => {
    const { id } = await createTestDocument(member);

    await secretariat.post(`/documents/${id}/return-to-owner`, { comment: 'Attach the letter' });

    expect(await listDocumentIds(member, 'task=draft')).toEqual([id]);
  });

  it('hides a discarded draft', async () => {
    const { id } = await createTestDocument(member, { isDraft: true });

    await member.post(`/documents/${id}/discard`);

    expect((await member.get(`/documents/${id}`)).status).toBe(404);
  });

  it('never discards a registered document', async () => {
    const { id } = await createTestDocument(secretariat);

    expect((await secretariat.post(`/documents/${id}/discard`)).status).toBe(409);
  });

  it('records each step on the timeline', async () => {
    const { id } = await createTestDocument(member, { isDraft: true });
    await member.post(`/documents/${id}/send-to-secretariat`);
    await secretariat.post(`/documents/${id}/register`);

    expect(await listAuditActions(member, id)).toEqual([
      'drafted',
      'sent_to_secretariat',
      'registered',
    ]);
  });
});

describe('fields', () => {
  it('requires an access choice for an incoming document', async () => {
    expect(
      (await secretariat.post('/documents', { direction: 'incoming', title: 'Letter' })).body.code,
    ).toBe('ACCESS_CHOICE_REQUIRED');
  });

  it('removes U+0000 from a title', async () => {
    const { id } = await createTestDocument(secretariat, { title: 'Bud\0get' });

    expect((await getDocument(secretariat, id)).title).toBe('Budget');
  });

  it.each([
    [{ title: '  ' }, { code: 'FIELD_REQUIRED', params: { field: 'title' } }],
    [
      { title: 'ກ'.repeat(501) },
      { code: 'TEXT_TOO_LONG', params: { field: 'title', maximum: 500 } },
    ],
    [{ dueDate: '2027-02-30' }, { code: 'VALIDATION_FAILED', params: { field: 'dueDate' } }],
  ])('names the field at fault (case %#)', async (fields, expectedError) => {
    const response = await secretariat.post('/documents', {
      direction: 'internal',
      title: 'Letter',
      ...fields,
    });

    expect(response.body).toEqual(expectedError);
  });

  it('keeps the number when an edit leaves it blank', async () => {
    const { id, refNo } = await createTestDocument(secretariat);

    await secretariat.put(`/documents/${id}`, {
      direction: 'internal',
      title: 'New title',
      revision: 1,
    });

    expect(await getDocument(secretariat, id)).toMatchObject({ title: 'New title', refNo });
  });

  it('refuses an edit of a stale revision', async () => {
    const { id } = await createTestDocument(secretariat);
    const edit = { direction: 'internal', title: 'New title', revision: 1 };
    await secretariat.put(`/documents/${id}`, edit);

    expect((await secretariat.put(`/documents/${id}`, edit)).body.code).toBe('DOCUMENT_CHANGED');
  });
});
