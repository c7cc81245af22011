import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { mapValues, noop } from 'es-toolkit';
import { parseCronItems, run, type Task, type WorkerEvents } from 'graphile-worker';

import type { Context } from '../context';
import { withoutQuery } from '../db/failures';
import { type JobLane, queueOptions } from './queue';

type LaneRunner = {
  /** The owner of the runner's job locks. */
  poolId: string;
  /** Resolves when the runner has stopped, on request or after a database error. */
  stopped: Promise<void>;
  stop: () => Promise<void>;
};

const COMPLETION_FLUSH_TIMEOUT_MS = 3000;

/** The queue logs and stores a failed task's error message, which must not contain query parameters. */
const redactTaskErrors =
  (task: Task | undefined): Task =>
  async (payload, helpers) => {
    try {
      await task?.(payload, helpers);
    } catch (error) {
      throw withoutQuery(error);
    }
  };

export const startRunner = async (context: Context, lane: JobLane): Promise<LaneRunner> => {
  const events: WorkerEvents = new EventEmitter();
  let poolId = '';
  events.on('pool:create', ({ workerPool }) => (poolId = workerPool.id));
  // In graphile-worker 0.17, shutdown never resolves if one batch of job completions fails and a later one succeeds.
  // These events come after the last task has returned, when only that flush is left.
  const flushTimeout = Promise.race([
    once(events, 'pool:gracefulShutdown:complete'),
    once(events, 'pool:gracefulShutdown:error'),
  ]).then(() => delay(COMPLETION_FLUSH_TIMEOUT_MS, undefined, { ref: false }));

  const runner = await run({
    ...queueOptions(context),
    events,
    taskList: mapValues(lane.tasks, redactTaskErrors),
    concurrency: lane.concurrency,
    // Every process holds the schedule, and the database lets only one of them queue each run.
    parsedCronItems: parseCronItems(lane.schedule ?? []),
    // A new job is picked up by notification. Each worker also polls, and this limits the lane to one poll a second.
    pollInterval: 1000 * Math.max(2, lane.concurrency),
    // Without batching, a failure to record a job's completion is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    noHandleSignals: true,
  });

  // `runner.stop` rejects if it was already called.
  const requestStop = (): void => void runner.stop().catch(noop);
  const stopped = Promise.race([runner.promise.catch(noop), flushTimeout.then(requestStop)]);
  return {
    poolId,
    stopped,
    stop: () => {
      requestStop();
      return stopped;
    },
  };
};
