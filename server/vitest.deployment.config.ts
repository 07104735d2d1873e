import { defineConfig } from 'vitest/config';

/** Tests of the built server as an operator runs it. They restart PostgreSQL, so they run alone. */
export default defineConfig({
  test: {
    include: ['test/deployment/*.test.ts'],
    exclude: process.env.SEAWEEDFS_PATH ? [] : ['test/deployment/s3.test.ts'],
    globalSetup: './test/deployment/support/buildRelease.ts',
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 120_000,
  },
});
