import { sql } from 'drizzle-orm';
import { Logger, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type pg from 'pg';
import type { AppContext } from './context.ts';
import { removeExpiredSignInRecords } from './modules/accounts/removeExpiredSignInRecords.ts';
import { removeOrphanedUploads } from './modules/files/removeOrphanedUploads.ts';
import { removeExpiredIdempotencyKeys } from './modules/idempotency/runOnce.ts';
import { sendDueReminders } from './modules/notifications/sendDueReminders.ts';
import { sendMeetingReminders } from './modules/meetings/sendMeetingReminders.ts';
import { indexAttachment } from './modules/search/indexAttachment.ts';
import { writeSummary } from './modules/summaries/writeSummary.ts';

const STALLED_JOB_AGE_MS = 20 * 60 * 1000;

/**
 * Requeues jobs whose process died or could not record their outcome. graphile-worker alone
 * would leave them locked for four hours.
 */
export async function unlockStalledJobs({ database, clock }: AppContext): Promise<void> {
  const lockedBefore = new Date(clock.now().getTime() - STALLED_JOB_AGE_MS);
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < ${lockedBefore}`);
}

/** Background jobs. A job can run more than once, so each must be idempotent. */
const jobs = {
  sendDueReminders,
  removeOrphanedUploads,
  removeExpiredSignInRecords,
  removeExpiredIdempotencyKeys,
  sendMeetingReminders,
  indexAttachment,
  writeSummary,
  unlockStalledJobs,
} satisfies Record<string, (context: AppContext, payload: never) => Promise<void>>;

type JobName = keyof typeof jobs;

/** Cron schedules in UTC. One process of a cluster runs each occurrence. */
const schedules: Partial<Record<JobName, string>> = {
  sendDueReminders: '0 * * * *',
  removeOrphanedUploads: '30 * * * *',
  removeExpiredSignInRecords: '10 * * * *',
  removeExpiredIdempotencyKeys: '20 19 * * *',
  sendMeetingReminders: '* * * * *',
  unlockStalledJobs: '*/5 * * * *',
};

/** Adds a job in the caller's transaction, so it runs only if that commits. */
export async function enqueueJob<Name extends JobName>(
  { database }: Pick<AppContext, 'database'>,
  name: Name,
  payload: Parameters<(typeof jobs)[Name]>[1],
): Promise<void> {
  await database.execute(
    sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, max_attempts => 10)`,
  );
}

export function createJobRunnerOptions(context: AppContext, pool: pg.Pool): RunnerOptions {
  const taskEntries = Object.entries<(context: AppContext, payload: never) => Promise<void>>(
    jobs,
  ).map(([name, job]) => [name, (payload: unknown) => job(context, payload as never)]);
  return {
    pgPool: pool,
    concurrency: 4,
    noHandleSignals: true,
    taskList: Object.fromEntries(taskEntries),
    logger: new Logger(({ taskIdentifier }) => (level, _message, meta) => {
      if (level === 'error')
        context.log.error({ err: meta?.error, job: taskIdentifier }, 'job failed');
    }),
  };
}

export function startJobRunner(context: AppContext, pool: pg.Pool): Promise<Runner> {
  const crontab = Object.entries(schedules)
    .map(([name, schedule]) => `${schedule} ${name}`)
    .join('\n');
  return run({ ...createJobRunnerOptions(context, pool), crontab });
}
