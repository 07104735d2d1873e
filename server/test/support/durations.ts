export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** For `vi.waitUntil` and `expect.poll`, whose default of one second a loaded machine can exceed. */
export const WAIT_OPTIONS = { timeout: 30_000 };
