import { randomUUID } from 'node:crypto';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { openSession } from '../../src/accounts/sessions';
import { sendMorningAlerts } from '../../src/alerts/morning';
import { memos } from '../../src/db/schema/memos';
import { savedItems } from '../../src/db/schema/saved';
import { openEventStream } from '../support/eventStream';
import { addAnnouncement, addBoard } from '../support/records';
import { clientFor, startTestServer } from '../support/testServer';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { context, db } = server;
afterAll(server.stop);

const boardId = await addBoard(context);
const runQuery = async (text: string, ...values: unknown[]) => (await db.$client.query(text, values)).rows;

/** Every table that leads to `users` by foreign keys, or has a column named for a user, a session or a device. */
const findUserOwnedTables = async (): Promise<string[]> => {
  const rows = await runQuery(`
    with recursive owned(id) as (
      select attrelid from pg_attribute join pg_class on pg_class.oid = attrelid
      where relkind = 'r' and (relname = 'users' or attname ~ '(user|session|device)_ids?$')
      union select conrelid from pg_constraint join owned on confrelid = owned.id
    )
    select id::regclass::text as name from owned`);
  return rows.map(({ name }) => name);
};

const countRowsByTable = async () => {
  const counts: Record<string, number> = {};
  for (const table of await findUserOwnedTables()) counts[table] = (await runQuery(`select from ${table}`)).length;
  return counts;
};

const seedAllUserTables = async () => {
  const student = await server.addStudent();
  const { api, id: userId } = student;
  await api('PUT /subscriptions/{boardId}', { params: { boardId } });
  await api('PUT /bells/{boardId}', { params: { boardId } });
  await api('PUT /keywords', { body: { text: '장학' } });
  await api('PUT /device', { body: { token: randomUUID(), platform: 'ios' } });
  const id = await addAnnouncement(context, boardId, { deadlineAt: new Date('2027-03-11T18:00:00+09:00') });
  await api('PUT /reads', { body: { ids: [id] } });
  await db.insert(savedItems).values({ userId, announcementId: Number(id), savedAt: new Date('2027-03-01') });
  await db.insert(memos).values({ userId, announcementId: Number(id), text: '메모', updatedAt: context.now() });
  await sendMorningAlerts(context);
  return student;
};

test('deletion leaves no row in any table that the schema ties to a user', async () => {
  const { api } = await seedAllUserTables();
  const tables = await findUserOwnedTables();
  const findNonEmptyTables = async () =>
    Object.entries(await countRowsByTable()).flatMap(([table, count]) => (count > 0 ? table : []));
  expect(tables).toEqual(
    expect.arrayContaining([
      'users',
      'subscriptions',
      'saved_items',
      'memos',
      'device_tokens',
      'sent_alerts',
      'keywords',
    ]),
  );
  expect(await findNonEmptyTables(), 'a new table of user data needs a row in this test').toEqual(tables);

  await api('DELETE /me', { body: {} });
  expect(await findNonEmptyTables()).toEqual([]);
});

test("deletion, which needs no body, leaves another student's data alone", async () => {
  await seedAllUserTables();
  const { token, api } = await server.addStudent();
  const { users, sessions, ...others } = await countRowsByTable();
  await api('PUT /subscriptions/{boardId}', { params: { boardId } });

  const response = await fetch(`${server.url}/me`, { method: 'DELETE', headers: { authorization: `Bearer ${token}` } });
  expect(response.status).toBe(204);
  expect(await countRowsByTable()).toEqual({ ...others, users: users! - 1, sessions: sessions! - 1 });
});

test('a deletion that fails midway is rolled back', async () => {
  const { api } = await seedAllUserTables();
  await runQuery(`
    create function raise_error() returns trigger language plpgsql as $$ begin raise 'injected failure'; end $$;
    create trigger raise_error after delete on memos for each row execute function raise_error()`);
  onTestFinished(async () => void (await runQuery('drop function raise_error cascade')));
  const countsBefore = await countRowsByTable();

  await expect(api('DELETE /me', { body: {} })).rejects.toMatchObject({ status: 500 });
  expect(await countRowsByTable()).toEqual(countsBefore);
});

test('deletion notifies another device and revokes its session', async () => {
  const { id, api } = await server.addStudent();
  const otherToken = await openSession(context, id);
  const stream = await openEventStream(server.url, otherToken);

  await api('DELETE /me', { body: {} });

  await expect.poll(() => stream.ended, { timeout: 30_000 }).toBe(true);
  expect(stream.hints()).toEqual([{ type: 'sessions' }]);
  await expect(clientFor(server.url, otherToken)('GET /me')).rejects.toMatchObject({ status: 401 });
});
