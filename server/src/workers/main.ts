import { AppError, type ErrorDetail } from '../errors.ts';
import { parseLaw } from '../modules/laws/import/parseLaw.ts';
import { buildLawIndex } from '../modules/laws/search/lawIndex.ts';
import { writeWorkbook } from '../spreadsheet.ts';
import { extractPassages } from './extractPassages.ts';
import { extractText } from './extractText.ts';
import { inspectUpload } from './inspectUpload.ts';
import { renderPage } from './renderPage.ts';
import { selectKeySentences } from './selectKeySentences.ts';
import { assertPdfSignable } from './signing/assertPdfSignable.ts';
import { combinePhotos } from './signing/combinePhotos.ts';
import { signPdf } from './signing/signPdf.ts';

const tasks = {
  inspectUpload,
  renderPage,
  extractText,
  writeWorkbook,
  extractPassages,
  selectKeySentences,
  parseLaw,
  buildLawIndex,
  assertPdfSignable,
  combinePhotos,
  signPdf,
};

export type TaskName = keyof typeof tasks;
export type TaskInput<Name extends TaskName> = Parameters<(typeof tasks)[Name]>[0];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;
export type TaskResponse = { output: unknown } | { refusal: ErrorDetail };

/** The worker thread's entry. An AppError is returned as data because cloning drops its class. */
export default async function runTask({
  name,
  input,
}: {
  name: TaskName;
  input: never;
}): Promise<TaskResponse> {
  try {
    return { output: await tasks[name](input) };
  } catch (error) {
    if (error instanceof AppError) return { refusal: error.toDetail() };
    throw error;
  }
}
