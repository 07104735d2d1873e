import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { checkConnection, createDatabase, type PooledDatabase } from './connection.ts';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Connects to `databaseUrl` and applies pending migrations, one process at a time. */
export async function openMigratedDatabase(databaseUrl: string): Promise<PooledDatabase> {
  await checkConnection(databaseUrl);
  const database = createDatabase(databaseUrl);
  const lockClient = await database.$client.connect();
  try {
    await lockClient.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(database, { migrationsFolder });
    await runMigrations({ pgPool: database.$client, logger: new Logger(() => () => {}) });
  } finally {
    // Destroying the connection releases the advisory lock.
    lockClient.release(true);
  }
  return database;
}
