import { accountJobs } from '../accounts/jobs';
import { alertJobs } from '../alerts/jobs';
import { collectorJobs } from '../collector/jobs';
import type { Context } from '../context';
import { ocrJobs } from '../ocr/jobs';
import type { FeatureJobs, JobLane } from './queue';
import { startLane } from './startLane';

export const startWorker = async (
  context: Context,
  features: FeatureJobs[] = [collectorJobs, alertJobs, ocrJobs, accountJobs],
): Promise<{ stop: () => Promise<void> }> => {
  const lanes: JobLane[] = [];
  const running: { stop: () => Promise<void> }[] = [];
  const stop = async (): Promise<void> => {
    await Promise.all(running.map((lane) => lane.stop()));
    await Promise.all(lanes.map((lane) => lane.close?.()));
  };

  try {
    for (const jobsOf of features) lanes.push(...(await jobsOf(context)));
    for (const lane of lanes) running.push(await startLane(context, lane));
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
};
