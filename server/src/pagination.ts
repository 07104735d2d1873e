import { z } from 'zod';
import { AppError } from './errors.ts';
import { limits } from './limits.ts';
import { cleanText } from './text/cleanText.ts';

export const pageQuerySchema = z.object({
  cursor: z.base64url().max(4000).optional(),
  limit: z.coerce.number().int().min(1).max(limits.pageRowCount).default(30),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The sort key of a list that is ordered by a timestamp, with the id as tie-breaker. */
export const timeCursorSchema = z.tuple([z.iso.datetime().regex(/^[12]/), z.uuid()]);
export const nameCursorSchema = z.tuple([z.string().overwrite(cleanText), z.uuid()]);

/** Returns the sort key of the previous page's last row, or undefined on the first page. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new AppError('VALIDATION_FAILED', { field: 'cursor' });
  }
}

/** `rows` must be selected with `limit + 1`: the extra row shows that another page exists. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const nextCursor =
    lastItem && rows.length > limit
      ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url')
      : null;
  return { items, nextCursor };
}
