import { beforeEach, expect, it } from 'vitest';
import { connectSocket, requireSuccess } from '../support/client.ts';
import { createTestOrganisation, createTestUser } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let organisation;
let applicant;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  applicant = await createTestUser(server, 'Keo');
});

async function getMembership() {
  return (await requireSuccess(applicant.get('/me'))).memberships[0];
}

async function requestToJoin() {
  await requireSuccess(applicant.post('/me/join-requests', { orgId: organisation.orgId }));
  return `/join-requests/${(await getMembership()).id}`;
}

it('finds an organisation by part of its name in another spelling, without its join code', async () => {
  const { orgId } = await createTestOrganisation(server, 'ກະຊວງນ້ຳປະປາ');

  const { body } = await applicant.get(`/orgs?search=${encodeURIComponent('ນໍ້າ')}`);

  expect(body).toEqual([{ id: orgId, name: 'ກະຊວງນ້ຳປະປາ' }]);
});

it('accepts a join code typed in lower case with a space', async () => {
  await applicant.post('/me/join-requests', {
    joinCode: organisation.joinCode.toLowerCase().replace(/.{4}/, '$& '),
  });

  expect(await getMembership()).toMatchObject({ orgId: organisation.orgId, status: 'pending' });
});

it('refuses an unknown join code', async () => {
  expect((await applicant.post('/me/join-requests', { joinCode: 'AAAAAAAA' })).body.code).toBe(
    'JOIN_CODE_UNKNOWN',
  );
});

it('lists a repeated request once', async () => {
  await requestToJoin();
  await requestToJoin();

  expect((await organisation.admin.get('/join-requests')).body.items).toMatchObject([
    { displayName: 'Keo' },
  ]);
});

it('admits an applicant with a unit, role and position', async () => {
  const path = await requestToJoin();

  await organisation.admin.post(`${path}/approve`, {
    unitId: organisation.unitIds.finance,
    role: 'approver',
    position: 'Deputy director',
  });

  expect(await getMembership()).toMatchObject({
    status: 'active',
    unitName: 'Finance',
    role: 'approver',
    position: 'Deputy director',
  });
});

it("refuses another organisation's unit", async () => {
  const { unitIds } = await createTestOrganisation(server);

  const response = await organisation.admin.post(`${await requestToJoin()}/approve`, {
    unitId: unitIds.finance,
    role: 'member',
  });

  expect(response.body.code).toBe('UNIT_UNKNOWN');
});

it('tells a connected applicant about the decision', async () => {
  const path = await requestToJoin();
  const { getEvents } = await connectSocket(server, applicant);

  await organisation.admin.post(`${path}/decline`);

  expect(await getEvents('membership:changed')).toEqual([{ orgId: organisation.orgId }]);
});

it('refuses a second decision', async () => {
  const path = await requestToJoin();
  await organisation.admin.post(`${path}/decline`);

  expect((await organisation.admin.post(`${path}/decline`)).body.code).toBe('JOIN_REQUEST_CLOSED');
});

it('lets a declined applicant ask again', async () => {
  await organisation.admin.post(`${await requestToJoin()}/decline`);

  await requestToJoin();

  expect((await getMembership()).status).toBe('pending');
});

it('lets an applicant cancel a request', async () => {
  await applicant.delete(`/me${await requestToJoin()}`);

  expect(await getMembership()).toBeUndefined();
});

it('refuses a request from an active member', async () => {
  const response = await organisation.member.root.post('/me/join-requests', {
    orgId: organisation.orgId,
  });

  expect(response.body.code).toBe('ALREADY_MEMBER');
});

it('leaves applicants out of the directory', async () => {
  await requestToJoin();

  expect((await organisation.member.get('/members?search=keo')).body.items).toEqual([]);
});
