import { vi } from 'vitest';

/** Retries `assertion` until it passes. */
export const waitUntil = <Result>(assertion: () => Result) => vi.waitFor(assertion, { timeout: 45_000, interval: 50 });
