import { beforeEach, describe, expect, it } from 'vitest';
import { limits } from '../../src/limits.ts';
import { connectSocket, requireSuccess } from '../support/client.ts';
import {
  createApprovedDocument,
  createRegisteredDocument,
  createSubmittedDocument,
  createTestDocument,
  createTestMember,
  createTestOrganisation,
  createTestUser,
  decideDocument,
  getDocument,
  listAuditActions,
} from '../support/factories.ts';
import {
  appointDeputy,
  changeUnit,
  listItems,
  removeMember,
  setHead,
} from '../support/hierarchy.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let organisation, admin, member, financeMember, unitIds;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  ({ admin, member, financeMember, unitIds } = organisation);
});

function addUnit(name, parentUnitId = unitIds.ministry) {
  return admin.post('/units', { name, parentUnitId, headUserId: null });
}

describe('units', () => {
  it('lists a new unit under its parent', async () => {
    const { id } = await requireSuccess(addUnit('ພະແນກໃໝ່', unitIds.finance));

    expect(await requireSuccess(member.get('/units'))).toContainEqual({
      id,
      name: 'ພະແນກໃໝ່',
      parentUnitId: unitIds.finance,
      head: null,
    });
  });

  it.each([
    ['department', 'department'],
    ['department', 'division'],
    ['ministry', 'finance'],
  ])('refuses to move %s under %s', async (unit, parent) => {
    const response = await changeUnit(organisation, unitIds[unit], {
      parentUnitId: unitIds[parent],
    });

    expect(response.body.code).toBe('UNIT_CYCLE');
  });

  it('refuses one of two concurrent moves that together form a cycle', async () => {
    const responses = await Promise.all([
      changeUnit(organisation, unitIds.cabinet, { parentUnitId: unitIds.finance }),
      changeUnit(organisation, unitIds.finance, { parentUnitId: unitIds.cabinet }),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it('refuses a second root', async () => {
    expect((await addUnit('Second root', null)).body.code).toBe('FIELD_REQUIRED');
  });

  it("refuses a sibling's name", async () => {
    expect((await addUnit('finance')).body.code).toBe('UNIT_NAME_TAKEN');
  });

  it('refuses a move that takes a descendant past the depth limit', async () => {
    let parentUnitId = unitIds.ministry;
    for (let level = 2; level < limits.unitTreeDepth; level += 1)
      parentUnitId = (await requireSuccess(addUnit('Level', parentUnitId))).id;

    const response = await changeUnit(organisation, unitIds.department, { parentUnitId });

    expect(response.body.code).toBe('UNIT_TREE_TOO_DEEP');
  });

  it("refuses another organisation's unit and member", async () => {
    const other = await createTestOrganisation(server);

    expect((await addUnit('New', other.unitIds.ministry)).body.code).toBe('UNIT_UNKNOWN');
    expect(
      (await changeUnit(organisation, unitIds.finance, { headUserId: other.member.userId })).body
        .code,
    ).toBe('MEMBER_UNKNOWN');
    expect((await admin.delete(`/units/${other.unitIds.finance}`)).status).toBe(404);
    expect((await removeMember(organisation, other.member)).status).toBe(404);
  });

  it('promotes a new head to approver', async () => {
    await setHead(organisation, unitIds.finance, financeMember);

    expect((await admin.get(`/members/${financeMember.userId}`)).body).toMatchObject({
      role: 'approver',
      headedUnitNames: ['Finance'],
    });
  });

  it('deletes an unused unit', async () => {
    const { id } = await requireSuccess(addUnit('Unused'));

    await requireSuccess(admin.delete(`/units/${id}`));

    expect((await admin.get('/units')).body.map(unit => unit.id)).not.toContain(id);
  });

  it.each([
    ['a child unit', unitId => requireSuccess(addUnit('Child', unitId))],
    ['a member', unitId => createTestMember(server, { orgId: organisation.orgId, unitId })],
    ['access to a document', unitId => createTestDocument(admin, { accessUnitIds: [unitId] })],
    [
      'a routing step',
      unitId =>
        requireSuccess(
          admin.put(`/routing-rules/${unitIds.finance}`, { steps: [{ unitId, label: 'other' }] }),
        ),
    ],
  ])('refuses to delete a unit with %s', async (_name, addReference) => {
    const { id } = await requireSuccess(addUnit('Used'));
    await addReference(id);

    expect((await admin.delete(`/units/${id}`)).body.code).toBe('UNIT_IN_USE');
  });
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

  it("ends a removed member's requests and socket events", async () => {
    const { id } = await createSubmittedDocument(organisation, { isVisibleToAllUnits: true });
    const { getEvents } = await connectSocket(server, financeMember);

    await requireSuccess(removeMember(organisation, financeMember));
    await decideDocument(organisation.divisionHead, id);

    expect((await financeMember.get(`/documents/${id}`)).status).toBe(404);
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
