import { sql } from 'drizzle-orm';
import { Logger, runOnce } from 'graphile-worker';
import { expect, it } from 'vitest';
import { unlockStalledJobs } from '../src/jobs.ts';
import { startTestServer } from './support/testServer.ts';

const { clock, context, database } = await startTestServer();

/** Runs `unlockStalledJobs` as if a job had held its lock for `minuteCount` minutes. */
async function isLockedAfter(minuteCount) {
  let isLocked;
  async function inspectOwnLock(_payload, { job }) {
    clock.set(new Date(Date.now() + minuteCount * 60_000));
    await unlockStalledJobs(context);
    const { rows } = await database.execute(
      sql`select locked_at from graphile_worker.jobs where id = ${job.id}`,
    );
    isLocked = rows[0].locked_at !== null;
  }
  const taskName = `inspectOwnLock${minuteCount}`;
  await database.execute(sql`select graphile_worker.add_job(${taskName})`);
  await runOnce({
    pgPool: database.$client,
    taskList: { [taskName]: inspectOwnLock },
    logger: new Logger(() => () => {}),
  });
  return isLocked;
}

it('requeues a job that has been locked for over 20 minutes', async () => {
  expect(await isLockedAfter(21)).toBe(false);
});

it('leaves a more recent job to its process', async () => {
  expect(await isLockedAfter(19)).toBe(true);
});
