import { queryAsAdmin } from '@kkachi/server/test/support/databases.ts';
import pg from 'pg';

import { StartupProblem } from './startupProblem';

const NO_SUCH_DATABASE = '3D000';

const query = async (url: string, statement: string, values?: unknown[]): Promise<pg.QueryResult> => {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
};

export const createDatabaseIfMissing = async (url: string): Promise<void> => {
  const advice = 'set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/kkachi_dev';
  if (!URL.canParse(url) || !url.startsWith('postgres')) throw new StartupProblem(`Please ${advice}.`);
  const { host, pathname } = new URL(url);
  try {
    await query(url, 'select').catch((error: pg.DatabaseError) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return queryAsAdmin(`create database ${pg.escapeIdentifier(decodeURIComponent(pathname.slice(1)))}`);
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupProblem(`Cannot use PostgreSQL at ${host} (${message || code}). Start it, or ${advice}.`);
  }
};

/** What dev remembers between runs. It sits beside what was collected, so dropping the database resets both. */
export type DevNotes = {
  read: <Value>(kind: string) => Promise<Value[]>;
  write: (kind: string, key: string | number, value: unknown) => Promise<void>;
};

export const openDevNotes = async (url: string): Promise<DevNotes> => {
  await query(
    url,
    `create schema if not exists dev;
     create table if not exists dev.notes (kind text, key text, value json not null, primary key (kind, key))`,
  );
  return {
    read: async (kind) =>
      (await query(url, 'select value from dev.notes where kind = $1', [kind])).rows.map(({ value }) => value),
    write: async (kind, key, value) => {
      const upsert = 'insert into dev.notes values ($1, $2, $3) on conflict (kind, key) do update set value = $3';
      await query(url, upsert, [kind, key, JSON.stringify(value)]);
    },
  };
};
