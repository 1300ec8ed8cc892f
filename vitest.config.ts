import { defineConfig } from 'vitest/config';

export default defineConfig({
  // By default Vitest leaves one core idle, which on two cores is half of them.
  test: { maxWorkers: 2, include: ['**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
});
