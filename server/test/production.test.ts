import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request as httpsRequest } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { json, text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { generate as generateCertificate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.ts';

const runFile = promisify(execFile);
const directory = await mkdtemp(join(tmpdir(), 'champa-production-'));
const certificate = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});
await writeFile(join(directory, 'cert.pem'), certificate.cert);
await writeFile(join(directory, 'key.pem'), certificate.private);

const receivedMails = [];
const smtpServer = new SMTPServer({
  authOptional: true,
  async onData(stream, _session, done) {
    receivedMails.push(await text(stream));
    done();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

const env = {
  DATABASE_URL: await createTemporaryDatabase(),
  HOST: '127.0.0.1',
  PORT: '0',
  TLS_CERTIFICATE_FILE: join(directory, 'cert.pem'),
  TLS_KEY_FILE: join(directory, 'key.pem'),
  SECRET: 'a-test-secret-of-at-least-32-characters',
  PUBLIC_URL: 'https://office.example.la',
  STORAGE_DIRECTORY: join(directory, 'files'),
  SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
  MAIL_FROM: 'office@example.la',
};

await runFile('npm', ['run', 'build']);
const serverProcess = spawn(process.execPath, ['dist/main.js'], {
  env,
  stdio: ['ignore', 'pipe', 'inherit'],
});
const [startupLine] = await once(createInterface(serverProcess.stdout), 'line');
const serverUrl = startupLine.match(/https:\/\/[\d.:]+/)[0];

afterAll(async () => {
  serverProcess.kill();
  await once(serverProcess, 'exit');
  smtpServer.close();
  await dropDatabase(env.DATABASE_URL);
  await rm(directory, { recursive: true });
});

async function send(method, path, body, token = '') {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
  const request = httpsRequest(`${serverUrl}${path}`, {
    method,
    headers,
    ca: certificate.cert,
  }).end(JSON.stringify(body));
  const [response] = await once(request, 'response');
  return json(response);
}

it("signs the operator's first admin in with a code sent by SMTP", async () => {
  const options = [
    '--name',
    'Test Ministry',
    '--admin',
    'Admin@Example.la',
    '--admin-name',
    'Admin',
  ];
  await runFile(process.execPath, ['dist/cli/createOrganisation.js', ...options], { env });

  const { id } = await send('POST', '/auth/request', { email: 'admin@example.la', language: 'en' });
  const code = receivedMails.at(-1).match(/code: (\d{6})/)[1];
  const { token } = await send('POST', '/auth/verify', {
    id,
    code,
    deviceId: 'phone',
    deviceName: 'Phone',
  });

  expect((await send('GET', '/me', undefined, token)).memberships).toMatchObject([
    { orgName: 'Test Ministry', role: 'admin', status: 'active' },
  ]);
});

it('does not serve plain HTTP', async () => {
  await expect(fetch(`${serverUrl.replace('https', 'http')}/health/live`)).rejects.toThrow();
});

it('offers no SMS sign-in without a gateway', async () => {
  expect(await send('GET', '/capabilities')).toMatchObject({ canSendSms: false });
});

it.each([
  ['TLS_CERTIFICATE_FILE', ''],
  ['SECRET', 'short'],
  ['PUBLIC_URL', ''],
  ['DATABASE_URL', `${env.DATABASE_URL}_missing`],
])('fails at start-up and names an invalid %s', async (name, value) => {
  const startup = runFile(process.execPath, ['dist/main.js'], { env: { ...env, [name]: value } });

  await expect(startup).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining(name) });
});
