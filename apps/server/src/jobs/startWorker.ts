import { parseCronItems, run } from 'graphile-worker';

import { alertJobs } from '../alerts/jobs';
import { collectorJobs } from '../collector/jobs';
import type { Context } from '../context';
import { ocrJobs } from '../ocr/jobs';
import { type FeatureJobs, queueOptions } from './queue';

export const startWorker = async (
  context: Context,
  features: FeatureJobs[] = [collectorJobs, alertJobs, ocrJobs],
): Promise<{ stop: () => Promise<void> }> => {
  const lanes = (await Promise.all(features.map((jobsOf) => jobsOf(context)))).flat();
  const runners = await Promise.all(
    lanes.map(({ tasks, concurrency, schedule = [] }) =>
      run({
        ...queueOptions(context),
        taskList: tasks,
        concurrency,
        parsedCronItems: parseCronItems(schedule),
        noHandleSignals: true,
      }),
    ),
  );
  return {
    stop: async () => {
      await Promise.all(runners.map((runner) => runner.stop()));
      await Promise.all(lanes.map((lane) => lane.close?.()));
    },
  };
};
