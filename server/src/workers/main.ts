import { AppError, type ErrorDetail } from '../errors.ts';

/** A worker loads a task's libraries on first use, which keeps its memory and start-up time low. */
const taskLoaders = {
  parseLaw: async () => (await import('../modules/laws/import/parseLaw.ts')).parseLaw,
  buildLawIndex: async () => (await import('../modules/laws/search/lawIndex.ts')).buildLawIndex,
  writeWorkbook: async () => (await import('../spreadsheet.ts')).writeWorkbook,
  extractPassages: async () => (await import('./extractPassages.ts')).extractPassages,
  extractText: async () => (await import('./extractText.ts')).extractText,
  inspectUpload: async () => (await import('./inspectUpload.ts')).inspectUpload,
  renderPage: async () => (await import('./renderPage.ts')).renderPage,
  selectKeySentences: async () => (await import('./selectKeySentences.ts')).selectKeySentences,
  assertPdfSignable: async () => (await import('./signing/assertPdfSignable.ts')).assertPdfSignable,
  combinePhotos: async () => (await import('./signing/combinePhotos.ts')).combinePhotos,
  signPdf: async () => (await import('./signing/signPdf.ts')).signPdf,
};

export type TaskName = keyof typeof taskLoaders;
type Task<Name extends TaskName> = Awaited<ReturnType<(typeof taskLoaders)[Name]>>;
export type TaskInput<Name extends TaskName> = Parameters<Task<Name>>[0];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<Task<Name>>>;
export type TaskResponse = { output: unknown } | { refusal: ErrorDetail };

/** The worker thread's entry. An AppError is returned as data because cloning drops its class. */
export default async function runTask({
  name,
  input,
}: {
  name: TaskName;
  input: never;
}): Promise<TaskResponse> {
  const task = await taskLoaders[name]();
  try {
    return { output: await task(input) };
  } catch (error) {
    if (error instanceof AppError) return { refusal: error.toDetail() };
    throw error;
  }
}
