import type { FeatureJobs } from '../jobs/queue';

export const alertJobs: FeatureJobs = async () => [];
