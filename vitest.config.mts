import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // jest-expo runs the *.test.tsx files and the native adapters' tests.
    exclude: [...configDefaults.exclude, 'apps/mobile/src/platform/native/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker opens its own connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      {
        extends: true,
        test: { name: 'app', include: ['apps/mobile/{src/**,scripts,test}/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'node',
          include: ['{apps/server,packages,dev}/**/*.test.ts', 'apps/mobile/test/*/*.test.ts'],
          // These replace no module, global or timer, so a worker loads the server only once.
          isolate: false,
        },
      },
    ],
  },
});
