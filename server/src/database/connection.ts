import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** The pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type PooledDatabase = NodePgDatabase & { $client: pg.Pool };

const POOL_SIZE = 20;
const CONNECTION_TIMEOUT_MS = 10_000;
const SESSION_SETTINGS = [
  // JIT compilation and starting parallel workers each take longer than they save here.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // The default of 4 assumes uncached spinning disks, and scans a table to avoid a few index probes.
  'random_page_cost=1.1',
];

export function createDatabase(databaseUrl: string): PooledDatabase {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
  });
  // A lost connection emits 'error' on the pool or on its client, which would end the process.
  // The affected query rejects with the same error, and the pool replaces the connection.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Throws an error that names DATABASE_URL, without its password, if the server does not answer. */
export async function checkConnection(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.end();
  } catch (cause) {
    const { username, host } = new URL(databaseUrl);
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as "${username}" (${message || code}). Start PostgreSQL or correct DATABASE_URL.`,
      { cause },
    );
  }
}
