import type { BaseLogger } from 'pino';
import type { FileStorage } from './adapters/fileStorage.ts';
import type { Mailer, PushSender, SmsSender } from './adapters/senders.ts';
import type { Summariser } from './adapters/summariser.ts';
import type { Translator } from './adapters/translator.ts';
import type { WorkerPool } from './adapters/workerPool.ts';
import type { Clock } from './clock.ts';
import type { Database, PooledDatabase } from './database/connection.ts';
import type { LawSearch } from './modules/laws/search/lawSearch.ts';
import type { Role } from './modules/organisations/tables.ts';
import type { Realtime } from './plugins/realtime.ts';

/** What an entry point hands to `buildApp`. */
export interface Dependencies {
  database: PooledDatabase;
  clock: Clock;
  /** Keys the hashes of sign-in codes and the encryption of signing keys. */
  secret: string;
  /** The address at which the public reaches this server. Signatures carry it in their QR code. */
  publicUrl: string;
  requestsPerMinute: number;
  fileStorage: FileStorage;
  workerPool: WorkerPool;
  mailer: Mailer;
  smsSender: SmsSender | null;
  pushSender: PushSender | null;
  summariser: Summariser;
  lawSearch: LawSearch;
  translator: Translator | null;
}

export type CommitCallback = (context: AppContext) => unknown;

/** The first argument of every operation. */
export interface AppContext extends Omit<Dependencies, 'database'> {
  /** The pool or, inside `runInTransaction`, the transaction. */
  database: Database;
  realtime: Realtime;
  log: Pick<BaseLogger, 'info' | 'warn' | 'error'>;
  /** Present only inside `runInTransaction`. */
  commitCallbacks?: CommitCallback[];
}

export interface UserContext extends AppContext {
  userId: string;
}

/** A user with an active membership of the organisation `orgId`. */
export interface MemberContext extends UserContext {
  orgId: string;
  unitId: string;
  role: Role;
  timeZone: string;
  /** The current date (YYYY-MM-DD) in the organisation's time zone. */
  today: string;
}
