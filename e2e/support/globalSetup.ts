import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { startServerProcess } from './serverProcess';

/** Builds the preview, and seeds the sample ministry into a database that each test copies. */
export default async function prepareSuite() {
  process.env.E2E_STORAGE_DIRECTORY = await mkdtemp(join(tmpdir(), 'champa-e2e-'));
  const server = startServerProcess();
  const [templateUrl] = await Promise.all([
    server.run('createTemplate'),
    promisify(execFile)(process.execPath, [
      'node_modules/vite/bin/vite.js',
      'build',
      '--config',
      'dev/vite.config.mts',
    ]),
  ]);
  process.env.E2E_TEMPLATE_URL = templateUrl;

  return async () => {
    await server.run('dropDatabase', templateUrl);
    server.close();
    await rm(process.env.E2E_STORAGE_DIRECTORY, { recursive: true });
  };
}
