import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test,dev,eval}/**/*.test.ts'],
    setupFiles: ['reflect-metadata', 'test/support/setup.ts'],
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    // Importing the server takes longer than most test files run, so a worker imports it once.
    // Each file still has its own application and database.
    isolate: false,
    restoreMocks: true,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
