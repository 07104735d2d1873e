import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../database/columns.ts';
import { languages } from '../../schemas.ts';
import { users } from '../accounts/tables.ts';
import { documents } from '../documents/tables.ts';
import { files } from '../files/tables.ts';
import { organisations } from '../organisations/tables.ts';

export const conversations = pgTable(
  'conversations',
  {
    id: idColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    isGroup: boolean().notNull(),
    /** Null in a one-to-one conversation, as are `searchKey` and `ownerId`. */
    name: text(),
    /** `createSearchKey(name)`. */
    searchKey: text(),
    /** The member who may remove others. */
    ownerId: uuid().references(() => users.id),
    /** The sorted ids of the two users of a one-to-one conversation. */
    pairKey: text(),
    /** Each send increments it under the row lock, which gives all readers one order. */
    lastSequence: integer().notNull().default(0),
    /** The time of the last message or, before the first, of creation. */
    listedAt: instantColumn().notNull(),
  },
  table => [
    uniqueIndex('conversations_one_per_pair').on(table.orgId, table.pairKey),
    check('conversations_pair_key', sql`${table.isGroup} = (${table.pairKey} is null)`),
  ],
);

export const conversationMembers = pgTable(
  'conversation_members',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The conversation's `lastSequence` when the user joined. They read only later messages. */
    joinedSequence: integer().notNull().default(0),
    readSequence: integer().notNull().default(0),
  },
  table => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index().on(table.userId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    /** Chosen by the client, so that a resent message violates this key. */
    id: uuid().primaryKey(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    sequence: integer().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    text: text(),
    /** Null if `text` has no words. */
    lang: text({ enum: languages }),
    fileId: uuid().references(() => files.id),
    documentId: uuid().references(() => documents.id),
    sentAt: instantColumn().notNull(),
  },
  table => [
    uniqueIndex('messages_order').on(table.conversationId, table.sequence),
    index('messages_file')
      .on(table.fileId)
      .where(sql`${table.fileId} is not null`),
  ],
);

export const messageTranslations = pgTable(
  'message_translations',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id),
    language: text({ enum: languages }).notNull(),
    text: text().notNull(),
  },
  table => [primaryKey({ columns: [table.messageId, table.language] })],
);
