import type { WorkerPool } from './workerPool.ts';

export const summaryMethods = ['extractive', 'language_model'] as const;

export interface SummaryInput {
  title: string;
  text: string;
}

export interface Summariser {
  method: (typeof summaryMethods)[number];
  /** Returns the main points in the language of the text. Rejects on any failure. */
  summarise(input: SummaryInput): Promise<string[]>;
}

/** The default, which needs no model: it quotes the text's own key sentences. */
export function createExtractiveSummariser(workerPool: WorkerPool): Summariser {
  return { method: 'extractive', summarise: input => workerPool.run('selectKeySentences', input) };
}
