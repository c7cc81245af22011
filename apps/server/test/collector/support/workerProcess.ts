import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { build } from 'esbuild';

import manifest from '../../../package.json' with { type: 'json' };
import type { FetchPolicy } from '../../../src/collector/fetcher/fetchPolicy';
import type { Environment } from '../../../src/settings';

export type WorkerOrders = {
  environment: Environment;
  /** Shows `from` at the real moment `startedAt`, and runs `speed` times as fast. */
  clock: { from: number; startedAt: number; speed: number };
  policy: Partial<Omit<FetchPolicy, 'lookup' | 'allowsAddress'>>;
  /** Alerts and poster reading too, and not only the collector. */
  everyLane?: boolean;
};

// One folder below the package, like the real bundle, so that it finds the migrations.
const outfile = join(import.meta.dirname, '../../../test-results/worker.js');

/** Compiles the worker once, so that each process starts quickly and carries no compiler. */
export const buildWorker = () =>
  build({
    entryPoints: [join(import.meta.dirname, 'workerMain.ts')],
    outfile,
    bundle: true,
    format: 'esm',
    platform: 'node',
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@kkachi/')),
  });

/** A process that loads its code at once, and works from `start` on. */
export const spawnWorker = () => {
  const child = fork(outfile, { execArgv: [] });
  const exited = once(child, 'exit');
  const ask = async (message: object) => {
    child.send(message);
    const died = exited.then(() => Promise.reject(new Error('The worker has ended')));
    return (await Promise.race([once(child, 'message'), died]))[0];
  };
  return {
    start: (orders: WorkerOrders) => ask(orders),
    peakMegabytes: async () => ((await ask({})) * 1024) / 1e6,
    kill: () => {
      child.kill('SIGKILL');
      return exited;
    },
  };
};
