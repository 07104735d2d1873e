import { describe, expect, it } from 'vitest';
import { createClient, requireSuccess } from './support/client.ts';
import {
  createSubmittedDocument,
  createTestOrganisation,
  createTestUser,
  getPendingApprovalId,
  uploadTestFile,
} from './support/factories.ts';
import { fillPath, openApiDocument, openApiRoutes } from './support/openApiRoutes.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();
const organisation = await createTestOrganisation(server);
const otherOrganisation = await createTestOrganisation(server);
const applicant = await createTestUser(server);
await requireSuccess(applicant.post('/me/join-requests', { orgId: organisation.orgId }));

await requireSuccess(
  organisation.admin.post(`/members/${organisation.financeMember.userId}/remove`, {
    successorId: null,
  }),
);

const file = await uploadTestFile(organisation.member);
const document = await createSubmittedDocument(organisation, {
  fileIds: [file.id],
  isVisibleToAllUnits: true,
});
const pathValues = {
  orgId: organisation.orgId,
  documentId: document.id,
  fileId: file.id,
  pageNumber: 1,
  approvalId: await getPendingApprovalId(organisation.member, document.id),
  membershipId: (await requireSuccess(applicant.get('/me'))).memberships[0].id,
};

const privateRoutes = openApiRoutes.filter(route => !route.isPublic);
const organisationRoutes = openApiRoutes.filter(route => route.path.includes('{orgId}'));
const NOT_FOUND = { status: 404, body: { code: 'NOT_FOUND' } };

it('describes every route of the running server in openapi.json', () => {
  expect(JSON.parse(JSON.stringify(server.app.swagger().paths))).toEqual(openApiDocument.paths);
});

it('has only the expected public routes', () => {
  const publicPaths = openApiRoutes.filter(route => route.isPublic).map(route => route.path);

  expect(publicPaths.sort()).toEqual([
    '/auth/request',
    '/auth/verify',
    '/capabilities',
    '/health/live',
    '/health/ready',
    '/verify/{code}',
    '/verify/{code}/root.crt',
  ]);
});

it('scopes every route outside the account to an organisation', () => {
  const unscopedPaths = privateRoutes
    .map(route => route.path)
    .filter(path => !/^\/(orgs\/\{orgId\}\/|me\b)/.test(path));

  expect(unscopedPaths.sort()).toEqual([
    '/auth/sign-out',
    '/laws',
    '/laws/answers',
    '/laws/{lawId}',
    '/laws/{lawId}/articles',
    '/laws/{lawId}/articles/{articleId}',
    '/orgs',
  ]);
});

describe('without a session', () => {
  it.each(privateRoutes)('$method $path answers 401', async ({ method, path }) => {
    const response = await createClient(server).send(method, fillPath(path, pathValues));

    expect(response).toMatchObject({ status: 401, body: { code: 'UNAUTHENTICATED' } });
  });
});

describe.each([
  ['an admin of another organisation', otherOrganisation.admin],
  ['a pending member', applicant],
  ['a removed member', organisation.financeMember],
])('as %s', (_name, user) => {
  it.each(organisationRoutes)('$method $path answers 404', async ({ method, path }) => {
    expect(await user.root.send(method, fillPath(path, pathValues))).toMatchObject(NOT_FOUND);
  });
});

describe("with another organisation's record under the caller's own organisation", () => {
  const recordRoutes = organisationRoutes.filter(route => /\{orgId\}.*\{\w+Id\}/.test(route.path));

  it.each(recordRoutes)('$method $path is refused', async ({ method, path }) => {
    const url = fillPath(path, { ...pathValues, orgId: otherOrganisation.orgId });
    const body = method === 'GET' ? undefined : { comment: 'Test comment' };

    const response = await otherOrganisation.admin.root.send(method, url, body);

    expect([400, 404]).toContain(response.status);
  });
});

describe.each([
  ['member', organisation.member],
  ['approver', organisation.director],
  ['secretariat', organisation.secretariat],
])('with the role %s', (role, user) => {
  const restrictedRoutes = organisationRoutes.filter(
    route => route.roles && !route.roles.includes(role),
  );

  it.each(restrictedRoutes)('$method $path answers 403', async ({ method, path }) => {
    expect(await user.root.send(method, fillPath(path, pathValues))).toMatchObject({ status: 403 });
  });
});
