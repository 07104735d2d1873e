import { beforeEach, describe, expect, it } from 'vitest';
import { limits } from '../../src/limits.ts';
import { requireSuccess } from '../support/client.ts';
import {
  createTestDocument,
  createTestMember,
  createTestOrganisation,
} from '../support/factories.ts';
import { changeUnit, setHead } from '../support/hierarchy.ts';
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

  it("refuses another organisation's unit as a parent", async () => {
    const other = await createTestOrganisation(server);

    expect((await addUnit('New', other.unitIds.ministry)).body.code).toBe('UNIT_UNKNOWN');
  });

  it("refuses another organisation's member as a head", async () => {
    const other = await createTestOrganisation(server);

    const response = await changeUnit(organisation, unitIds.finance, {
      headUserId: other.member.userId,
    });

    expect(response.body.code).toBe('MEMBER_UNKNOWN');
  });

  it("does not delete another organisation's unit", async () => {
    const other = await createTestOrganisation(server);

    expect((await admin.delete(`/units/${other.unitIds.finance}`)).status).toBe(404);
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
