import { DrizzleQueryError, sql } from 'drizzle-orm';
import pg from 'pg';
import type { Database } from './connection.ts';

/** Returns the row of a statement that always yields exactly one, such as INSERT … RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1)
    throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}

const preparedQueries = new WeakMap<Database, Map<string, unknown>>();

/**
 * Builds and prepares a query once per `database` and `name`.
 * `name` must differ whenever `buildQuery` would produce different SQL.
 */
export function getPreparedQuery<Prepared>(
  database: Database,
  name: string,
  buildQuery: () => { prepare(name: string): Prepared },
): Prepared {
  const queries = preparedQueries.get(database) ?? new Map<string, unknown>();
  preparedQueries.set(database, queries);
  if (!queries.has(name)) queries.set(name, buildQuery().prepare(name));
  return queries.get(name) as Prepared;
}

/** Serialises transactions that pass the same `key`, across server processes. */
export async function acquireTransactionLock(database: Database, key: string): Promise<void> {
  await database.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Returns PostgreSQL's error behind a failed query, or undefined for any other error. */
export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}
