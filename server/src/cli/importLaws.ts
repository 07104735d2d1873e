import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { importNationalLibrary, readManifest } from '../modules/laws/importNationalLibrary.ts';
import { runCommand } from '../runCommand.ts';
import { runWithLibraryContext } from './runWithLibraryContext.ts';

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

  const importedLaws = await runWithLibraryContext(context =>
    importNationalLibrary(context, entries, { shouldPrune: values.prune }),
  );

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
