import { defineConfig } from 'vitest/config';

// Few workers, so that their pools fit PostgreSQL's default of 100 connections.
export default defineConfig({ test: { maxWorkers: 3, testTimeout: 60_000, hookTimeout: 60_000 } });
