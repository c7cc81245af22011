import type { FeatureJobs } from '../jobs/queue';

export const collectorJobs: FeatureJobs = async () => [];
