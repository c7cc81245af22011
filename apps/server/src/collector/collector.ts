import { setMaxListeners } from 'node:events';

import type { Context } from '../context';
import { createFetcher, type Fetcher } from './fetcher/createFetcher';
import { createLocks, type Locks } from './schedule/locks';

export type Collector = Context & {
  fetcher: Fetcher;
  locks: Locks;
  /** Aborted by `stop`. What fails because of that is no fault of a board's. */
  stopped: AbortSignal;
  stop: () => Promise<void>;
};

export const createCollector = (context: Context): Collector => {
  const stopper = new AbortController();
  setMaxListeners(0, stopper.signal);
  const locks = createLocks(context);
  return {
    ...context,
    fetcher: createFetcher(context, stopper.signal),
    locks,
    stopped: stopper.signal,
    stop: async () => {
      stopper.abort();
      await locks.close();
    },
  };
};

export const withCollector = <Result>(
  context: Context,
  job: (collector: Collector) => Promise<Result>,
): Promise<Result> => {
  const collector = createCollector(context);
  return job(collector).finally(collector.stop);
};
