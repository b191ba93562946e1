import { defineConfig } from 'vitest/config';

// These checks build the engine and the bundles, each of which takes every core.
const buildTime = 20 * 60_000;

export default defineConfig({
  test: { include: ['test/phone/*.check.ts'], fileParallelism: false, testTimeout: buildTime, hookTimeout: buildTime },
});
