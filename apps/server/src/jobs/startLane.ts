import { setTimeout as delay } from 'node:timers/promises';

import { sql } from 'drizzle-orm';

import type { Context } from '../context';
import type { JobLane } from './queue';
import { startRunner } from './startRunner';

const RESTART_DELAY_MS = 1000;

/** Runs `lane` until it is stopped, restarting its runner after each database outage. */
export const startLane = async (context: Context, lane: JobLane): Promise<{ stop: () => Promise<void> }> => {
  let runner = await startRunner(context, lane);
  let stopping = false;

  const superviseRunner = async (): Promise<void> => {
    for (;;) {
      await runner.stopped;
      if (!stopping) await delay(RESTART_DELAY_MS);
      if (stopping) return;
      try {
        // The stopped runner's jobs would otherwise stay locked for four hours.
        await context.db.execute(sql`select graphile_worker.force_unlock_workers(array[${runner.poolId}])`);
        runner = await startRunner(context, lane);
        if (stopping) await runner.stop();
      } catch (error) {
        context.logger.warn({ err: error }, 'could not restart a job lane');
      }
    }
  };
  const supervision = superviseRunner();

  return {
    stop: async () => {
      stopping = true;
      await Promise.all([runner.stop(), supervision]);
    },
  };
};
