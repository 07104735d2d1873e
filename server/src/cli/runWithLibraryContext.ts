import { createWorkerPool } from '../adapters/workerPool.ts';
import { systemClock } from '../clock.ts';
import { databaseConfigSchema, parseConfig } from '../config.ts';
import { openMigratedDatabase } from '../database/migrate.ts';
import type { LibraryContext } from '../modules/laws/manageLaws.ts';
import { createLawSearch } from '../modules/laws/search/lawSearch.ts';

/** Opens the database at DATABASE_URL and a worker pool for the duration of `work`. */
export async function runWithLibraryContext<Result>(
  work: (context: LibraryContext) => Promise<Result>,
): Promise<Result> {
  const database = await openMigratedDatabase(
    parseConfig(databaseConfigSchema, process.env).DATABASE_URL,
  );
  const workerPool = createWorkerPool(new URL('../workers/main.js', import.meta.url));
  try {
    return await work({ database, workerPool, clock: systemClock, lawSearch: createLawSearch() });
  } finally {
    await Promise.all([workerPool.close(), database.$client.end()]);
  }
}
