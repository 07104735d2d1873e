import { beforeEach, describe, expect, it } from 'vitest';
import { listItems, requireSuccess } from '../support/client.ts';
import {
  createSubmittedDocument,
  createTestOrganisation,
  decideDocument,
  getDocument,
  getPendingApprovalId,
  getPendingStep,
} from '../support/factories.ts';
import { changeUnit, countTasks, removeMember, setHead } from '../support/hierarchy.ts';
import { countNotifications } from '../support/notifications.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let organisation, admin, member, divisionHead, financeMember, unitIds, documentId;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  ({ admin, member, divisionHead, financeMember, unitIds } = organisation);
  documentId = (await createSubmittedDocument(organisation)).id;
});

async function getApproverName() {
  return (await getPendingStep(admin, documentId)).approver?.displayName;
}

describe('a pending step', () => {
  it("moves to its unit's new head", async () => {
    await setHead(organisation, unitIds.division, financeMember);

    expect(await listItems(financeMember, '/approvals')).toHaveLength(1);
    expect(await listItems(divisionHead, '/approvals')).toEqual([]);
  });

  it('passes upward when its head is removed', async () => {
    await requireSuccess(removeMember(organisation, divisionHead));

    expect(await getApproverName()).toBe('Director');
  });

  it('passes upward when its head is demoted', async () => {
    await requireSuccess(
      admin.put(`/members/${divisionHead.userId}`, { unitId: unitIds.division, role: 'member' }),
    );

    expect(await getApproverName()).toBe('Director');
  });

  it('passes upward when the submitter becomes the head', async () => {
    await setHead(organisation, unitIds.division, member);

    expect(await getApproverName()).toBe('Director');
  });

  it('returns when its unit has a head again', async () => {
    await setHead(organisation, unitIds.division, null);

    await setHead(organisation, unitIds.division, financeMember);

    expect(await getApproverName()).toBe('Finance member');
  });

  it("follows a moved unit's new ancestors", async () => {
    await setHead(organisation, unitIds.division, null);

    await requireSuccess(
      changeUnit(organisation, unitIds.division, { parentUnitId: unitIds.finance }),
    );

    expect(await getApproverName()).toBe('Minister');
  });

  it('skips a new head who has already approved', async () => {
    await decideDocument(divisionHead, documentId);

    await setHead(organisation, unitIds.department, divisionHead);

    expect(await getApproverName()).toBe('Minister');
  });

  it('is assigned to a current head after a decision races a change of head', async () => {
    const approvalId = await getPendingApprovalId(admin, documentId);

    await Promise.all([
      divisionHead.post(`/approvals/${approvalId}/approve`),
      admin.put(`/units/${unitIds.department}`, {
        name: 'Department',
        parentUnitId: unitIds.ministry,
        headUserId: financeMember.userId,
      }),
    ]);

    expect(await getApproverName()).toBe('Finance member');
  });
});

describe('a step that has passed upward', () => {
  beforeEach(() => setHead(organisation, unitIds.division, null));

  it.each([
    ['pending', () => {}],
    ['approved', () => decideDocument(organisation.director, documentId)],
    ['rejected', () => decideDocument(organisation.director, documentId, 'reject')],
    ['withdrawn', () => requireSuccess(member.post(`/documents/${documentId}/withdraw`))],
  ])("names its approver's unit when %s", async (decision, changeStep) => {
    await changeStep();

    const [step] = (await getDocument(member, documentId)).approvalSteps;
    expect(step).toMatchObject({
      decision,
      unitName: 'Department',
      approver: { displayName: 'Director' },
    });
  });

  it("is followed by the unit above its approver's", async () => {
    await decideDocument(organisation.director, documentId);

    expect(await getApproverName()).toBe('Minister');
  });
});

describe('a step with no head left', () => {
  beforeEach(async () => {
    for (const unit of ['division', 'department', 'ministry'])
      await setHead(organisation, unitIds[unit], null);
  });

  it('stays in review without an approver', async () => {
    expect(await getDocument(member, documentId)).toMatchObject({
      status: 'in_review',
      approvalSteps: [{ decision: 'pending', approver: null }],
    });
  });

  it('notifies the submitter and the admins once', async () => {
    await requireSuccess(changeUnit(organisation, unitIds.finance, { name: 'Renamed' }));

    expect(await countNotifications(server, member, 'approval_stranded')).toBe(1);
    expect(await countNotifications(server, admin, 'approval_stranded')).toBe(1);
  });

  it("is a task on the admin's Home", async () => {
    expect(await countTasks(admin, 'assign_approver')).toBe(1);
  });

  it('cannot be approved by an admin', async () => {
    const approvalId = await getPendingApprovalId(admin, documentId);

    expect((await admin.post(`/approvals/${approvalId}/approve`)).status).toBe(403);
  });

  it('can be decided once a head appears', async () => {
    await setHead(organisation, unitIds.ministry, financeMember);

    expect((await decideDocument(financeMember, documentId)).status).toBe('approved');
  });
});
