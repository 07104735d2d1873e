import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { createTestDocument } from '../support/factories.ts';
import { createDeployment, findFreePort } from './support/deployment.ts';
import { createHttpsClient } from './support/httpsClient.ts';

const deployment = await createDeployment();
const metricsPort = await findFreePort();
const node = await deployment.startNode({ METRICS_PORT: String(metricsPort) });
const admin = await deployment.createOrganisation(node);

it("signs the operator's first admin in with a code sent by SMTP", async () => {
  const { body } = await node.createClient(admin.token).get('/me');

  expect(body.memberships).toMatchObject([{ role: 'admin', status: 'active' }]);
});

it('contains nothing from dev/ or test/', async () => {
  const paths = await readdir(join(deployment.releaseDirectory, 'dist'), { recursive: true });

  expect(paths.filter(path => /(^|\/)(dev|test|benchmark)(\/|$)|fake|sample/i.test(path))).toEqual(
    [],
  );
  expect((await node.createClient(admin.token).get('/dev/codes')).status).toBe(404);
});

it('does not serve plain HTTP', async () => {
  await expect(fetch(`${node.url.replace('https', 'http')}/health/live`)).rejects.toThrow();
});

it('offers no SMS sign-in without a gateway', async () => {
  expect((await node.createClient().get('/capabilities')).body.canSendSms).toBe(false);
});

it('serves metrics on their own port only', async () => {
  const { bytes } = await createHttpsClient(`https://127.0.0.1:${metricsPort}`, deployment.ca).get(
    '/metrics',
  );

  expect(bytes.toString()).toContain(
    'http_request_duration_seconds_count{method="GET",route="/me",status="200"}',
  );
  expect((await node.createClient(admin.token).get('/metrics')).status).toBe(404);
});

it('logs no code, token or document text', async () => {
  await createTestDocument(admin.on(node), { title: 'Confidential' });
  await admin.on(node).get('/documents?search=Confidential');

  expect(node.log).toContain('/orgs/:orgId/documents');
  expect(node.log).not.toMatch(new RegExp(`\\b${admin.code}\\b|${admin.token}|confidential`, 'i'));
});

it('exits with 0 on SIGTERM', async () => {
  const secondNode = await deployment.startNode();

  expect(await secondNode.stop('SIGTERM')).toBe(0);
});

it.each([
  ['TLS_CERTIFICATE_FILE', ''],
  ['SECRET', 'short'],
  ['PUBLIC_URL', ''],
  ['STORAGE_DIRECTORY', ''],
  ['DATABASE_URL', `${deployment.env.DATABASE_URL}_missing`],
])('fails at start-up and names an invalid %s', async (name, value) => {
  await expect(deployment.runScript('dist/main.js', [], { [name]: value })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(name),
  });
});
