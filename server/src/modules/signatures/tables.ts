import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../database/columns.ts';
import type { Placement, Strokes } from '../../workers/signing/types.ts';
import { users } from '../accounts/tables.ts';
import { documents, documentStatusEnum } from '../documents/tables.ts';
import { files } from '../files/tables.ts';
import { organisations } from '../organisations/tables.ts';

export const signingModeEnum = pgEnum('signing_mode', ['sequential', 'parallel']);
export const signRequestStatusEnum = pgEnum('sign_request_status', [
  'open',
  'completed',
  'declined',
  'cancelled',
]);
export const signerStatusEnum = pgEnum('signer_status', ['pending', 'signed', 'declined']);

export const signRequests = pgTable(
  'sign_requests',
  {
    id: idColumn(),
    documentId: uuid()
      .notNull()
      .references(() => documents.id),
    /** Counts the requests of one document from 1. */
    round: integer().notNull(),
    mode: signingModeEnum().notNull(),
    status: signRequestStatusEnum().notNull(),
    signerCount: integer().notNull(),
    signedCount: integer().notNull().default(0),
    /** The file before its first signature here. The request is bound to it and never moves. */
    originalFileId: uuid()
      .notNull()
      .references(() => files.id),
    /** The latest signed version or, before any signature, the file to be signed. */
    currentFileId: uuid()
      .notNull()
      .references(() => files.id),
    /** The secret in the QR address. Requests that sign one file in succession share it. */
    verificationCode: text().notNull(),
    /** The values that the document returns to when it leaves `signing`. */
    previousStatus: documentStatusEnum().notNull(),
    previousCompletedAt: instantColumn(),
    createdAt: instantColumn().notNull(),
    remindedAt: instantColumn(),
    /** Set when the request stops counting: it was cancelled unsigned, or the document was revised. */
    voidedAt: instantColumn(),
  },
  table => [uniqueIndex().on(table.documentId, table.round), index().on(table.verificationCode)],
);
export type SignRequestRow = typeof signRequests.$inferSelect;

export const signingCertificates = pgTable(
  'signing_certificates',
  {
    id: idColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    /** Null for the organisation's root certificate. */
    userId: uuid().references(() => users.id),
    /** The id of the root certificate that issued a user's. */
    issuerId: uuid(),
    subjectName: text().notNull(),
    certificatePem: text().notNull(),
    encryptedPrivateKey: text().notNull(),
    /** Identifies the server secret under which the private key is encrypted. */
    encryptionKeyId: text().notNull(),
    notBefore: instantColumn().notNull(),
    notAfter: instantColumn().notNull(),
  },
  table => [index().on(table.orgId, table.userId)],
);
export type CertificateRow = typeof signingCertificates.$inferSelect;

export const signers = pgTable(
  'signers',
  {
    signRequestId: uuid()
      .notNull()
      .references(() => signRequests.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    order: integer().notNull(),
    status: signerStatusEnum().notNull(),
    signedAt: instantColumn(),
    placement: jsonb().$type<Placement>(),
    /** The version that this signature produced. */
    signedFileId: uuid().references(() => files.id),
    certificateId: uuid().references(() => signingCertificates.id),
  },
  table => [
    primaryKey({ columns: [table.signRequestId, table.userId] }),
    index('signers_pending')
      .on(table.userId)
      .where(sql`${table.status} = 'pending'`),
  ],
);

export const savedSignatures = pgTable('saved_signatures', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  strokes: jsonb().$type<Strokes>().notNull(),
});
