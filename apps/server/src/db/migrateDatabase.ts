import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import type { Context } from '../context';
import { queueOptions } from '../jobs/queue';
import { MIGRATIONS_FOLDER } from '../paths';

/** Safe when several processes start together: they take turns. */
export const migrateDatabase = async (context: Pick<Context, 'db' | 'logger'>): Promise<void> => {
  const client = await context.db.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_FOLDER });
    await runMigrations(queueOptions(context));
  } finally {
    // Closing the connection frees the lock, whatever state it is in.
    client.release(true);
  }
};
