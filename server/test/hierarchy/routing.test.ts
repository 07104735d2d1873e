import { beforeEach, describe, expect, it } from 'vitest';
import { listItems, requireSuccess } from '../support/client.ts';
import { createTestOrganisation } from '../support/factories.ts';
import { appointDeputy, countTasks, removeMember, setHead } from '../support/hierarchy.ts';
import { countNotifications } from '../support/notifications.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDocumentToForward } from './support.ts';

const server = await startTestServer();
let organisation, admin, member, director, secretariat, minister, financeMember, unitIds;
let documentId, forwardTo, getForward, handleForward, canRead;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  ({ admin, member, director, secretariat, minister, financeMember, unitIds } = organisation);
  ({ documentId, forwardTo, getForward, handleForward, canRead } =
    await createDocumentToForward(organisation));
});

function setRule(...stepUnitIds) {
  const labels = ['office_assistant', 'ministry_secretariat'];
  const steps = stepUnitIds.map((unitId, index) => ({ unitId, label: labels[index] }));
  return requireSuccess(admin.put(`/routing-rules/${unitIds.division}`, { steps }));
}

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

  it('is hidden from another unit', async () => {
    expect((await handleForward(financeMember, 'pass-on')).status).toBe(404);
  });

  it('is hidden from another organisation', async () => {
    const other = await createTestOrganisation(server);

    expect((await handleForward(other.admin, 'pass-on')).status).toBe(404);
  });

  it('keeps its rule from another organisation', async () => {
    const other = await createTestOrganisation(server);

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
