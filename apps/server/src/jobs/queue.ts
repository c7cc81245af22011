import { sql } from 'drizzle-orm';
import { type CronItem, Logger, type SharedOptions, type TaskList } from 'graphile-worker';

import type { Context } from '../context';
import type { Queryable } from '../db/database';

/** Tasks with workers of their own, so that one kind of work never waits behind another. Cron times are UTC. */
export type JobLane = { tasks: TaskList; concurrency: number; schedule?: CronItem[]; close?: () => Promise<void> };

export type FeatureJobs = (context: Context) => Promise<JobLane[]>;

export const queueOptions = ({ db, logger }: Pick<Context, 'db' | 'logger'>): SharedOptions => ({
  pgPool: db.$client,
  logger: new Logger(() => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message)),
});

/** Queued by every change to announcements. */
export const ANNOUNCEMENTS_CHANGED = 'announcementsChanged';

/** Asks for one run of a task once the transaction commits. Requests that are still waiting merge into one. */
export const requestRun = async (db: Queryable, task: string): Promise<void> => {
  await db.execute(sql`select graphile_worker.add_job(${task}, job_key => ${task})`);
};
