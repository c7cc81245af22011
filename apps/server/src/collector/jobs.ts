import { type FeatureJobs, requestRun } from '../jobs/queue';
import { describeError } from './fetcher/fetchErrors';
import { choreLane } from './schedule/choreLane';
import { dueChecks, dueReads } from './schedule/dueWork';
import { planRereads, rereadRoundOf } from './schedule/planRereads';
import { syncCatalogue } from './schedule/syncCatalogue';

const CHECK_BOARDS = 'checkBoards';
const READ_POSTS = 'readPosts';
const PLAN_REREADS = 'planRereads';

/** Lists and posts have a lane each, so that no check waits for a seat behind backfill. */
export const collectorJobs: FeatureJobs = async (context) => {
  const { db, now, logger, fetchPolicy } = context;
  await syncCatalogue(context);
  const lists = choreLane(context, CHECK_BOARDS, dueChecks);
  const posts = choreLane(context, READ_POSTS, dueReads());

  let plannedRound: number | undefined;
  const queueDueWork = async (): Promise<void> => {
    if ((await dueChecks(context)).length > 0) await requestRun(db, CHECK_BOARDS);
    if ((await dueReads()(context)).length > 0) await requestRun(db, READ_POSTS);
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
  const timer = setInterval(tick, fetchPolicy.tickMs);
  tick();

  const close = async (): Promise<void> => {
    clearInterval(timer);
    await Promise.all([ticking, lists.close?.()]);
  };
  return [
    { ...lists, close },
    { ...posts, tasks: { ...posts.tasks, [PLAN_REREADS]: () => planRereads(context) } },
  ];
};
