import { exec } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { connectSocket } from '../support/client.ts';
import { createEmail, createPdf, createTestDocument } from '../support/factories.ts';
import { createDeployment, WAIT } from './support/deployment.ts';

const WRITER_COUNT = 4;
const MAXIMUM_WRITES_PER_WRITER = 300;
const MAXIMUM_ATTEMPT_COUNT = 300;
const OUTAGE_MS = 1000;
const TERMINATE_CONNECTIONS = `select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`;

const deployment = await createDeployment();
const settings = { REQUESTS_PER_MINUTE: '100000' };
const nodes = [await deployment.startNode(settings), await deployment.startNode(settings)];
const pdf = await createPdf();

async function runQuery(text, values) {
  const client = new pg.Client(deployment.env.DATABASE_URL);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** Without POSTGRES_RESTART_COMMAND, every connection to the test database is cut instead. */
async function restartPostgres() {
  const command = process.env.POSTGRES_RESTART_COMMAND;
  if (command) await promisify(exec)(command);
  else await runQuery(TERMINATE_CONNECTIONS);
}

async function killAndRestartNode() {
  await nodes[0].stop('SIGKILL');
  await nodes[0].start();
}

/** Replaces the storage directory with a plain file, so that every read and write fails. */
async function interruptStorage() {
  const directory = deployment.env.STORAGE_DIRECTORY;
  await rename(directory, `${directory}.saved`);
  await writeFile(directory, '');
  await delay(OUTAGE_MS);
  await rm(directory);
  await rename(`${directory}.saved`, directory);
}

/** Repeats a request on alternating processes until one acknowledges it, as the app's queue does. */
async function sendUntilAcknowledged(admin, send) {
  for (let attempt = 0; attempt < MAXIMUM_ATTEMPT_COUNT; attempt += 1) {
    const response = await send(admin.on(nodes[attempt % nodes.length])).catch(() => null);
    if (response?.status === 200) return response.body;
    if (response && response.status < 500)
      throw new Error(`Refused with ${JSON.stringify(response.body)}`);
    await delay(100);
  }
  throw new Error(`No acknowledgement after ${MAXIMUM_ATTEMPT_COUNT} attempts`);
}

/** Registers documents with files before, during and after `injectFault`. */
async function writeDuringFault(admin, injectFault) {
  const acknowledged = [];
  let isRunning = true;
  async function runWriter() {
    for (let count = 0; isRunning && count < MAXIMUM_WRITES_PER_WRITER; count += 1) {
      const file = await sendUntilAcknowledged(admin, client => client.upload('letter.pdf', pdf));
      const headers = { 'idempotency-key': randomUUID() };
      const fields = { direction: 'internal', title: 'Letter', fileIds: [file.id] };
      acknowledged.push({
        ...(await sendUntilAcknowledged(admin, client =>
          client.post('/documents', fields, headers),
        )),
        fileId: file.id,
      });
    }
  }
  const waitForWrites = (expectedCount = acknowledged.length + 10) =>
    vi.waitUntil(() => acknowledged.length >= expectedCount, WAIT);

  const faultSequence = waitForWrites()
    .then(injectFault)
    .then(() => waitForWrites())
    .finally(() => (isRunning = false));
  await Promise.all([faultSequence, ...Array.from({ length: WRITER_COUNT }, runWriter)]);
  return acknowledged;
}

it.each([
  ['a server process is killed', killAndRestartNode],
  ['PostgreSQL restarts', restartPostgres],
  ['storage fails', interruptStorage],
])('keeps exactly the acknowledged writes when %s', async (_name, injectFault) => {
  const admin = await deployment.createOrganisation(nodes[1]);

  const acknowledged = await writeDuringFault(admin, injectFault);

  const rows = await runQuery(
    `select id, ref_no, (select count(*)::int from audit_events where document_id = documents.id) as event_count
     from documents where org_id = $1 order by ref_no`,
    [admin.orgId],
  );
  const inRegisterOrder = acknowledged.toSorted((a, b) => parseInt(a.refNo) - parseInt(b.refNo));
  expect(rows).toEqual(
    inRegisterOrder.map(({ id }, index) => ({
      id,
      ref_no: `${String(index + 1).padStart(4, '0')}/ພນ`,
      event_count: 1,
    })),
  );
  for (const { id, fileId } of acknowledged) {
    expect((await admin.on(nodes[0]).get(`/documents/${id}/files/${fileId}`)).bytes).toEqual(pdf);
  }
});

it('resumes events between processes after PostgreSQL restarts', async () => {
  const admin = await deployment.createOrganisation(nodes[0]);
  const { events } = await connectSocket({ url: nodes[1].url, ca: deployment.ca }, admin);

  await restartPostgres();

  await vi.waitFor(
    async () => {
      await createTestDocument(admin.on(nodes[0]));
      expect(events).not.toEqual([]);
    },
    { ...WAIT, interval: 500 },
  );
});

it('resumes background jobs after PostgreSQL restarts', async () => {
  await restartPostgres();

  await runQuery(`select graphile_worker.add_job('removeOrphanedUploads')`);

  await vi.waitFor(async () => {
    expect(
      await runQuery(
        `select id from graphile_worker.jobs where task_identifier = 'removeOrphanedUploads'`,
      ),
    ).toEqual([]);
  }, WAIT);
});

it('keeps running when PostgreSQL goes down during a job', async () => {
  const client = new pg.Client(deployment.env.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  // The table lock holds the job until its connection is cut.
  await client.query('begin; lock table idempotency_keys');
  await runQuery(`select graphile_worker.add_job('removeExpiredIdempotencyKeys')`);
  await vi.waitUntil(
    async () =>
      (
        await runQuery('select 1 from pg_locks where not granted and relation = $1::regclass', [
          'idempotency_keys',
        ])
      ).length,
    WAIT,
  );

  await runQuery(`alter database "${client.database}" connection limit 0`);
  await client.query(TERMINATE_CONNECTIONS);
  await delay(OUTAGE_MS);
  await client.query(`rollback; alter database "${client.database}" connection limit -1`);

  expect(nodes.map(node => node.isRunning())).toEqual([true, true]);
});

it('signs a user in once SMTP recovers, however often they tried during the outage', async () => {
  const email = createEmail();
  deployment.smtp.isFailing = true;
  for (let attempt = 0; attempt < 6; attempt += 1)
    await nodes[0].createClient().post('/auth/request', { email });
  deployment.smtp.isFailing = false;

  const { token } = await deployment.signIn(nodes[0], email);

  expect((await nodes[0].createClient(token).get('/me')).status).toBe(200);
});
