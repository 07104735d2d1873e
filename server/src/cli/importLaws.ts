import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createWorkerPool } from '../adapters/workerPool.ts';
import { systemClock } from '../clock.ts';
import { databaseConfigSchema, parseConfig } from '../config.ts';
import { openMigratedDatabase } from '../database/migrate.ts';
import { importNationalLibrary, readManifest } from '../modules/laws/importNationalLibrary.ts';
import { createLawSearch } from '../modules/laws/search/lawSearch.ts';
import { runCommand } from '../runCommand.ts';

const USAGE = 'Usage: import:laws -- <manifest.json> [--prune]';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { prune: { type: 'boolean', default: false } },
  });
  const [manifestPath] = positionals;
  if (!manifestPath || positionals.length > 1) throw new Error(USAGE);
  // npm runs a script in the package's directory. INIT_CWD is where the operator ran npm.
  const entries = await readManifest(resolve(process.env.INIT_CWD ?? '.', manifestPath));

  const database = await openMigratedDatabase(
    parseConfig(databaseConfigSchema, process.env).DATABASE_URL,
  );
  const workerPool = createWorkerPool(new URL('../workers/main.js', import.meta.url));
  const importedLaws = await importNationalLibrary(
    { database, workerPool, clock: systemClock, lawSearch: createLawSearch() },
    entries,
    { shouldPrune: values.prune },
  );
  await Promise.all([workerPool.close(), database.$client.end()]);

  console.table(
    importedLaws.map(({ entry, law, gaps }) => ({
      file: entry.file,
      articles: law.articleCount,
      expected: entry.articleCount ?? '',
      'missing numbers': gaps
        .map(({ from, to }) => (from === to ? from : `${from}-${to}`))
        .join(', '),
    })),
  );
  console.log(`Imported ${importedLaws.length} laws into the national library.`);
});
