import { ANNOUNCEMENTS_CHANGED, type FeatureJobs, requestRun } from '../jobs/queue';
import { sendMorningIfDue } from './morning';
import { sendNewsAlerts } from './news';

const SEND_MORNING = 'sendMorning';

/**
 * The queue keeps a killed worker's jobs locked for hours. So both tasks learn what is left to do from their own
 * tables, and run at start and every minute.
 */
export const alertJobs: FeatureJobs = async (context) => {
  const tasks = {
    [SEND_MORNING]: () => sendMorningIfDue(context),
    [ANNOUNCEMENTS_CHANGED]: () => sendNewsAlerts(context),
  };
  const names = Object.keys(tasks);
  for (const name of names) await requestRun(context.db, name);
  const schedule = names.map((task) => ({ task, match: '* * * * *', options: { backfillPeriod: 0, jobKey: task } }));
  return [{ tasks, schedule, concurrency: names.length }];
};
