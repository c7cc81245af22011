import { addAbortListener } from 'node:events';

import type { Task } from 'graphile-worker';

import { type FeatureJobs, requestRun } from '../jobs/queue';
import { type Collector, createCollector } from './collector';
import { describeError } from './fetcher/fetchErrors';
import { createChoreRunner, dueChecks, type DueChores, dueReads } from './schedule/dueWork';
import { planRereads, rereadRoundOf } from './schedule/planRereads';
import { syncCatalogue } from './schedule/syncCatalogue';

const CHECK_BOARD = 'checkBoard';
const READ_POST = 'readPost';
const PLAN_REREADS = 'planRereads';
const SEATS = 12;

/**
 * A job names no board or post: it takes whichever is most pressing. The queue keeps a killed worker's jobs locked
 * for hours, and this way nothing waits for them.
 */
const choreTask = (collector: Collector, name: string, dueChores: DueChores): Task => {
  const runNext = createChoreRunner(collector, dueChores);
  const callAnother = (): Promise<void> => requestRun(collector.db, name);
  return async (_payload, { abortSignal }) => {
    const shutdown = addAbortListener(abortSignal, () => void collector.stop());
    try {
      if (await runNext(callAnother)) await callAnother();
    } catch (error) {
      // The chore stays due, so the queue need not retry this job.
      if (!collector.stopped.aborted)
        collector.logger.error({ task: name, error: describeError(error) }, 'a job failed');
    } finally {
      shutdown[Symbol.dispose]();
    }
  };
};

export const collectorJobs: FeatureJobs = async (context) => {
  const { db, now, logger, fetchPolicy } = context;
  await syncCatalogue(context);
  const collector = createCollector(context);

  let plannedRound: number | undefined;
  const queueDueWork = async (): Promise<void> => {
    if ((await dueChecks(collector, [])).length > 0) await requestRun(db, CHECK_BOARD);
    if ((await dueReads()(collector, [])).length > 0) await requestRun(db, READ_POST);
    const round = rereadRoundOf(now());
    if (round !== plannedRound) await requestRun(db, PLAN_REREADS);
    plannedRound = round;
  };

  let ticking: Promise<void> | undefined;
  const tick = (): void => {
    ticking ??= queueDueWork()
      .catch((error) => logger.warn({ error: describeError(error) }, 'could not look for due work'))
      .finally(() => (ticking = undefined));
  };
  const timer = setInterval(tick, fetchPolicy.tickMs).unref();
  tick();

  const close = async (): Promise<void> => {
    clearInterval(timer);
    await Promise.all([ticking, collector.stop()]);
  };
  return [
    { concurrency: SEATS, tasks: { [CHECK_BOARD]: choreTask(collector, CHECK_BOARD, dueChecks) }, close },
    {
      concurrency: SEATS,
      tasks: { [READ_POST]: choreTask(collector, READ_POST, dueReads()), [PLAN_REREADS]: () => planRereads(context) },
    },
  ];
};
