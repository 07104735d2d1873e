import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { checkConnection } from '../src/database/connection.ts';

export const devDatabaseUrl =
  process.env.DATABASE_URL || 'postgres://champa:champa@127.0.0.1:5432/champa_dev';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the address of the database `name` on the server at DATABASE_URL. */
function getSiblingUrl(name: string): string {
  if (!URL.canParse(devDatabaseUrl))
    throw new Error('DATABASE_URL must look like postgres://user:password@host:5432/database');
  const url = new URL(devDatabaseUrl);
  url.pathname = name;
  return url.href;
}

async function runMaintenanceQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  const maintenanceUrl = getSiblingUrl('postgres');
  await checkConnection(maintenanceUrl);
  const client = new pg.Client(maintenanceUrl);
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  await checkConnection(getSiblingUrl('postgres'));
  const name = getDatabaseName(devDatabaseUrl);
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    name,
  ]);
  if (!rowCount) await runMaintenanceQuery(`create database ${pg.escapeIdentifier(name)}`);
}

/** Creates a database with a unique name, empty or as a copy of `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string, locale = 'C'): Promise<string> {
  const name = `champa_test_${randomBytes(6).toString('hex')}`;
  // The C locale is the least capable one that an operator can choose.
  const source = templateUrl
    ? `template ${getDatabaseName(templateUrl)}`
    : `template template0 encoding 'UTF8' locale ${pg.escapeLiteral(locale)}`;
  await runMaintenanceQuery(`create database ${name} ${source}`);
  return getSiblingUrl(name);
}

/** `with (force)` fails while autovacuum is connected, as this role may not terminate it. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runMaintenanceQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(name)}`);
}
