import { beforeEach, describe, expect, it } from 'vitest';
import { connectSocket, listItems, requireSuccess } from '../support/client.ts';
import {
  countAuditEvents,
  createSubmittedDocument,
  createTestOrganisation,
  decideDocument,
  getDocument,
  getPendingApprovalId,
} from '../support/factories.ts';
import { appointDeputy, setHead } from '../support/hierarchy.ts';
import { countNotifications } from '../support/notifications.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let organisation, principal, deputy, documentId;

beforeEach(async () => {
  server.clock.set('2027-01-20T03:00:00Z');
  organisation = await createTestOrganisation(server);
  ({ divisionHead: principal, financeMember: deputy } = organisation);
  documentId = (await createSubmittedDocument(organisation)).id;
});

describe('during an appointment', () => {
  let appointmentId, approvalPath;

  beforeEach(async () => {
    appointmentId = (
      await requireSuccess(appointDeputy(principal, deputy, '2027-01-20', '2027-01-31'))
    ).id;
    approvalPath = `/approvals/${await getPendingApprovalId(principal, documentId)}/approve`;
  });

  it('gives the deputy an item that was already waiting', async () => {
    expect(await listItems(deputy, '/approvals')).toMatchObject([
      { actingFor: { id: principal.userId }, actingUntil: '2027-01-31' },
    ]);
  });

  it('notifies the deputy', async () => {
    expect(await countNotifications(server, deputy, 'appointment_created')).toBe(1);
  });

  it('names the deputy in the directory', async () => {
    expect(await listItems(organisation.member, '/members?search=Division')).toMatchObject([
      { acting: { deputy: { id: deputy.userId }, endDate: '2027-01-31' } },
    ]);
  });

  it('records who acted for whom', async () => {
    await decideDocument(deputy, documentId);

    const [event] = await listItems(principal, `/documents/${documentId}/timeline`);
    expect(event).toMatchObject({
      action: 'approved',
      actor: { id: deputy.userId },
      actingFor: { id: principal.userId },
    });
    expect((await getDocument(principal, documentId)).approvalSteps[0].actingFor.id).toBe(
      principal.userId,
    );
  });

  it.each([
    ['2027-01-19T16:59:59Z', 404],
    ['2027-01-19T17:00:00Z', 200],
    ['2027-01-31T16:59:59Z', 200],
    ['2027-01-31T17:00:00Z', 404],
  ])("answers the deputy's decision at %s with %i", async (time, expectedStatus) => {
    server.clock.set(time);

    expect((await deputy.post(approvalPath)).status).toBe(expectedStatus);
  });

  it.each([
    ['ends', () => server.clock.set('2027-01-31T17:00:00Z')],
    ['is revoked', () => requireSuccess(principal.post(`/appointments/${appointmentId}/revoke`))],
  ])('returns the item when the appointment %s', async (_name, endAppointment) => {
    await endAppointment();

    expect(await listItems(deputy, '/approvals')).toEqual([]);
    expect((await deputy.get(`/documents/${documentId}`)).status).toBe(404);
    expect(await listItems(principal, '/approvals')).toHaveLength(1);
  });

  it.each([
    ['the principal decides it', () => decideDocument(principal, documentId)],
    [
      'it is withdrawn',
      () => requireSuccess(organisation.member.post(`/documents/${documentId}/withdraw`)),
    ],
    [
      'it moves to a new head',
      () => setHead(organisation, organisation.unitIds.division, organisation.secretariat),
    ],
  ])('tells the deputy to reload an item when %s', async (_name, removeItem) => {
    const { getEvents } = await connectSocket(server, deputy);

    await removeItem();

    expect(await getEvents('membership:changed')).toEqual([{ orgId: organisation.orgId }]);
  });

  it('lets a deputy keep reading what they decided', async () => {
    await decideDocument(deputy, documentId);

    server.clock.set('2027-02-01T03:00:00Z');

    expect((await deputy.get(`/documents/${documentId}`)).status).toBe(200);
  });

  it('gives one decision and one 409 when the principal and the deputy decide at once', async () => {
    const responses = await Promise.all([principal.post(approvalPath), deputy.post(approvalPath)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
    expect(await countAuditEvents(principal, documentId, 'approved')).toBe(1);
  });

  it('refuses an appointment that shares its last day', async () => {
    expect(
      (await appointDeputy(principal, organisation.director, '2027-01-31', '2027-02-05')).body.code,
    ).toBe('APPOINTMENT_OVERLAP');
  });

  it('accepts an appointment from the next day', async () => {
    expect(
      (await appointDeputy(principal, organisation.director, '2027-02-01', '2027-02-05')).status,
    ).toBe(200);
  });

  it('refuses revocation by another approver', async () => {
    expect((await organisation.director.post(`/appointments/${appointmentId}/revoke`)).status).toBe(
      403,
    );
  });

  it('hides the appointment from another organisation', async () => {
    const { admin } = await createTestOrganisation(server);

    expect((await admin.get('/appointments/active')).body).toEqual([]);
    expect((await admin.post(`/appointments/${appointmentId}/revoke`)).status).toBe(404);
  });
});

it("does not pass an item to the deputy's deputy", async () => {
  await requireSuccess(appointDeputy(principal, organisation.secretariat));
  await requireSuccess(appointDeputy(organisation.secretariat, deputy));

  expect(await listItems(deputy, '/approvals')).toEqual([]);
});

it('never lets a deputy decide their own submission', async () => {
  const { member } = organisation;
  await requireSuccess(appointDeputy(principal, member));

  expect(
    (await member.post(`/approvals/${await getPendingApprovalId(member, documentId)}/approve`))
      .status,
  ).toBe(403);
});

it.each([
  ['2027-01-25', '2027-01-24', 'END_DATE_BEFORE_START'],
  ['2027-01-10', '2027-01-19', 'END_DATE_IN_PAST'],
])('refuses %s to %s with %s', async (startDate, endDate, expectedCode) => {
  expect((await appointDeputy(principal, deputy, startDate, endDate)).body.code).toBe(expectedCode);
});

it('refuses the principal as their own deputy', async () => {
  expect((await appointDeputy(principal, principal)).body.code).toBe('DEPUTY_IS_PRINCIPAL');
});

it('accepts one of two concurrent overlapping appointments', async () => {
  const responses = await Promise.all([
    appointDeputy(principal, deputy),
    appointDeputy(principal, organisation.director),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

it.each([
  ['admin', 200],
  ['director', 403],
])("answers an appointment by %s on another's behalf with %i", async (caller, expectedStatus) => {
  const fields = {
    principalId: principal.userId,
    deputyId: deputy.userId,
    startDate: '2027-01-20',
    endDate: '2027-01-21',
  };

  expect((await organisation[caller].post('/appointments', fields)).status).toBe(expectedStatus);
});
