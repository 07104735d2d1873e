import { and, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { AppError } from '../../errors.ts';
import { documents } from '../documents/tables.ts';
import { getSummarySource, readCappedText, type SummarySource } from './summarySource.ts';
import { summaries, type SummaryRow } from './tables.ts';

type SummaryRequest = Pick<SummaryRow, 'documentId' | 'sourceHash'>;
type Outcome = Pick<SummaryRow, 'points' | 'isCapped'> | Pick<SummaryRow, 'errorCode'>;

/** A failure is an outcome and not a retry of the job: the user is waiting and can ask again. */
async function summariseSource(
  context: AppContext,
  title: string,
  source: SummarySource,
): Promise<Outcome> {
  try {
    const { text, isCapped } = await readCappedText(context, source);
    if (!/\p{L}/u.test(text)) return { errorCode: 'SUMMARY_NO_TEXT' };
    return { points: await context.summariser.summarise({ title, text }), isCapped };
  } catch (error) {
    if (error instanceof AppError) return { errorCode: error.code };
    context.log.error({ err: error }, 'summariser failed');
    return { errorCode: 'SUMMARY_FAILED' };
  }
}

/** The background job behind `requestSummary`. */
export async function writeSummary(
  context: AppContext,
  { documentId, sourceHash }: SummaryRequest,
): Promise<void> {
  const { database } = context;
  const isUnanswered = and(
    eq(summaries.documentId, documentId),
    eq(summaries.sourceHash, sourceHash),
    isNull(summaries.points),
  );
  const [row] = await database
    .select({ document: documents })
    .from(summaries)
    .innerJoin(documents, eq(documents.id, summaries.documentId))
    .where(isUnanswered);
  if (!row) return;

  const source = await getSummarySource(context, row.document);
  if (source.hash !== sourceHash) {
    await database.delete(summaries).where(isUnanswered);
    return;
  }
  const outcome = await summariseSource(context, row.document.title, source);
  await database.update(summaries).set(outcome).where(isUnanswered);
}
