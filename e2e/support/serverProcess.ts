import { fork } from 'node:child_process';

/** Starts server/test/e2eServer.ts. `run(name, argument)` calls one of its commands. */
export function startServerProcess() {
  const child = fork('test/e2eServer.ts', {
    cwd: 'server',
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, STORAGE_DIRECTORY: process.env.E2E_STORAGE_DIRECTORY },
  });
  const pendingCalls = new Map();
  let nextCallId = 0;

  child.on('message', ({ id, result, error }) => {
    const { resolve, reject } = pendingCalls.get(id);
    pendingCalls.delete(id);
    if (error) reject(new Error(error));
    else resolve(result);
  });
  child.on('exit', code =>
    pendingCalls.forEach(({ reject }) =>
      reject(new Error(`The server process exited with code ${code}`)),
    ),
  );

  return {
    run(name, argument = undefined) {
      const id = nextCallId++;
      child.send({ id, name, argument });
      return new Promise((resolve, reject) => pendingCalls.set(id, { resolve, reject }));
    },
    close: () => child.disconnect(),
  };
}
