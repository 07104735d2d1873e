import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../database/columns.ts';
import { languages } from '../../schemas.ts';

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    phone: text().unique(),
    email: text().unique(),
    /** Empty until the user completes the profile. */
    displayName: text().notNull().default(''),
    /** `createSearchKey(displayName)`. */
    searchKey: text().notNull().default(''),
    language: text({ enum: languages }).notNull().default('lo'),
    createdAt: instantColumn().notNull(),
  },
  table => [index('users_by_name').on(table.displayName, table.id)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: idColumn(),
    channel: text({ enum: ['phone', 'email'] }).notNull(),
    address: text().notNull(),
    ipAddress: text().notNull(),
    codeHash: text().notNull(),
    failureCount: integer().notNull().default(0),
    createdAt: instantColumn().notNull(),
    expiresAt: instantColumn().notNull(),
    usedAt: instantColumn(),
  },
  table => [
    index().on(table.address, table.createdAt),
    index().on(table.ipAddress, table.createdAt),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    deviceId: text().notNull(),
    deviceName: text().notNull(),
    createdAt: instantColumn().notNull(),
    lastSeenAt: instantColumn().notNull(),
  },
  table => [index().on(table.userId)],
);
