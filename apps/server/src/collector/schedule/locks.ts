import { setTimeout as sleep } from 'node:timers/promises';

import { Mutex } from 'es-toolkit';
import pg from 'pg';

import type { Context } from '../../context';

type Lock = { name: string; release: () => Promise<void> };

export type Locks = {
  /** Takes the first of these names that nobody holds. */
  takeFirst: (names: string[]) => Promise<Lock | null>;
  /** Waits for the name, and holds it during `work`. */
  holding: <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
};

const RETRY_MS = 50;

/**
 * PostgreSQL's advisory locks, all on one connection outside the pool. They end with the process that holds them, so
 * a killed worker's boards and posts are free at once. A lost connection can at worst repeat a request.
 */
export const createLocks = ({ settings, logger }: Context): Locks => {
  const held = new Set<string>();
  const turns = new Mutex();
  let session: pg.Client | undefined;
  let closed = false;

  const inTurn = async <Result>(step: () => Promise<Result>): Promise<Result> => {
    await turns.acquire();
    return step().finally(() => turns.release());
  };

  const connect = async (): Promise<pg.Client> => {
    const client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      // So that the locks of a machine that vanished are freed within a minute.
      options: '-c tcp_keepalives_idle=30 -c tcp_keepalives_interval=10 -c tcp_keepalives_count=3',
    });
    client.on('error', (error) => {
      logger.warn({ reason: error.message }, "lost the collector's locks");
      if (session === client) session = undefined;
      void client.end();
    });
    await client.connect();
    return client;
  };

  const takeFirst: Locks['takeFirst'] = (names) =>
    inTurn(async () => {
      if (closed) throw new Error('The collector has stopped');
      const client = (session ??= await connect());
      const { rows } = await client.query<{ name: string }>(
        'select name from unnest($1::text[]) name where pg_try_advisory_lock(hashtextextended(name, 0)) limit 1',
        [names.filter((name) => !held.has(name))],
      );
      const name = rows[0]?.name;
      if (name === undefined) return null;
      held.add(name);
      const release = (): Promise<void> =>
        inTurn(async () => {
          held.delete(name);
          if (session === client) await client.query('select pg_advisory_unlock(hashtextextended($1, 0))', [name]);
        });
      return { name, release };
    });

  return {
    takeFirst,
    holding: async (name, work) => {
      for (;;) {
        const lock = await takeFirst([name]);
        if (lock) return work().finally(lock.release);
        await sleep(RETRY_MS);
      }
    },
    close: () =>
      inTurn(async () => {
        closed = true;
        await session?.end();
        session = undefined;
      }),
  };
};
