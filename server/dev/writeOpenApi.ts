import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { runCommand } from '../src/runCommand.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';
import { createLocalServer } from './localServer.ts';

await runCommand(async () => {
  const databaseUrl = await createTemporaryDatabase();
  try {
    const server = await createLocalServer({ databaseUrl, storageDirectory: tmpdir() });
    await server.app.ready();
    await writeFile(
      new URL('../openapi.json', import.meta.url),
      `${JSON.stringify(server.app.swagger(), null, 2)}\n`,
    );
    await server.close();
  } finally {
    await dropDatabase(databaseUrl);
  }
});
