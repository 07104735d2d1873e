import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/deployment/**'],
    globalSetup: './test/support/globalSetup.ts',
    // Importing the server takes seconds, so a worker's files share it. Each has its own database.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
