import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { startJobRunner } from '../src/jobs.ts';
import { organisations } from '../src/modules/organisations/tables.ts';
import { runCommand, stopOnSignal } from '../src/runCommand.ts';
import { createDevDatabaseIfMissing, devDatabaseUrl } from './databases.ts';
import { createLocalServer } from './localServer.ts';
import { registerPreviewRoutes } from './previewRoutes.ts';
import { samplePeople } from './sample/people.ts';
import { seedSampleData } from './sample/seedSampleData.ts';

const { DEV_HOST, DEV_PORT, TLS_CERTIFICATE_FILE, TLS_KEY_FILE, STORAGE_DIRECTORY } = process.env;

await runCommand(async () => {
  if (DEV_HOST && !(TLS_CERTIFICATE_FILE && TLS_KEY_FILE))
    throw new Error('DEV_HOST requires TLS_CERTIFICATE_FILE and TLS_KEY_FILE');
  const tls =
    DEV_HOST && TLS_CERTIFICATE_FILE && TLS_KEY_FILE
      ? { cert: readFileSync(TLS_CERTIFICATE_FILE), key: readFileSync(TLS_KEY_FILE) }
      : null;

  await createDevDatabaseIfMissing();
  const server = await createLocalServer({
    databaseUrl: devDatabaseUrl,
    storageDirectory:
      STORAGE_DIRECTORY ?? fileURLToPath(new URL('../.data/files', import.meta.url)),
    tls,
    onCode: ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`),
  });
  const { database } = server.dependencies;
  if ((await database.$count(organisations)) === 0) {
    console.log('Creating the sample ministry…');
    await seedSampleData(server);
  }

  registerPreviewRoutes(server);
  const jobRunner = await startJobRunner(server.app.context, database.$client);
  const address = await server.app.listen({
    host: DEV_HOST || '127.0.0.1',
    port: Number(DEV_PORT ?? 4000),
  });
  console.log(
    `API server: ${address}\nTest logins (the code appears here and beside the preview):`,
  );
  for (const { email, role, position } of Object.values(samplePeople)) {
    console.log(`  ${email.padEnd(28)}${role.padEnd(13)}${position}`);
  }

  stopOnSignal(async () => {
    await jobRunner.stop();
    await server.close();
  });
});
