import { rebuildLawIndexes } from '../modules/laws/rebuildLawIndexes.ts';
import { rebuildSearchIndex } from '../modules/search/rebuildSearchIndex.ts';
import { runCommand } from '../runCommand.ts';
import { runWithLibraryContext } from './runWithLibraryContext.ts';

await runCommand(() =>
  runWithLibraryContext(async context => {
    const lawCount = await rebuildLawIndexes(context);
    console.log(`Indexed ${lawCount} laws. Restart each server to use the new indexes.`);
    const documentCount = await rebuildSearchIndex(context);
    console.log(
      `Indexed ${documentCount} documents. The servers index their attachments in the background.`,
    );
  }),
);
