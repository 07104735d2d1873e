import { beforeEach, describe, expect, it } from 'vitest';
import { listItems, requireSuccess } from '../support/client.ts';
import { createTestMember, createTestOrganisation, getDocument } from '../support/factories.ts';
import { countTasks, removeMember, setHead } from '../support/hierarchy.ts';
import { countNotifications } from '../support/notifications.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDocumentToForward } from './support.ts';

const server = await startTestServer();
let organisation, member, minister, financeMember, unitIds;
let documentId, forwardTo, getForward, handleForward, canRead;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  ({ member, minister, financeMember, unitIds } = organisation);
  ({ documentId, forwardTo, getForward, handleForward, canRead } =
    await createDocumentToForward(organisation));
});

function addFinanceColleague() {
  return createTestMember(server, { orgId: organisation.orgId, unitId: unitIds.finance });
}

describe('without a rule', () => {
  it('delivers directly, with the instruction', async () => {
    await requireSuccess(forwardTo('person', financeMember.userId));

    expect(await listItems(financeMember, '/forwards')).toMatchObject([
      { status: 'delivered', routeSnapshot: [], instruction: 'Please reply' },
    ]);
  });

  it("is a task on the recipient's Home", async () => {
    await requireSuccess(forwardTo('person', financeMember.userId));

    expect(await countTasks(financeMember, 'act')).toBe(1);
  });

  it('notifies the recipient', async () => {
    await requireSuccess(forwardTo('person', financeMember.userId));

    expect(await countNotifications(server, financeMember, 'forward_delivered')).toBe(1);
  });

  it("does not give a person's unit access", async () => {
    await requireSuccess(forwardTo('person', financeMember.userId));

    expect(await canRead(await addFinanceColleague())).toBe(false);
  });

  it('gives a recipient unit access', async () => {
    await setHead(organisation, unitIds.finance, financeMember);

    await requireSuccess(forwardTo('unit', unitIds.finance));

    expect(await canRead(await addFinanceColleague())).toBe(true);
  });

  it("gives a recipient unit's task to its head only", async () => {
    await addFinanceColleague();
    await setHead(organisation, unitIds.finance, financeMember);

    await requireSuccess(forwardTo('unit', unitIds.finance));

    expect((await getForward()).handlers).toMatchObject([{ id: financeMember.userId }]);
  });

  it('completes the document when its last forward is done', async () => {
    await requireSuccess(forwardTo('person', financeMember.userId));
    await requireSuccess(forwardTo('person', minister.userId));

    await requireSuccess(handleForward(minister, 'mark-done'));
    expect((await getDocument(member, documentId)).isOpen).toBe(true);
    await requireSuccess(handleForward(financeMember, 'mark-done'));

    expect((await getDocument(member, documentId)).isOpen).toBe(false);
  });

  it('reopens a completed document', async () => {
    await requireSuccess(forwardTo('person', minister.userId));
    await requireSuccess(handleForward(minister, 'mark-done'));

    await requireSuccess(forwardTo('person', financeMember.userId));

    expect((await getDocument(member, documentId)).isOpen).toBe(true);
  });

  it('refuses a second open forward to one recipient', async () => {
    await requireSuccess(forwardTo('person', minister.userId));

    expect((await forwardTo('person', minister.userId)).body.code).toBe('FORWARD_ALREADY_OPEN');
  });

  it("gives a removed recipient's forward to the successor", async () => {
    await requireSuccess(forwardTo('person', financeMember.userId));

    await requireSuccess(removeMember(organisation, financeMember, minister));

    expect(await listItems(minister, '/forwards')).toMatchObject([{ recipientName: 'Minister' }]);
  });
});

it('refuses a recipient unit without members', async () => {
  await requireSuccess(removeMember(organisation, financeMember));

  expect((await forwardTo('unit', unitIds.finance)).body.code).toBe('RECIPIENT_UNIT_EMPTY');
});

it('refuses a member who reads a restricted document only through their unit', async () => {
  const colleague = await createTestMember(server, {
    orgId: organisation.orgId,
    unitId: unitIds.division,
  });

  const response = await colleague.post(`/documents/${documentId}/forward`, {
    recipient: { type: 'person', id: minister.userId },
    routeSnapshot: [],
  });

  expect(response.status).toBe(403);
});
