import { addAbortListener, setMaxListeners } from 'node:events';

import type { Task } from 'graphile-worker';

import type { Context } from '../../context';
import { type JobLane, requestRun } from '../../jobs/queue';
import { createCollector } from '../collector';
import { describeError } from '../fetcher/fetchErrors';
import { createChoreRunner } from './choreRunner';
import type { DueChores } from './dueWork';

const SEATS = 16;
/** A job starts no chore after this long, so that a worker stops promptly. */
const JOB_MS = 500;

/**
 * A job names no board or post: it takes whichever is most pressing. The queue keeps a killed worker's jobs locked
 * for hours, and this way nothing waits for them.
 */
export const choreLane = (context: Context, name: string, dueChores: DueChores): JobLane => {
  const runNext = createChoreRunner(dueChores);
  const callAnother = (): Promise<void> => requestRun(context.db, name);
  let current = createCollector(context);

  const task: Task = async (_payload, { abortSignal }) => {
    // The queue also aborts its jobs when it restarts after a database outage.
    if (current.stopped.aborted) current = createCollector(context);
    const collector = current;
    // Concurrent jobs share `abortSignal`, and Node warns above 10 listeners.
    setMaxListeners(0, abortSignal);
    const shutdown = addAbortListener(abortSignal, () => void collector.stop());
    try {
      const endsAt = performance.now() + JOB_MS;
      let busy = await runNext(collector, callAnother);
      while (busy && performance.now() < endsAt) busy = await runNext(collector);
      if (busy) await callAnother();
    } catch (error) {
      // The chore stays due, so the queue need not retry this job.
      if (!collector.stopped.aborted) context.logger.warn({ task: name, error: describeError(error) }, 'a job failed');
    } finally {
      shutdown[Symbol.dispose]();
    }
  };
  return { tasks: { [name]: task }, concurrency: SEATS, close: () => current.stop() };
};
