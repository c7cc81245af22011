import { queryAsAdmin, queryDatabase } from '@kkachi/server/test/support/databases.ts';
import pg from 'pg';

import { StartupProblem } from './startupProblem';

const NO_SUCH_DATABASE = '3D000';

export const createDatabaseIfMissing = async (url: string): Promise<void> => {
  const advice = 'set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/kkachi_dev';
  if (!URL.canParse(url) || !url.startsWith('postgres')) throw new StartupProblem(`Please ${advice}.`);
  const { host, pathname } = new URL(url);
  try {
    await queryDatabase(url, 'select').catch((error: pg.DatabaseError) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return queryAsAdmin(`create database ${pg.escapeIdentifier(decodeURIComponent(pathname.slice(1)))}`);
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupProblem(`Cannot use PostgreSQL at ${host} (${message || code}). Start it, or ${advice}.`);
  }
};
