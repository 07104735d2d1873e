import { createLanguageModel } from './adapters/languageModel.ts';
import { createLanguageModelSummariser } from './adapters/languageModelSummariser.ts';
import { createSmtpMailer } from './adapters/smtpMailer.ts';
import { createExtractiveSummariser } from './adapters/summariser.ts';
import { createModelTranslator } from './adapters/translator.ts';
import { createWorkerPool } from './adapters/workerPool.ts';
import { buildApp } from './app.ts';
import { systemClock } from './clock.ts';
import { parseConfig, serverConfigSchema } from './config.ts';
import { openMigratedDatabase } from './database/migrate.ts';
import { startJobRunner } from './jobs.ts';
import { collectMetrics, serveMetrics } from './metrics.ts';
import { createLawSearch } from './modules/laws/search/lawSearch.ts';
import { createFileStorage, createPushSender, createSmsSender } from './productionAdapters.ts';
import { runCommand, stopOnSignal } from './runCommand.ts';

await runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const tls = { cert: config.TLS_CERTIFICATE_FILE, key: config.TLS_KEY_FILE };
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
      publicUrl: config.PUBLIC_URL,
      requestsPerMinute: config.REQUESTS_PER_MINUTE,
      fileStorage: await createFileStorage(config),
      mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      smsSender: createSmsSender(config),
      pushSender: createPushSender(config),
      summariser: languageModel
        ? createLanguageModelSummariser(languageModel)
        : createExtractiveSummariser(workerPool),
      translator: languageModel && createModelTranslator(languageModel),
      lawSearch: createLawSearch(),
    },
    { logLevel: config.LOG_LEVEL, tls, trustedProxies: config.TRUSTED_PROXIES },
  );
  if (config.METRICS_PORT !== undefined) {
    await serveMetrics(collectMetrics(app, database.$client), tls, {
      host: config.METRICS_HOST,
      port: config.METRICS_PORT,
    });
  }
  // graphile-worker does not await the statement that records a job's outcome. If PostgreSQL is
  // down at that moment, the rejection would end the process. `unlockStalledJobs` requeues the job.
  process.on('unhandledRejection', error => app.log.error({ err: error }, 'unhandled rejection'));
  const jobRunner = await startJobRunner(app.context, database.$client);
  await app.listen({ host: config.HOST, port: config.PORT });

  stopOnSignal(async () => {
    await Promise.all([app.close(), jobRunner.stop()]);
    await Promise.all([workerPool.close(), database.$client.end()]);
  });
});
