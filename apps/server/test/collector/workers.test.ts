import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { MINUTE } from '../../src/collector/durations';
import { announcements } from '../../src/db/schema/announcements';
import { queryAsAdmin } from '../support/databases';
import { waitUntil } from '../support/waitUntil';
import { post, posts, setUp, startSite } from './support/harness';

const filled = async ({ db }) =>
  (await db.select({ pending: announcements.bodyPending }).from(announcements)).filter((row) => !row.pending).length;

test('two workers share a first collection and fetch no page twice', async () => {
  const t = await setUp(Object.fromEntries(range(1, 9).map((board) => [board, posts(1, 17, (index) => index)])));
  await t.startWorker();
  await t.startWorker();

  await waitUntil(async () => expect(await filled(t)).toBe(136));
  expect(t.site.count(/artclView/)).toBe(136);
  expect(t.site.count(/artclList.*page=1/)).toBe(8);
});

test("a running worker finds a new post in its board's next slot", async () => {
  const t = await setUp({ 1: [post(1, 1)] });
  await t.startWorker();
  await waitUntil(async () => expect(await filled(t)).toBe(1));
  await t.check();

  t.site.boards[1].unshift(post(2));
  t.advance(4 * MINUTE);

  await waitUntil(async () =>
    expect(await t.row(2)).toMatchObject({ body: '2번 글의 본문입니다.', backfilled: false }),
  );
});

test.each([
  ['host', () => 'slow.campus.test'],
  ['site of many hosts', (board) => `h${board}.slow.test`],
])('a %s that hangs, with more boards than a worker has seats, delays no other', async (_, hostOf) => {
  const t = await setUp({}, { pageTimeoutMs: 10 * MINUTE });
  t.site.boards[1] = posts(1, 3);
  const hanging = await startSite();
  hanging.misbehave(/artclList/, () => {});
  await t.writeCatalogue([...range(2, 42).map((board) => hanging.entry(board, hostOf(board))), t.site.entry(1)]);
  await t.startWorker();

  await waitUntil(async () => expect(await filled(t)).toBe(3));
});

test('a worker whose database connections are cut finishes the collection unaided', async () => {
  const t = await setUp({ 1: posts(1, 20), 2: posts(1, 20) });
  await t.startWorker();
  await waitUntil(async () => expect(await filled(t)).toBeGreaterThan(0));

  const database = new URL(t.context.settings.DATABASE_URL).pathname.slice(1);
  await queryAsAdmin('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [database]);
  t.site.boards[1].unshift(post(99));

  await waitUntil(async () => {
    t.advance(MINUTE / 4);
    expect(await filled(t)).toBe(41);
  });
});
