import type { FastifyInstance } from 'fastify';
import { createDirectoryStorage } from '../src/adapters/fileStorage.ts';
import { createExtractiveSummariser } from '../src/adapters/summariser.ts';
import { createWorkerPool, type WorkerPool } from '../src/adapters/workerPool.ts';
import { buildApp, type AppOptions } from '../src/app.ts';
import type { Dependencies } from '../src/context.ts';
import { openMigratedDatabase } from '../src/database/migrate.ts';
import { createLawSearch } from '../src/modules/laws/search/lawSearch.ts';
import { fakeTranslator } from '../test/support/fakeTranslator.ts';
import { createSettableClock, type SettableClock } from './clock.ts';
import { createFakeSenders, type FakeSenders, type SentCode } from './fakeSenders.ts';

export interface LocalServerOptions extends Partial<AppOptions> {
  databaseUrl: string;
  storageDirectory: string;
  onCode?(sentCode: SentCode): void;
  overrides?: Partial<Dependencies>;
}

export interface LocalServer {
  app: FastifyInstance;
  dependencies: Dependencies;
  clock: SettableClock;
  senders: FakeSenders;
  close(): Promise<void>;
}

/** A pool whose threads run the TypeScript source. */
export function createSourceWorkerPool(): WorkerPool {
  return createWorkerPool(new URL('./worker.js', import.meta.url));
}

/** The real app and database with stand-ins for outside services. Dev, tests and benchmarks use it. */
export async function createLocalServer(options: LocalServerOptions): Promise<LocalServer> {
  const clock = createSettableClock();
  const senders = createFakeSenders(options.onCode);
  const workerPool = options.overrides?.workerPool ?? createSourceWorkerPool();
  const dependencies: Dependencies = {
    database: await openMigratedDatabase(options.databaseUrl),
    clock,
    secret: 'development-secret-of-32-characters',
    publicUrl: process.env.PUBLIC_URL ?? `http://127.0.0.1:${process.env.DEV_PORT ?? 4000}`,
    requestsPerMinute: Number.MAX_SAFE_INTEGER,
    fileStorage: createDirectoryStorage(options.storageDirectory),
    workerPool,
    mailer: senders.mailer,
    smsSender: senders.smsSender,
    pushSender: senders.pushSender,
    summariser: createExtractiveSummariser(workerPool),
    lawSearch: createLawSearch(),
    translator: fakeTranslator,
    ...options.overrides,
  };
  const app = await buildApp(dependencies, {
    logLevel: options.logLevel ?? 'error',
    tls: options.tls ?? null,
  });

  async function close(): Promise<void> {
    await app.close();
    await Promise.all([workerPool.close(), dependencies.database.$client.end()]);
  }
  return { app, dependencies, clock, senders, close };
}
