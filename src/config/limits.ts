export const limits = {
  // The server enforces these three. The app repeats them to refuse before it queues or transfers.
  fileMegabytes: 25,
  messageLength: 10_000,
  filesPerDocument: 50,
  /** The pages that "Read text" takes from one file, so that the text fits the server's limit. */
  ocrPageCount: 50,
  /** The longer side of an uploaded image. It keeps an A4 page legible at about 200 dots per inch. */
  photoSidePixels: 2400,
} as const;
