/** The server enforces these. The app repeats them to refuse before it queues or transfers. */
export const limits = {
  fileMegabytes: 25,
  messageLength: 10_000,
  filesPerDocument: 50,
  /** The pages that "Read text" takes from one file, so that the text fits the server's limit. */
  ocrPageCount: 50,
} as const;
