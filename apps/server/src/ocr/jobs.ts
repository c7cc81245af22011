import type { FeatureJobs } from '../jobs/queue';

export const ocrJobs: FeatureJobs = async () => [];
