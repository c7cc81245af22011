import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export const CONNECTION_TIMEOUT_MS = 10_000;

export const openDatabase = (connectionString: string, logger: Logger): Database => {
  const pool = new pg.Pool({
    connectionString,
    max: 16,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // Compiling a query takes far longer than running any of ours.
    onConnect: (client) => client.query('set jit = off'),
  });
  // Unheard, a dropped connection would end the process. The pool opens a new one at the next query.
  const noteLoss = (error: Error): void => logger.warn({ reason: error.message }, 'lost a database connection');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));
  return drizzle({ client: pool, casing: 'snake_case' });
};
