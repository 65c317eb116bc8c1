import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // jest-expo runs the *.test.tsx files and the native adapters' tests.
    include: ['{apps,packages,dev}/**/*.test.ts'],
    exclude: [...configDefaults.exclude, 'apps/mobile/src/platform/native/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
