import { setTimeout as sleep } from 'node:timers/promises';

import { Mutex } from 'es-toolkit';
import pg from 'pg';

import type { Context } from '../../context';
import { applySessionSettings, getClientConfig } from '../../db/connection';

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
  const heldNames = new Set<string>();
  const mutex = new Mutex();
  let session: pg.Client | undefined;
  let closed = false;

  const runExclusive = async <Result>(operation: () => Promise<Result>): Promise<Result> => {
    await mutex.acquire();
    return operation().finally(() => mutex.release());
  };

  const connect = async (): Promise<pg.Client> => {
    const client = new pg.Client(getClientConfig(settings.DATABASE_URL));
    client.on('error', (error) => {
      logger.warn({ reason: error.message }, "lost the collector's locks");
      if (session === client) session = undefined;
      void client.end();
    });
    await client.connect();
    await applySessionSettings(client);
    return client;
  };

  const takeFirst: Locks['takeFirst'] = (names) =>
    runExclusive(async () => {
      if (closed) throw new Error('The collector has stopped');
      const client = (session ??= await connect());
      const { rows } = await client.query<{ name: string }>(
        'select name from unnest($1::text[]) name where pg_try_advisory_lock(hashtextextended(name, 0)) limit 1',
        [names.filter((name) => !heldNames.has(name))],
      );
      const name = rows[0]?.name;
      if (name === undefined) return null;
      heldNames.add(name);
      const release = (): Promise<void> =>
        runExclusive(async () => {
          heldNames.delete(name);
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
      runExclusive(async () => {
        closed = true;
        await session?.end();
        session = undefined;
      }),
  };
};
