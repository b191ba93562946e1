import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    setupFiles: ['test/support/seed.ts'],
    testTimeout: 60_000,
    // No module holds state or is mocked, so files can share one load of the app.
    isolate: false,
    restoreMocks: true,
    // SQLite logs each failure that a test provokes.
    silent: 'passed-only',
  },
});
