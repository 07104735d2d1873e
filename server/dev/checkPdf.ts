// Usage: npm run check:pdf -- <input directory> <output directory>
// Uploads each PDF through the API, has two users sign it, and verifies the result with `pdfsig`.
import { spawnSync } from 'node:child_process';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { AppError } from '../src/errors.ts';
import { runCommand } from '../src/runCommand.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';
import { createLocalServer } from './localServer.ts';
import { createSigningClients, signThroughApi, type SigningClients } from './signThroughApi.ts';

const ADDED_SIGNATURE_COUNT = 2;

/** The refusals that are correct for a well-formed PDF. Any other one fails the check. */
const expectedRefusals: Partial<Record<AppError['code'], string>> = {
  PDF_PASSWORD_REQUIRED: 'needs a password, so the upload is refused',
  PDF_ENCRYPTED: 'is encrypted, so it can be viewed but not signed',
  PDF_CERTIFIED: 'is certified against any change, so it cannot be signed',
};

/** Returns pdfsig's report on each signature. `-nocert` keeps it from checking revocation online. */
function listSignatureReports(path: string): string[] {
  const { stdout, error } = spawnSync('pdfsig', ['-nocert', path], { encoding: 'utf8' });
  if (error) throw new Error(`Cannot run pdfsig (from poppler-utils): ${error.message}`);
  return stdout
    .split(/^Signature #\d+:/m)
    .slice(1)
    .filter(report => !report.includes('form field is not signed'));
}

async function checkFile(
  clients: SigningClients,
  inputPath: string,
  outputPath: string,
): Promise<{ isPassed: boolean; text: string }> {
  try {
    await writeFile(outputPath, await signThroughApi(clients, await readFile(inputPath)));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const reason = expectedRefusals[error.code];
    return {
      isPassed: reason !== undefined,
      text: `refused, ${error.code}: ${reason ?? 'unexpected'}`,
    };
  }
  const expectedCount = listSignatureReports(inputPath).length + ADDED_SIGNATURE_COUNT;
  const reports = listSignatureReports(outputPath);
  const validCount = reports.filter(report => report.includes('Signature is Valid')).length;
  const isWholeFileSigned = reports.some(report => report.includes('- Total document signed'));
  return {
    isPassed: validCount === expectedCount && isWholeFileSigned,
    text: `${validCount} of ${expectedCount} signatures valid, whole file ${isWholeFileSigned ? '' : 'not '}signed`,
  };
}

await runCommand(async () => {
  // npm runs a script in the package's directory, and INIT_CWD is where the user ran npm.
  const [inputDirectory, outputDirectory] = process.argv
    .slice(2)
    .map(path => resolve(process.env.INIT_CWD ?? '', path));
  if (!inputDirectory || !outputDirectory || inputDirectory === outputDirectory)
    throw new Error('Usage: npm run check:pdf -- <input directory> <a different output directory>');
  const names = (await readdir(inputDirectory)).filter(name => /\.pdf$/i.test(name)).sort();
  if (names.length === 0) throw new Error(`${inputDirectory} holds no PDF`);
  await mkdir(outputDirectory, { recursive: true });

  const databaseUrl = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'champa-check-'));
  const server = await createLocalServer({ databaseUrl, storageDirectory });
  let failureCount = 0;
  try {
    const clients = await createSigningClients(server);
    for (const name of names) {
      const { isPassed, text } = await checkFile(
        clients,
        join(inputDirectory, name),
        join(outputDirectory, name),
      );
      console.log(`${isPassed ? 'ok  ' : 'FAIL'} ${name}: ${text}`);
      if (!isPassed) failureCount += 1;
    }
  } finally {
    await server.close();
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true });
  }
  if (failureCount > 0) throw new Error(`${failureCount} of ${names.length} files failed`);
});
