import type { Logger } from 'pino';

import { type Database, openDatabase } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { createLogger } from './logger';
import type { ServerPorts } from './ports';
import type { Settings } from './settings';

/** Everything that routes, jobs and commands work with. They read the time from `now`, never from SQL. */
export type Context = ServerPorts & { settings: Settings; logger: Logger; db: Database; close: () => Promise<void> };

/** Connects to the database and migrates it. */
export const openContext = async (settings: Settings, ports: ServerPorts): Promise<Context> => {
  const logger = createLogger(settings.LOG_LEVEL);
  const db = openDatabase(settings.DATABASE_URL, logger);
  const context: Context = { ...ports, settings, logger, db, close: () => db.$client.end() };
  try {
    await migrateDatabase(context);
  } catch (error) {
    await context.close();
    throw error;
  }
  return context;
};
