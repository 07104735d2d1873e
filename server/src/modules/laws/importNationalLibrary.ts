import { readFile } from 'node:fs/promises';
import { basename, dirname, resolve } from 'node:path';
import { and, eq, isNull, notInArray } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import { z } from 'zod';
import { acquireTransactionLock } from '../../database/queries.ts';
import { mimeTypes } from '../files/mimeTypes.ts';
import { findGaps } from './import/articleNumbers.ts';
import { parseLawDate } from './import/parseLawDate.ts';
import { createLawKey, insertLaw, type LibraryContext } from './manageLaws.ts';
import { lawFieldsSchema, type Law, type LawPreview } from './schemas.ts';
import { laws } from './tables.ts';

const entrySchema = lawFieldsSchema.extend({
  file: z.string().min(1),
  effectiveDate: z
    .string()
    .transform(parseLawDate)
    .pipe(z.string('must be a date with one reading, such as 2024-02-01')),
  isSuperseded: z.boolean().default(false),
  /** The number of articles in the official text. */
  articleCount: z.int().positive().optional(),
});

export type ManifestEntry = z.infer<typeof entrySchema> & { path: string };

export interface ImportedLaw {
  entry: ManifestEntry;
  law: Law;
  gaps: LawPreview['gaps'];
}

function addFileName(path: string, cause: unknown): Error {
  const message = cause instanceof z.ZodError ? z.prettifyError(cause) : (cause as Error).message;
  return new Error(`Cannot read ${path}: ${message}`, { cause });
}

/** Each entry's `file` is relative to the manifest. */
export async function readManifest(manifestPath: string): Promise<ManifestEntry[]> {
  try {
    const json = JSON.parse(new TextDecoder().decode(await readFile(manifestPath)));
    return z
      .array(entrySchema)
      .min(1)
      .parse(json)
      .map(entry => ({ ...entry, path: resolve(dirname(manifestPath), entry.file) }));
  } catch (cause) {
    throw addFileName(manifestPath, cause);
  }
}

async function readArticles({ workerPool }: LibraryContext, path: string) {
  try {
    const bytes = await readFile(path);
    const mime = (await fileTypeFromBuffer(bytes))?.mime ?? mimeTypes.unknown;
    return (await workerPool.run('parseLaw', { name: basename(path), mime, bytes })).articles;
  } catch (cause) {
    throw addFileName(path, cause);
  }
}

/**
 * Imports every entry or none. An entry replaces the national law that has its title and number.
 * `shouldPrune` also removes the national laws that the manifest does not list.
 */
export function importNationalLibrary(
  context: LibraryContext,
  entries: ManifestEntry[],
  { shouldPrune = false } = {},
): Promise<ImportedLaw[]> {
  return context.database.transaction(async database => {
    await acquireTransactionLock(database, 'national-library');
    const importedLaws: ImportedLaw[] = [];
    for (const entry of entries) {
      const { lawTitle, lawNo, effectiveDate, isSuperseded } = entry;
      const lawKey = createLawKey(entry);
      if (importedLaws.some(({ law }) => createLawKey(law) === lawKey))
        throw new Error(`The manifest lists lawTitle "${lawTitle}" with lawNo "${lawNo}" twice`);
      const articles = await readArticles(context, entry.path);
      await database.delete(laws).where(and(isNull(laws.orgId), eq(laws.searchKey, lawKey)));
      const law = await insertLaw(
        { ...context, database },
        { lawTitle, lawNo, effectiveDate, isSuperseded, orgId: null },
        articles,
      );
      importedLaws.push({ entry, law, gaps: findGaps(articles.map(article => article.articleNo)) });
    }
    if (shouldPrune)
      await database.delete(laws).where(
        and(
          isNull(laws.orgId),
          notInArray(
            laws.id,
            importedLaws.map(({ law }) => law.id),
          ),
        ),
      );
    return importedLaws;
  });
}
