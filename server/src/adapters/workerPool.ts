import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
// sharp's native libraries must stay loaded in the main thread while worker threads start and exit.
import 'sharp';
import { AppError } from '../errors.ts';
import type { TaskName, TaskInput, TaskOutput, TaskResponse } from '../workers/main.ts';

/** Runs the CPU-heavy functions of `src/workers/` off the request thread. */
export interface WorkerPool {
  run<Name extends TaskName>(name: Name, input: TaskInput<Name>): Promise<TaskOutput<Name>>;
  close(): Promise<void>;
}

const TASK_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 60_000;
const HEAP_LIMIT_MEGABYTES = 512;

/** `workerUrl` is the module whose default export is `runTask`. */
export function createWorkerPool(workerUrl: URL): WorkerPool {
  const pool = new Piscina({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: Math.min(4, Math.max(2, availableParallelism() - 1)),
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MEGABYTES },
  });

  return {
    async run<Name extends TaskName>(name: Name, input: TaskInput<Name>) {
      const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
      const response: TaskResponse = await pool.run({ name, input }, { signal }).catch(error => {
        const isOverLimit = signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
        throw isOverLimit ? new AppError('FILE_TOO_COMPLEX') : error;
      });
      if ('refusal' in response) throw new AppError(response.refusal.code, response.refusal.params);
      return response.output as TaskOutput<Name>;
    },
    close: () => pool.close(),
  };
}
