import { ANNOUNCEMENTS_CHANGED, type FeatureJobs, requestRun } from '../jobs/queue';
import { sendMorningIfDue } from './morning';
import { hintHeldPosts, sendNewsAlerts } from './news';

const SEND_MORNING = 'sendMorning';
const HINT_HELD_POSTS = 'hintHeldPosts';

const EVERY_MINUTE = '* * * * *';
// 08:00 KST, in UTC.
const END_OF_QUIET_HOURS = '0 23 * * *';

/**
 * The queue keeps a killed worker's jobs locked for hours. So both sending tasks learn what is left to do from their
 * own tables, and run at start and every minute.
 */
export const alertJobs: FeatureJobs = async (context) => {
  await requestRun(context.db, SEND_MORNING);
  await requestRun(context.db, ANNOUNCEMENTS_CHANGED);

  const tasks = {
    [SEND_MORNING]: () => sendMorningIfDue(context),
    [ANNOUNCEMENTS_CHANGED]: () => sendNewsAlerts(context),
    [HINT_HELD_POSTS]: () => hintHeldPosts(context),
  };
  const schedule = [
    { task: SEND_MORNING, match: EVERY_MINUTE },
    { task: ANNOUNCEMENTS_CHANGED, match: EVERY_MINUTE },
    { task: HINT_HELD_POSTS, match: END_OF_QUIET_HOURS },
  ].map((item) => ({ ...item, options: { backfillPeriod: 0, jobKey: item.task } }));
  return [{ tasks, schedule, concurrency: 2 }];
};
