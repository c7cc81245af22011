import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

import { getClientConfig } from '../../src/db/connection';

/** The dev database. Scratch databases are made beside it, on the same server. */
export const localDatabaseUrl =
  process.env.DATABASE_URL ?? `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/kkachi_dev`;

export const siblingDatabaseUrl = (name: string) => Object.assign(new URL(localDatabaseUrl), { pathname: name }).href;

/** Runs one statement on a connection of its own. */
export const queryDatabase = async (url: string, statement: string, values?: unknown[]) => {
  const client = new pg.Client(getClientConfig(url));
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
};

export const queryAsAdmin = (statement: string, values?: unknown[]) =>
  queryDatabase(siblingDatabaseUrl('postgres'), statement, values);

export const createScratchDatabase = async (options = '') => {
  const name = `kkachi_test_${randomBytes(6).toString('hex')}`;
  await queryAsAdmin(`create database ${name} ${options}`);
  return {
    name,
    url: siblingDatabaseUrl(name),
    // The plain form waits for connections that are closing. `force` would terminate them, and their pool logs that.
    drop: () => queryAsAdmin(`drop database ${name}`).catch(() => queryAsAdmin(`drop database ${name} with (force)`)),
    /** Cuts every connection and refuses new ones, as a restart does, until the answer is called. */
    goDown: async () => {
      await queryAsAdmin(`alter database ${name} allow_connections false`);
      await queryAsAdmin(
        'select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = $1 and usename = user',
        [name],
      );
      return () => queryAsAdmin(`alter database ${name} allow_connections true`);
    },
  };
};
