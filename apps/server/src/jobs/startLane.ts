import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import { mapValues, noop } from 'es-toolkit';
import { parseCronItems, run, type Runner, type Task, type WorkerEvents } from 'graphile-worker';

import type { Context } from '../context';
import { withoutQuery } from '../db/failures';
import { type JobLane, queueOptions } from './queue';

const RESTART_DELAY_MS = 1000;

// The queue logs and stores a failed task's message.
const failingDiscreetly =
  (task: Task | undefined): Task =>
  async (payload, helpers) => {
    try {
      await task?.(payload, helpers);
    } catch (error) {
      throw withoutQuery(error);
    }
  };

/** Keeps one runner going for a lane, through database outages, until it is stopped. */
export const startLane = async (context: Context, lane: JobLane): Promise<{ stop: () => Promise<void> }> => {
  const events: WorkerEvents = new EventEmitter();
  let lockHolder: string | undefined;
  events.on('pool:create', ({ workerPool }) => (lockHolder = workerPool.id));

  const startRunner = (): Promise<Runner> =>
    run({
      ...queueOptions(context),
      events,
      taskList: mapValues(lane.tasks, failingDiscreetly),
      concurrency: lane.concurrency,
      // Every process holds the schedule, and the database lets only one of them queue each run.
      parsedCronItems: parseCronItems(lane.schedule ?? []),
      // A new job wakes the lane at once. Each seat also polls, which this holds to a query a second for the lane.
      pollInterval: 1000 * Math.max(2, lane.concurrency),
      // Unbatched, failing to record a job's end is an unhandled rejection. Batched, it ends only the runner.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      noHandleSignals: true,
    });

  let runner = await startRunner();
  let stopping = false;
  // It rejects when the runner has stopped by itself.
  const stopRunner = (): Promise<void> => runner.stop().catch(noop);

  const supervise = async (): Promise<void> => {
    for (;;) {
      await runner.promise.catch(noop);
      if (!stopping) await delay(RESTART_DELAY_MS);
      if (stopping) return;
      try {
        // Its jobs would otherwise stay locked for four hours.
        await context.db.execute(sql`select graphile_worker.force_unlock_workers(array[${lockHolder}])`);
        runner = await startRunner();
        if (stopping) await stopRunner();
      } catch (error) {
        context.logger.warn({ err: error }, 'could not restart a job lane');
      }
    }
  };
  const supervision = supervise();

  return {
    stop: async () => {
      stopping = true;
      await Promise.all([stopRunner(), supervision]);
    },
  };
};
