import { beforeEach, describe, expect, it } from 'vitest';
import { connectSocket, listItems, requireSuccess } from '../support/client.ts';
import {
  createApprovedDocument,
  createRegisteredDocument,
  createSubmittedDocument,
  createTestMember,
  createTestOrganisation,
  createTestUser,
  decideDocument,
  getDocument,
  listAuditActions,
} from '../support/factories.ts';
import { appointDeputy, removeMember } from '../support/hierarchy.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let organisation, admin, member, financeMember, unitIds;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  ({ admin, member, financeMember, unitIds } = organisation);
});

describe('members', () => {
  it("changes a member's unit, role and position", async () => {
    await requireSuccess(
      admin.put(`/members/${member.userId}`, {
        unitId: unitIds.cabinet,
        role: 'secretariat',
        position: 'Clerk',
      }),
    );

    expect((await member.root.get('/me')).body.memberships[0]).toMatchObject({
      unitName: 'Cabinet',
      role: 'secretariat',
      position: 'Clerk',
    });
  });

  it('refuses to demote the last admin', async () => {
    const response = await admin.put(`/members/${admin.userId}`, {
      unitId: unitIds.cabinet,
      role: 'approver',
    });

    expect(response.body.code).toBe('LAST_ADMIN');
  });

  it('refuses to remove the last admin', async () => {
    expect((await removeMember(organisation, admin)).body.code).toBe('LAST_ADMIN');
  });

  it('keeps one admin when two remove each other at once', async () => {
    const secondAdmin = await createTestMember(server, {
      orgId: organisation.orgId,
      unitId: unitIds.cabinet,
      role: 'admin',
    });

    await Promise.all([
      removeMember({ admin }, secondAdmin),
      removeMember({ admin: secondAdmin }, admin),
    ]);

    expect(
      (await listItems(member, '/members')).filter(({ role }) => role === 'admin'),
    ).toHaveLength(1);
  });

  it("does not remove another organisation's member", async () => {
    const other = await createTestOrganisation(server);

    expect((await removeMember(organisation, other.member)).status).toBe(404);
  });

  it("refuses a removed member's requests", async () => {
    const { id } = await createRegisteredDocument(organisation, { isVisibleToAllUnits: true });

    await requireSuccess(removeMember(organisation, financeMember));

    expect((await financeMember.get(`/documents/${id}`)).status).toBe(404);
  });

  it("ends a removed member's socket events", async () => {
    const { id } = await createSubmittedDocument(organisation, { isVisibleToAllUnits: true });
    const { getEvents } = await connectSocket(server, financeMember);

    await requireSuccess(removeMember(organisation, financeMember));
    await decideDocument(organisation.divisionHead, id);

    expect(await getEvents('document:status')).toEqual([]);
  });

  it('revokes the appointments of a removed deputy', async () => {
    await requireSuccess(appointDeputy(organisation.director, financeMember));

    await requireSuccess(removeMember(organisation, financeMember));

    expect(await listItems(organisation.director, '/appointments')).toMatchObject([
      { status: 'revoked' },
    ]);
  });
});

describe('handover', () => {
  it('needs a successor for open documents', async () => {
    await createRegisteredDocument(organisation);

    expect((await removeMember(organisation, member)).body.code).toBe('SUCCESSOR_REQUIRED');
  });

  it('refuses the removed member as their own successor', async () => {
    expect((await removeMember(organisation, member, member)).body.code).toBe('MEMBER_UNKNOWN');
  });

  it('gives an open document to the successor and records that', async () => {
    const { id } = await createRegisteredDocument(organisation);

    await requireSuccess(removeMember(organisation, member, financeMember));

    expect((await getDocument(financeMember, id)).owner.id).toBe(financeMember.userId);
    expect(await listAuditActions(financeMember, id)).toContain('handed_over');
  });

  it('keeps the owner of a completed document', async () => {
    const { id } = await createApprovedDocument(organisation);

    await requireSuccess(removeMember(organisation, member, financeMember));

    expect((await getDocument(admin, id)).owner.id).toBe(member.userId);
  });

  it('lets the successor withdraw a submission', async () => {
    const { id } = await createSubmittedDocument(organisation);
    await requireSuccess(removeMember(organisation, member, financeMember));

    expect((await financeMember.post(`/documents/${id}/withdraw`)).body.status).toBe('registered');
  });
});

it('accepts only the new join code after a rotation', async () => {
  const applicant = await createTestUser(server);

  const { joinCode } = await requireSuccess(admin.post('/join-code/rotate'));

  expect(
    (await applicant.post('/me/join-requests', { joinCode: organisation.joinCode })).body.code,
  ).toBe('JOIN_CODE_UNKNOWN');
  expect((await applicant.post('/me/join-requests', { joinCode })).status).toBe(200);
});

it("counts only the organisation's own records in the overview", async () => {
  expect(await requireSuccess(admin.get('/administration'))).toEqual({
    joinCode: organisation.joinCode,
    joinRequestCount: 0,
    memberCount: 7,
    unitCount: 5,
    headedUnitCount: 3,
    routingRuleCount: 0,
    registerCount: 0,
  });
});
