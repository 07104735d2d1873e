import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { connectSocket } from '../support/client.ts';
import {
  createRegisteredDocument,
  createSubmittedDocument,
  createTestDocument,
  createTestMember,
  createTestOrganisation,
  deactivateMember,
  decideDocument,
  listDocumentIds,
  uploadTestFile,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const memberNames = [
  'admin',
  'minister',
  'director',
  'divisionHead',
  'member',
  'secretariat',
  'financeMember',
];
let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
});

async function listReaderNames(documentId) {
  const responses = await Promise.all(
    memberNames.map(name => organisation[name].get(`/documents/${documentId}`)),
  );
  return memberNames.filter((_name, index) => responses[index].status === 200);
}

describe('readers', () => {
  it('shows a draft to its owner and admins only', async () => {
    const { id } = await createTestDocument(organisation.member, {
      isDraft: true,
      isVisibleToAllUnits: true,
    });

    expect(await listReaderNames(id)).toEqual(['admin', 'member']);
  });

  it('keeps an archived draft private', async () => {
    const { id } = await createTestDocument(organisation.member, {
      isDraft: true,
      isVisibleToAllUnits: true,
    });
    await organisation.admin.post(`/documents/${id}/archive`);

    expect(await listReaderNames(id)).toEqual(['admin', 'member']);
  });

  it("shows a registered document to the creator's unit and not to its ancestors", async () => {
    const { id } = await createRegisteredDocument(organisation);

    expect(await listReaderNames(id)).toEqual(['admin', 'divisionHead', 'member', 'secretariat']);
  });

  it('does not extend access to child units', async () => {
    const { id } = await createTestDocument(organisation.admin, {
      accessUnitIds: [organisation.unitIds.department],
    });

    expect(await listReaderNames(id)).toEqual(['admin', 'director']);
  });

  it('shows the secretariat a document that one of them registered for another unit', async () => {
    const { orgId, unitIds } = organisation;
    const clerk = await createTestMember(server, {
      orgId,
      unitId: unitIds.finance,
      role: 'secretariat',
    });

    const { id } = await createTestDocument(clerk);

    expect(await listReaderNames(id)).toEqual(['admin', 'secretariat', 'financeMember']);
  });

  it('shows a document for all units to everyone', async () => {
    const { id } = await createTestDocument(organisation.secretariat, {
      isVisibleToAllUnits: true,
    });

    expect(await listReaderNames(id)).toEqual(memberNames);
  });

  it('admits an approver when the step reaches them', async () => {
    const { id } = await createSubmittedDocument(organisation);

    await decideDocument(organisation.divisionHead, id);

    expect(await listReaderNames(id)).toEqual([
      'admin',
      'director',
      'divisionHead',
      'member',
      'secretariat',
    ]);
  });
});

describe('a member of another unit', () => {
  it('finds nothing by list or search', async () => {
    await createRegisteredDocument(organisation, { title: 'Salary list' });

    expect(await listDocumentIds(organisation.financeMember)).toEqual([]);
    expect(await listDocumentIds(organisation.financeMember, 'search=salary')).toEqual([]);
  });

  it.each(['/timeline', '/files/FILE_ID', '/files/FILE_ID/pages/1'])(
    'gets 404 from %s',
    async path => {
      const file = await uploadTestFile(organisation.member);
      const { id } = await createRegisteredDocument(organisation, { fileIds: [file.id] });

      expect(
        (
          await organisation.financeMember.get(
            `/documents/${id}${path.replace('FILE_ID', file.id)}`,
          )
        ).status,
      ).toBe(404);
    },
  );

  it('cannot attach a file that somebody else uploaded', async () => {
    const file = await uploadTestFile(organisation.member);

    const response = await organisation.financeMember.post('/documents', {
      direction: 'internal',
      title: 'Copy',
      fileIds: [file.id],
    });

    expect(response.body.code).toBe('FILE_UNKNOWN');
  });

  it('receives no socket event', async () => {
    const { getEvents } = await connectSocket(server, organisation.financeMember);

    await createSubmittedDocument(organisation);

    expect(await getEvents('document:status')).toEqual([]);
  });
});

it('sends a status change to a connected reader', async () => {
  const { orgId, secretariat, financeMember } = organisation;
  const { getEvents } = await connectSocket(server, financeMember);

  const { id } = await createTestDocument(secretariat, { isVisibleToAllUnits: true });

  expect(await getEvents('document:status')).toEqual([
    { orgId, documentId: id, status: 'registered' },
  ]);
});

describe('a removed member', () => {
  it('receives nothing on a socket that is still open', async () => {
    const { getEvents } = await connectSocket(server, organisation.member);
    await deactivateMember(server, organisation.member);

    await createTestDocument(organisation.secretariat, { isVisibleToAllUnits: true });

    expect(await getEvents('document:status')).toEqual([]);
  });

  it('is refused a file URL that worked before', async () => {
    const file = await uploadTestFile(organisation.member);
    const { id } = await createRegisteredDocument(organisation, { fileIds: [file.id] });
    await deactivateMember(server, organisation.member);

    expect((await organisation.member.get(`/documents/${id}/files/${file.id}`)).status).toBe(404);
  });
});

it.each([
  `update audit_events set comment = 'changed'`,
  'delete from audit_events',
  'truncate audit_events',
])('has the database refuse: %s', async statement => {
  await createTestDocument(organisation.secretariat);

  await expect(server.database.execute(sql.raw(statement))).rejects.toMatchObject({
    cause: { message: expect.stringContaining('append-only') },
  });
});
