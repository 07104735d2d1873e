const MEGABYTE = 1024 * 1024;

export const limits = {
  fileBytes: 25 * MEGABYTE,
  unzippedBytes: 200 * MEGABYTE,
  filesPerDocument: 50,
  pdfPageCount: 2000,
  imagePixelCount: 100_000_000,
  nameLength: 500,
  messageLength: 10_000,
  unitTreeDepth: 20,
  accessUnitCount: 1000,
  pageRowCount: 100,
  inviteesPerMeeting: 500,
  filesPerMeeting: 50,
  roomCapacity: 10_000,
  indexedTextLength: 5_000_000,
  summaryPageCount: 30,
  lawArticleCount: 3000,
  lawArticleLength: 100_000,
  routeStepCount: 10,
  registerSuffixLength: 20,
  registerNumber: 999_999,
  registerBookRowCount: 50_000,
  signersPerRequest: 50,
  groupMemberCount: 500,
  ocrTextLength: 200_000,
} as const;

export function toMegabytes(byteCount: number): number {
  return byteCount / MEGABYTE;
}
