import { afterAll, expect, onTestFinished, test } from 'vitest';

import { openDatabase } from '../../src/db/database';
import { boards } from '../../src/db/schema/boards';
import { addBoard } from '../support/records';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.stop);

test('a transaction whose connection is lost before BEGIN releases its pool slot', async () => {
  const pool = server.db.$client;
  pool.once('acquire', (client) => void client.end());

  await expect(server.db.transaction(async () => {})).rejects.toThrow('begin');
  expect(pool.totalCount - pool.idleCount).toBe(0);
});

/** Opens a second pool whose sessions start with the given PostgreSQL setting, as a server's configuration would. */
const openWithServerSetting = (setting: string) => {
  const url = new URL(server.database.url);
  url.searchParams.set('options', `-c ${setting}`);
  const db = openDatabase(url.href, server.context.logger);
  onTestFinished(() => db.$client.end());
  return db;
};

test("timestamps are read correctly whatever PostgreSQL's DateStyle is", async () => {
  await addBoard(server.context);
  const [board] = await openWithServerSetting('datestyle=SQL,DMY').select().from(boards);

  expect(board.createdAt).toEqual(server.context.now());
});

test("a day is 24 hours even if PostgreSQL's time zone has daylight saving time", async () => {
  const { rows } = await openWithServerSetting('timezone=America/Los_Angeles').execute(
    `select '2027-03-15T00:00Z'::timestamptz - interval '1 day' = '2027-03-14T00:00Z' is_equal`,
  );

  expect(rows).toEqual([{ is_equal: true }]);
});
