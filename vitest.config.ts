import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,backend}/test/**/*.test.ts'],
    globalSetup: 'backend/test/support/globalSetup.ts',
    testTimeout: 120_000,
    hookTimeout: 180_000,
    // Far from Korea, so that a date taken from the server's zone shows.
    env: { TZ: 'America/Los_Angeles' },
  },
});
