// The server behind the end-to-end tests, controlled over the IPC channel of its process.
import { randomUUID } from 'node:crypto';
import { runOnce } from 'graphile-worker';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.ts';
import { createLocalServer } from '../dev/localServer.ts';
import { registerPreviewRoutes } from '../dev/previewRoutes.ts';
import { seedSampleData } from '../dev/sample/seedSampleData.ts';
import { createJobRunnerOptions, startJobRunner } from '../src/jobs.ts';
import { findOrCreateUser } from '../src/modules/accounts/findOrCreateUser.ts';
import { parseRecipient } from '../src/modules/accounts/recipient.ts';
import { createSession } from '../src/modules/accounts/verifyCode.ts';
import {
  createOrganisation,
  DEFAULT_TIME_ZONE,
} from '../src/modules/organisations/createOrganisation.ts';

const storageDirectory = process.env.STORAGE_DIRECTORY;
let server, jobRunner, databaseUrl;
let port = 0;

const commands = {
  /** Creates a database with the sample ministry, for `reset` to copy. */
  async createTemplate() {
    const templateUrl = await createTemporaryDatabase();
    const seedServer = await createLocalServer({ databaseUrl: templateUrl, storageDirectory });
    await seedSampleData(seedServer);
    // Otherwise every copy of the template would extract the sample files' text again.
    await runOnce(
      createJobRunnerOptions(seedServer.app.context, seedServer.dependencies.database.$client),
    );
    await seedServer.close();
    return templateUrl;
  },

  dropDatabase,

  /** Starts listening, on the same port each time, and returns the address. */
  async start() {
    server = await createLocalServer({ databaseUrl, storageDirectory });
    registerPreviewRoutes(server);
    jobRunner = await startJobRunner(server.app.context, server.dependencies.database.$client);
    const address = await server.app.listen({ host: '127.0.0.1', port });
    port = server.app.server.address().port;
    return address;
  },

  async stop() {
    await jobRunner?.stop();
    await server?.close();
    server = jobRunner = undefined;
  },

  /** Restarts on a fresh copy of the template. */
  async reset(templateUrl) {
    await commands.dispose();
    databaseUrl = await createTemporaryDatabase(templateUrl);
    return commands.start();
  },

  async dispose() {
    await commands.stop();
    if (databaseUrl) await dropDatabase(databaseUrl);
  },

  setClock: time => server.clock.set(time),

  getLatestCode: address =>
    server.senders.sentCodes.findLast(sentCode => sentCode.to === address)?.code,

  async createSession(email) {
    const { context } = server.app;
    const user = await findOrCreateUser(context, parseRecipient({ email }));
    return createSession(context, user.id, { deviceId: randomUUID(), deviceName: 'API client' });
  },

  createOrganisation: ({ name, email, adminName }) =>
    createOrganisation(server.app.context, {
      name,
      adminName,
      timeZone: DEFAULT_TIME_ZONE,
      admin: parseRecipient({ email }),
    }),
};

process.on('message', async ({ id, name, argument }) => {
  try {
    process.send({ id, result: await commands[name](argument) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on('disconnect', () => process.exit());
