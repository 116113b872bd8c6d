import { fileURLToPath } from 'node:url';
import { defineConfig, defineProject } from 'vitest/config';

export const resolve = { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } };

const createProject = (options: { name: string; include: string[]; isolate: boolean }) =>
  defineProject({
    resolve,
    test: {
      ...options,
      setupFiles: ['dev/testing/configurePropertyTests.ts'],
      restoreMocks: true,
      testTimeout: 60_000,
      hookTimeout: 120_000,
      expect: { poll: { timeout: 20_000 } },
    },
  });

export default defineConfig({
  test: {
    maxWorkers: 2,
    globalSetup: 'dev/testing/createTemplateDatabase.ts',
    projects: [
      // Loading the server takes longer than most of its test files, so each worker loads it once.
      createProject({
        name: 'server',
        include: ['{contract,server,dev}/**/*.test.ts'],
        isolate: false,
      }),
      // These files mock modules and globals, and change the app's stores.
      createProject({ name: 'app', include: ['{src,tools}/**/*.test.ts'], isolate: true }),
    ],
  },
});
