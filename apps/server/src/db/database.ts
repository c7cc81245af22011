import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { applySessionSettings, getClientConfig } from './connection';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Replaces Drizzle's version, which never releases a connection whose BEGIN failed and so exhausts the pool. */
const createTransactionRunner =
  (pool: pg.Pool): Database['transaction'] =>
  async (callback, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, ...DRIZZLE_OPTIONS }).transaction(callback, config);
    } finally {
      client.release();
    }
  };

export const openDatabase = (connectionString: string, logger: Logger): Database => {
  const pool = new pg.Pool({ ...getClientConfig(connectionString), max: 16, onConnect: applySessionSettings });
  // An unhandled connection error would end the process. The pool opens a new one at the next query.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'lost a database connection');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return Object.assign(drizzle({ client: pool, ...DRIZZLE_OPTIONS }), { transaction: createTransactionRunner(pool) });
};
