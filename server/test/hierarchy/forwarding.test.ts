import { beforeEach, describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/client.ts';
import {
  createRegisteredDocument,
  createTestMember,
  createTestOrganisation,
  getDocument,
} from '../support/factories.ts';
import {
  appointDeputy,
  countNotifications,
  countTasks,
  listItems,
  removeMember,
  setHead,
} from '../support/hierarchy.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let organisation,
  admin,
  member,
  director,
  secretariat,
  minister,
  financeMember,
  unitIds,
  documentId;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  ({ admin, member, director, secretariat, minister, financeMember, unitIds } = organisation);
  documentId = (await createRegisteredDocument(organisation)).id;
});

function setRule(...stepUnitIds) {
  const labels = ['office_assistant', 'ministry_secretariat'];
  const steps = stepUnitIds.map((unitId, index) => ({ unitId, label: labels[index] }));
  return requireSuccess(admin.put(`/routing-rules/${unitIds.division}`, { steps }));
}

async function forwardTo(type, id, routeSnapshot = undefined) {
  return member.post(`/documents/${documentId}/forward`, {
    recipient: { type, id },
    routeSnapshot: routeSnapshot ?? (await member.get('/forward-route')).body,
    instruction: 'Please reply',
  });
}

async function getForward() {
  return (await getDocument(admin, documentId)).forwards[0];
}

async function handleForward(handler, command, body = {}) {
  const { id, stepIndex } = await getForward();
  return handler.post(`/forwards/${id}/${command}`, { stepIndex, ...body });
}

async function canRead(client) {
  return (await client.get(`/documents/${documentId}`)).status === 200;
}

function addFinanceColleague() {
  return createTestMember(server, { orgId: organisation.orgId, unitId: unitIds.finance });
}

describe('without a rule', () => {
  it('delivers directly, with the instruction', async () => {
    await requireSuccess(forwardTo('person', financeMember.userId));

    expect(await listItems(financeMember, '/forwards')).toMatchObject([
      { status: 'delivered', routeSnapshot: [], instruction: 'Please reply' },
    ]);
    expect(await countTasks(financeMember, 'act')).toBe(1);
    expect(await countNotifications(server, financeMember, 'forward_delivered')).toBe(1);
  });

  it("does not give a person's unit access", async () => {
    await requireSuccess(forwardTo('person', financeMember.userId));

    expect(await canRead(await addFinanceColleague())).toBe(false);
  });

  it('gives a recipient unit access and its head the task', async () => {
    const colleague = await addFinanceColleague();
    await setHead(organisation, unitIds.finance, financeMember);

    await requireSuccess(forwardTo('unit', unitIds.finance));

    expect(await canRead(colleague)).toBe(true);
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

describe('along a route', () => {
  beforeEach(async () => {
    await setRule(unitIds.department, unitIds.cabinet);
    await requireSuccess(forwardTo('person', minister.userId));
  });

  it('reaches only the first step at first', async () => {
    expect(await countTasks(director, 'route')).toBe(1);
    expect(await listItems(secretariat, '/forwards')).toEqual([]);
    expect(await canRead(minister)).toBe(false);
  });

  it('follows the snapshot to the recipient after the rule is deleted', async () => {
    await requireSuccess(admin.delete(`/routing-rules/${unitIds.division}`));

    await requireSuccess(handleForward(director, 'pass-on'));
    await requireSuccess(handleForward(secretariat, 'pass-on'));

    expect(await listItems(minister, '/forwards')).toMatchObject([
      { status: 'delivered', routeSnapshot: [{ unitName: 'Department' }, { unitName: 'Cabinet' }] },
    ]);
  });

  it("refuses a later step's handler", async () => {
    expect((await handleForward(secretariat, 'pass-on')).status).toBe(403);
  });

  it('refuses to be marked done before delivery', async () => {
    expect((await handleForward(director, 'mark-done')).status).toBe(409);
  });

  it('needs a comment to be returned', async () => {
    expect((await handleForward(director, 'return', { comment: ' ' })).body.code).toBe(
      'FIELD_REQUIRED',
    );
  });

  it('closes and notifies the sender when returned', async () => {
    await requireSuccess(handleForward(director, 'return', { comment: 'Wrong office' }));

    expect(await getForward()).toMatchObject({ status: 'returned', handlers: [] });
    expect(await countNotifications(server, member, 'forward_returned')).toBe(1);
  });

  it('moves one step when passed on twice at once', async () => {
    const path = `/forwards/${(await getForward()).id}/pass-on`;

    const responses = await Promise.all([
      director.post(path, { stepIndex: 0 }),
      director.post(path, { stepIndex: 0 }),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it("lets a handler's deputy pass it on, and records for whom", async () => {
    await requireSuccess(appointDeputy(director, financeMember));

    await requireSuccess(handleForward(financeMember, 'pass-on'));

    const [event] = await listItems(financeMember, `/documents/${documentId}/timeline`);
    expect(event).toMatchObject({
      action: 'forward_passed_on',
      actingFor: { id: director.userId },
      params: { recipient: 'Cabinet' },
    });
  });

  it("moves to the step's new head", async () => {
    await setHead(organisation, unitIds.department, financeMember);

    expect(await listItems(financeMember, '/forwards')).toHaveLength(1);
    expect(await listItems(director, '/forwards')).toEqual([]);
  });

  it('goes to the admins when its step loses all staff', async () => {
    await requireSuccess(removeMember(organisation, director));

    expect(await listItems(admin, '/forwards')).toHaveLength(1);
  });

  it('leaves every inbox when the document is archived', async () => {
    await requireSuccess(admin.post(`/documents/${documentId}/archive`));

    expect(await listItems(director, '/forwards')).toEqual([]);
    expect((await getForward()).status).toBe('cancelled');
  });

  it('is hidden from another unit and another organisation', async () => {
    const other = await createTestOrganisation(server);

    expect((await handleForward(financeMember, 'pass-on')).status).toBe(404);
    expect((await handleForward(other.admin, 'pass-on')).status).toBe(404);
    expect((await other.admin.get('/routing-rules')).body).toEqual([]);
    expect((await other.admin.delete(`/routing-rules/${unitIds.division}`)).status).toBe(404);
  });
});

it('refuses a route with an unstaffed step, naming the unit', async () => {
  await setRule(unitIds.department, unitIds.finance);

  expect((await forwardTo('person', minister.userId)).body).toEqual({
    code: 'ROUTE_STEP_UNSTAFFED',
    params: { unitName: 'Finance' },
  });
});

it('answers 409 if the rule changed after the sender saw it', async () => {
  await setRule(unitIds.department);
  const shownRoute = await requireSuccess(member.get('/forward-route'));
  await setRule(unitIds.cabinet);

  expect(await forwardTo('person', minister.userId, shownRoute)).toMatchObject({
    status: 409,
    body: { code: 'ROUTE_CHANGED' },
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
