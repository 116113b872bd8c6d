import { defineConfig } from 'vitest/config';
import { resolve } from './vitest.config.mts';

export default defineConfig({
  resolve,
  test: {
    include: ['cluster-tests/*.test.ts'],
    globalSetup: ['dev/production/buildServer.ts'],
    maxWorkers: 2,
    testTimeout: 420_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000, interval: 100 } },
  },
});
