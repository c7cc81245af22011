import { defaultExclude, defineConfig } from 'vitest/config';

const CHAOS_TESTS = 'test/chaos/*.test.ts';

// All pools must fit PostgreSQL's default of 100 connections: so few workers, and the chaos test runs alone.
export default defineConfig({
  test: {
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'server', exclude: [...defaultExclude, CHAOS_TESTS] } },
      { extends: true, test: { name: 'chaos', include: [CHAOS_TESTS], sequence: { groupOrder: 1 } } },
    ],
  },
});
