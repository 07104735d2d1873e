import { and, eq, gte, isNull } from 'drizzle-orm';
import type { AppContext, MemberContext } from '../../context.ts';
import { acquireTransactionLock } from '../../database/queries.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import { enqueueJob } from '../../jobs.ts';
import { limits } from '../../limits.ts';
import { getReadableDocument, lockReadableDocument } from '../documents/access.ts';
import type { MachineSummary } from './schemas.ts';
import { getSummarySource, type SummarySource } from './summarySource.ts';
import { summaries } from './tables.ts';

/** After this, a request whose process died counts as failed and can be repeated. */
export const SUMMARY_TIMEOUT_MS = 20 * 60 * 1000;

async function findSummary(
  { database, clock, summariser }: AppContext,
  documentId: string,
  source: SummarySource,
): Promise<MachineSummary> {
  if (!source.ocrText && source.files.length === 0) return { status: 'unavailable' };
  const [row] = await database
    .select()
    .from(summaries)
    .where(and(eq(summaries.documentId, documentId), eq(summaries.sourceHash, source.hash)));
  if (!row) return { status: 'none' };

  if (row.points) {
    const pageLimit = row.isCapped ? limits.summaryPageCount : null;
    return { status: 'ready', points: row.points, method: summariser.method, pageLimit };
  }
  const isTimedOut = clock.now().getTime() - row.requestedAt.getTime() > SUMMARY_TIMEOUT_MS;
  if (!row.errorCode && !isTimedOut) return { status: 'pending' };
  return { status: 'failed', error: { code: row.errorCode ?? 'SUMMARY_FAILED', params: {} } };
}

async function assertCapacity({ database, clock, summariser }: AppContext): Promise<void> {
  await acquireTransactionLock(database, 'summaries');
  const pendingCount = await database.$count(
    summaries,
    and(
      isNull(summaries.points),
      isNull(summaries.errorCode),
      gte(summaries.requestedAt, new Date(clock.now().getTime() - SUMMARY_TIMEOUT_MS)),
    ),
  );
  if (pendingCount >= summariser.maximumPendingCount) throw new AppError('SUMMARY_BUSY');
}

/** Returns the summary of the document's current files and OCR text, or the state of its request. */
export async function getSummary(
  context: MemberContext,
  documentId: string,
): Promise<MachineSummary> {
  const document = await getReadableDocument(context, documentId);
  return findSummary(context, documentId, await getSummarySource(context, document));
}

/** Queues a summary unless a current one is cached or in progress. Any reader may ask. */
export function requestSummary(
  context: MemberContext,
  documentId: string,
): Promise<MachineSummary> {
  return runInTransaction(context, async context => {
    const document = await lockReadableDocument(context, documentId);
    const source = await getSummarySource(context, document);
    const summary = await findSummary(context, documentId, source);
    if (summary.status === 'unavailable') throw new AppError('SUMMARY_NO_TEXT');
    if (summary.status === 'ready' || summary.status === 'pending') return summary;

    await assertCapacity(context);
    const request = { documentId, sourceHash: source.hash };
    await context.database.delete(summaries).where(eq(summaries.documentId, documentId));
    await context.database
      .insert(summaries)
      .values({ ...request, requestedAt: context.clock.now() });
    await enqueueJob(context, 'writeSummary', request);
    return { status: 'pending' };
  });
}
