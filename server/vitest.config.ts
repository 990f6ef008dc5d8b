import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Each file has its own database and app, so files can share the modules, which load slowly.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
