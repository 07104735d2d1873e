import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { generate as generateCertificate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { afterAll, inject, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/databases.ts';
import { createHttpsClient } from './httpsClient.ts';

export const runFile = promisify(execFile);
export const WAIT = { timeout: 60_000, interval: 100 };

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function startSmtpServer() {
  const smtp = { mails: [], isFailing: false };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, _session, done) {
      const mail = await text(stream);
      if (smtp.isFailing)
        return done(Object.assign(new Error('Unavailable'), { responseCode: 451 }));
      smtp.mails.push(mail);
      done();
    },
  });
  // A client that is killed resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    close: () => server.close(),
  });
}

/** An empty database, a certificate and an SMTP server, for the current test file. */
export async function createDeployment() {
  const releaseDirectory = inject('releaseDirectory');
  const directory = await mkdtemp(join(tmpdir(), 'champa-deployment-'));
  const certificate = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  await writeFile(join(directory, 'cert.pem'), certificate.cert);
  await writeFile(join(directory, 'key.pem'), certificate.private);
  const smtp = await startSmtpServer();
  const nodes = [];

  const env = {
    DATABASE_URL: await createTemporaryDatabase(),
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://office.example.la',
    TLS_CERTIFICATE_FILE: join(directory, 'cert.pem'),
    TLS_KEY_FILE: join(directory, 'key.pem'),
    SECRET: 'a-test-secret-of-at-least-32-characters',
    STORAGE_DIRECTORY: join(directory, 'files'),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'office@example.la',
  };

  afterAll(async () => {
    await Promise.all(nodes.map(node => node.stop('SIGKILL')));
    smtp.close();
    await dropDatabase(env.DATABASE_URL);
    await rm(directory, { recursive: true });
  });

  /** Starts a server process. After `stop`, `start` runs it again on the same port. */
  async function startNode(settings = {}) {
    const port = await findFreePort();
    const url = `https://127.0.0.1:${port}`;
    let child;
    const node = {
      url,
      log: '',
      createClient: (token, prefix) =>
        createHttpsClient(`${url}${prefix ?? ''}`, certificate.cert, token),
      isRunning: () => child.exitCode === null && child.signalCode === null,
      async start() {
        child = spawn(process.execPath, ['dist/main.js'], {
          cwd: releaseDirectory,
          env: { ...env, PORT: String(port), ...settings },
          stdio: ['ignore', 'pipe', 'inherit'],
        });
        child.stdout.on('data', chunk => (node.log += chunk));
        await vi.waitFor(() => node.createClient().get('/health/ready'), WAIT);
      },
      /** Resolves to the exit code. */
      async stop(signal = 'SIGTERM') {
        if (child.kill(signal)) await once(child, 'exit');
        return child.exitCode;
      },
    };
    nodes.push(node);
    await node.start();
    return node;
  }

  function runScript(script, options = [], settings = {}) {
    return runFile(process.execPath, [script, ...options], {
      cwd: releaseDirectory,
      env: { ...env, ...settings },
    });
  }

  /** Signs in with the code that arrives by SMTP. */
  async function signIn(node, email) {
    const client = node.createClient();
    const { id } = (await client.post('/auth/request', { email, language: 'en' })).body;
    const code = smtp.mails.at(-1).match(/code: (\d{6})/)[1];
    const { token, user } = (
      await client.post('/auth/verify', { id, code, deviceId: randomUUID(), deviceName: 'Phone' })
    ).body;
    return { token, code, userId: user.id };
  }

  /** Runs the operator's command and signs the first admin in. `on(node)` is that admin's client. */
  async function createOrganisation(node) {
    const email = `${randomUUID()}@example.la`;
    await runScript('dist/cli/createOrganisation.js', [
      '--name',
      `Ministry ${email}`,
      '--admin',
      email,
      '--admin-name',
      'Admin',
    ]);
    const session = await signIn(node, email);
    const [{ orgId, unitId }] = (await node.createClient(session.token).get('/me')).body
      .memberships;
    return {
      ...session,
      email,
      orgId,
      unitId,
      on: node => ({
        ...node.createClient(session.token, `/orgs/${orgId}`),
        root: node.createClient(session.token),
      }),
    };
  }

  return {
    env,
    directory,
    releaseDirectory,
    ca: certificate.cert,
    smtp,
    startNode,
    runScript,
    signIn,
    createOrganisation,
  };
}
