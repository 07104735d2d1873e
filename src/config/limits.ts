/** The server enforces these. The app repeats them to refuse before it queues or transfers. */
export const limits = {
  fileMegabytes: 25,
  messageLength: 10_000,
} as const;
