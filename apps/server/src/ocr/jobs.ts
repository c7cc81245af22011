import { addAbortListener } from 'node:events';

import type { Task } from 'graphile-worker';

import { type FeatureJobs, requestRun } from '../jobs/queue';
import { createPosterReader } from './posterReader';
import { readNextPoster } from './readNextPoster';
import { READ_POSTERS } from './readPostersTask';

export const ocrJobs: FeatureJobs = async (context) => {
  const reader = createPosterReader();

  // One poster a job, so that a new notice goes ahead of a backlog.
  const readPosters: Task = async (_payload, { abortSignal }) => {
    const shutdown = addAbortListener(abortSignal, reader.rest);
    try {
      if (await readNextPoster(context, reader)) await requestRun(context.db, READ_POSTERS);
      else reader.rest();
    } catch (error) {
      if (!abortSignal.aborted) throw error;
    } finally {
      shutdown[Symbol.dispose]();
    }
  };

  // For whatever an earlier worker left unread.
  await requestRun(context.db, READ_POSTERS);
  return [{ concurrency: 1, tasks: { [READ_POSTERS]: readPosters }, close: async () => reader.rest() }];
};
