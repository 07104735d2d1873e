import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import writeExcelFile from 'write-excel-file/node';
import { mimeTypes } from './modules/files/mimeTypes.ts';

export interface Worksheet {
  name: string;
  /** `width` is in characters. */
  columns: { heading: string; width: number }[];
  rows: (string | number | null)[][];
}

/** Writes an XLSX file. A string is always a text cell, even if it starts with `=`. */
export function writeWorkbook(worksheets: Worksheet[]): Promise<Uint8Array> {
  const sheets = worksheets.map(({ name, columns, rows }) => ({
    sheet: name,
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
    data: [
      columns.map(({ heading }) => ({ value: heading, fontWeight: 'bold' as const })),
      ...rows,
    ],
  }));
  return writeExcelFile(sheets).toBuffer();
}

export function sendWorkbook(
  reply: FastifyReply,
  fileName: string,
  workbook: Uint8Array,
): FastifyReply {
  return reply
    .type(mimeTypes.xlsx)
    .header('content-disposition', contentDisposition(fileName))
    .send(Buffer.from(workbook));
}
