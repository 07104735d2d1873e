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
  ocrTextLength: 200_000,
} as const;

export function toMegabytes(byteCount: number): number {
  return byteCount / MEGABYTE;
}
