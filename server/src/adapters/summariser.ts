import type { WorkerPool } from './workerPool.ts';

export const summaryMethods = ['extractive', 'language_model'] as const;

export interface SummaryInput {
  title: string;
  text: string;
}

export interface Summariser {
  method: (typeof summaryMethods)[number];
  /** Further requests are refused, so that slow summaries cannot occupy every job worker. */
  maximumPendingCount: number;
  /** Returns the main points in the language of the text. Rejects on any failure. */
  summarise(input: SummaryInput): Promise<string[]>;
}

/** The default, which needs no model: it quotes the text's own key sentences. */
export function createExtractiveSummariser(workerPool: WorkerPool): Summariser {
  return {
    method: 'extractive',
    maximumPendingCount: Infinity,
    summarise: input => workerPool.run('selectKeySentences', input),
  };
}
