import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runOnce } from 'graphile-worker';
import { afterAll, afterEach, inject, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { createLocalServer, createSourceWorkerPool } from '../../dev/localServer.ts';
import { createJobRunnerOptions } from '../../src/jobs.ts';

/** Starting a worker thread takes seconds, so the servers of one test process share a pool. */
const workerPool = { ...createSourceWorkerPool(), close: async () => {} };

async function startServer({ databaseUrl, storageDirectory }, overrides) {
  const server = await createLocalServer({
    databaseUrl,
    storageDirectory,
    overrides: { workerPool, ...overrides },
    logLevel: process.env.LOG_LEVEL ?? 'silent',
  });
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const { database } = server.dependencies;
  const { context } = server.app;
  const runPendingJobs = () => runOnce(createJobRunnerOptions(context, database.$client));
  return { ...server, url, databaseUrl, storageDirectory, database, context, runPendingJobs };
}

/** Starts a server on a database of its own. Call it once, at the top level of a test file. */
export async function startTestServer(overrides = {}) {
  const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  const storageDirectory = await mkdtemp(join(tmpdir(), 'champa-test-'));
  const server = await startServer({ databaseUrl, storageDirectory }, overrides);

  afterEach(() => server.clock.reset());
  afterAll(async () => {
    await server.close();
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true });
  });
  return server;
}

/** Starts another server on the database and storage of `server`, for the current test. */
export async function startSecondServer(server, overrides = {}) {
  const secondServer = await startServer(server, overrides);
  onTestFinished(secondServer.close);
  return secondServer;
}
