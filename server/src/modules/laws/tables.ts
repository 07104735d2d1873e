import {
  boolean,
  customType,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../database/columns.ts';
import { organisations } from '../organisations/tables.ts';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The text of a law never changes: a replacement gets a new id, so the id is a safe cache key. */
export const laws = pgTable(
  'laws',
  {
    id: idColumn(),
    /** Null for the national library, which every user can read. */
    orgId: uuid().references(() => organisations.id),
    lawTitle: text().notNull(),
    lawNo: text().notNull(),
    /** The search key of `lawTitle` and `lawNo`. */
    searchKey: text().notNull(),
    effectiveDate: date().notNull(),
    articleCount: integer().notNull(),
    isSuperseded: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  table => [index().on(table.orgId)],
);

export const lawArticles = pgTable(
  'law_articles',
  {
    id: idColumn(),
    lawId: uuid()
      .notNull()
      .references(() => laws.id, { onDelete: 'cascade' }),
    /** The index within the law, from 0 and without gaps. */
    position: integer().notNull(),
    articleNo: text().notNull(),
    /** The heading of the enclosing chapter or part. */
    section: text(),
    title: text(),
    text: text().notNull(),
  },
  table => [
    uniqueIndex().on(table.lawId, table.position),
    uniqueIndex().on(table.lawId, table.articleNo),
  ],
);

export const lawIndexes = pgTable('law_indexes', {
  lawId: uuid()
    .primaryKey()
    .references(() => laws.id, { onDelete: 'cascade' }),
  /** A serialised `LawIndex`. */
  content: bytea().notNull(),
});

export type ArticleContent = Pick<
  typeof lawArticles.$inferSelect,
  'articleNo' | 'section' | 'title' | 'text'
>;
