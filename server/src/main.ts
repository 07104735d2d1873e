import { createDirectoryStorage } from './adapters/fileStorage.ts';
import { createLanguageModel } from './adapters/languageModel.ts';
import { createSmtpMailer } from './adapters/smtpMailer.ts';
import { createModelTranslator } from './adapters/translator.ts';
import { createWorkerPool } from './adapters/workerPool.ts';
import { buildApp } from './app.ts';
import { systemClock } from './clock.ts';
import { parseConfig, serverConfigSchema } from './config.ts';
import { openMigratedDatabase } from './database/migrate.ts';
import { startJobRunner } from './jobs.ts';
import { runCommand, stopOnSignal } from './runCommand.ts';

await runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const database = await openMigratedDatabase(config.DATABASE_URL);
  const workerPool = createWorkerPool(new URL('./workers/main.js', import.meta.url));
  const languageModel = config.LANGUAGE_MODEL_URL
    ? createLanguageModel({
        url: config.LANGUAGE_MODEL_URL,
        model: config.LANGUAGE_MODEL_NAME,
        apiKey: config.LANGUAGE_MODEL_API_KEY,
      })
    : null;

  const app = await buildApp(
    {
      database,
      workerPool,
      clock: systemClock,
      secret: config.SECRET,
      requestsPerMinute: config.REQUESTS_PER_MINUTE,
      fileStorage: createDirectoryStorage(config.STORAGE_DIRECTORY),
      mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      smsSender: null,
      pushSender: null,
      translator: languageModel && createModelTranslator(languageModel),
    },
    {
      logLevel: config.LOG_LEVEL,
      tls: { cert: config.TLS_CERTIFICATE_FILE, key: config.TLS_KEY_FILE, minVersion: 'TLSv1.2' },
    },
  );
  const jobRunner = await startJobRunner(app.context, database.$client);
  await app.listen({ host: config.HOST, port: config.PORT });

  stopOnSignal(async () => {
    await Promise.all([app.close(), jobRunner.stop()]);
    await Promise.all([workerPool.close(), database.$client.end()]);
  });
});
