import type pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 10_000;

const SESSION_SETTINGS = [
  // JIT compilation takes far longer than running any of these queries.
  'jit = off',
  // So does starting parallel workers.
  'max_parallel_workers_per_gather = 0',
  // Drizzle parses timestamps from their text form.
  'datestyle = iso',
  // Adding days to a timestamp follows the session's daylight saving time.
  "timezone = 'UTC'",
  // If this process's host goes down, PostgreSQL releases the session's locks within a minute, not two hours.
  'tcp_keepalives_idle = 30',
  'tcp_keepalives_interval = 10',
  'tcp_keepalives_count = 3',
];

export const getClientConfig = (connectionString: string): pg.ClientConfig => ({
  connectionString,
  connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  keepAlive: true,
});

/** Uses SET, because `options` in the connection string would replace startup options. */
export const applySessionSettings = async (client: pg.ClientBase): Promise<void> => {
  await client.query(SESSION_SETTINGS.map((setting) => `set ${setting};`).join(' '));
};
