import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.stop);

test('a transaction whose connection is lost before BEGIN releases its pool slot', async () => {
  const pool = server.db.$client;
  pool.once('acquire', (client) => void client.end());

  await expect(server.db.transaction(async () => {})).rejects.toThrow('begin');
  expect(pool.totalCount - pool.idleCount).toBe(0);
});
