import { contract, routeKeys } from '@kkachi/api';
import { addDays, endOfKstDay, kstDay } from '@kkachi/rules';
import { afterAll, expect, test } from 'vitest';

import { sendMorningAlerts } from '../../src/alerts/morning';
import { addAnnouncement, addBoard } from '../support/records';
import { startTestServer } from '../support/testServer';

const PRIVATE_TEXT = '비밀';

const server = await startTestServer();
afterAll(server.stop);

const now = server.context.now().toISOString();
const tomorrow = endOfKstDay(addDays(kstDay(server.context.now()), 1)).toISOString();
const boardId = await addBoard(server.context);
const id = await addAnnouncement(server.context, boardId);
// Only the owner follows this board, so a leak of their subscriptions changes the other account's feed.
const ownerBoardId = await addBoard(server.context);
const ownerAnnouncementId = await addAnnouncement(server.context, ownerBoardId);

const { rows: accountColumns } = await server.db.$client.query(`
  select table_name, column_name from information_schema.columns
  where table_schema = 'public' and (column_name = 'user_id' or (table_name = 'users' and column_name = 'id'))`);

const readAccountRows = async (userId: string) => {
  const rowsByTable = {};
  for (const { table_name: table, column_name: column } of accountColumns) {
    const statement = `select ${table}::text from ${table} where ${column} = $1 order by 1`;
    rowsByTable[table] = (await server.db.$client.query(statement, [userId])).rows;
  }
  return rowsByTable;
};

const createFollower = async () => {
  const student = await server.addStudent();
  await student.api('PUT /device', { body: { token: `installation-${student.id}`, platform: 'ios' } });
  await student.api('PUT /subscriptions/{boardId}', { params: { boardId } });
  return student;
};

/** An account with a row in every table that holds account data. */
const createOwner = async () => {
  const { id: userId, api } = await createFollower();
  await api('PUT /subscriptions/{boardId}', { params: { boardId: ownerBoardId } });
  await api('PUT /me/settings', { body: { alertLeadDays: [1] } });
  await api('PUT /bells/{boardId}', { params: { boardId } });
  await api('PUT /reads', { body: { ids: [id] } });
  for (const announcementId of [id, ownerAnnouncementId]) {
    const body = { ownDeadlineAt: tomorrow, applied: announcementId === id };
    await api('PUT /saved/{id}', { params: { id: announcementId }, body });
    await api('PUT /memos/{announcementId}', {
      params: { announcementId },
      body: { text: PRIVATE_TEXT, updatedAt: now },
    });
  }
  const keyword = await api('PUT /keywords', { body: { text: '장학' } });
  await sendMorningAlerts(server.context);
  const { due } = await api('GET /alerts');
  return { userId, keywordId: keyword.id, alertIds: due.map((alert) => alert.id) };
};

/** For each route that takes input, requests that name the same records as the owner's data. */
const REQUESTS = {
  'PUT /me/settings': () => [{ body: { alertsEnabled: false } }],
  'DELETE /me': () => [{}],
  'PUT /subscriptions/{boardId}': () => [{ params: { boardId: ownerBoardId } }],
  'DELETE /subscriptions/{boardId}': () => [{ params: { boardId } }],
  'GET /announcements': () =>
    [{}, { scope: 'all' }, { unread: true }, { q: '시험' }, { q: PRIVATE_TEXT }].map((query) => ({ query })),
  'GET /announcements/{id}': () => [{ params: { id } }],
  'GET /announcements/{id}/copies': () => [{ params: { id } }],
  'GET /changes': () => [{ query: { since: 0 } }],
  'GET /deadlines': () => [{}, { query: { scope: 'all' } }],
  'PUT /reads': () => [{ body: { ids: [id, ownerAnnouncementId] } }],
  'PUT /reads/through': () => [{ body: { items: [{ boardId, readThrough: Number(id) }] } }],
  'PUT /saved/{id}': () => [{ params: { id }, body: { ownDeadlineAt: null, applied: false } }],
  'DELETE /saved/{id}': () => [{ params: { id } }],
  'PUT /memos/{announcementId}': () =>
    ['2099-01-01T00:00:00Z', '2020-01-01T00:00:00Z'].map((updatedAt) => ({
      params: { announcementId: id },
      body: { text: '', updatedAt },
    })),
  'PUT /device': ({ userId }) => [{ body: { token: `other-${userId}`, platform: 'android' } }],
  'POST /alerts/receipts': ({ alertIds }) => [{ body: { ids: alertIds } }],
  'PUT /bells/{boardId}': () => [{ params: { boardId } }],
  'DELETE /bells/{boardId}': () => [{ params: { boardId } }],
  'PUT /keywords': () => [{ body: { text: '장학', scope: 'all' } }],
  'DELETE /keywords/{id}': ({ keywordId }) => [{ params: { id: keywordId } }],
};

const privateRouteKeys = routeKeys.filter((key) => !contract[key].public);
const readRouteKeys = privateRouteKeys.filter((key) => key.startsWith('GET'));

/** Also passes the owner's id as `userId`, which a handler must take only from the session. */
const sendRequests = async ({ api }, key, owner = {}) => {
  const { userId } = owner;
  const replies = [];
  for (const { params, query, body } of REQUESTS[key]?.(owner) ?? [{}]) {
    replies.push(await api(key, { params, query: { ...query, userId }, body: body && { ...body, userId } }));
  }
  return replies;
};

test('REQUESTS covers every private route that takes input', () => {
  const expected = privateRouteKeys.filter((key) => contract[key].params ?? contract[key].query ?? contract[key].body);
  expect(Object.keys(REQUESTS).sort()).toEqual(expected.sort());
});

test('the owner has a row in every table that holds account data', async () => {
  const rowsByTable = await readAccountRows((await createOwner()).userId);
  expect(Object.keys(rowsByTable).filter((table) => rowsByTable[table].length === 0)).toEqual([]);
});

test.each(readRouteKeys)("%s answers the same with and without another account's data", async (key) => {
  await server.db.$client.query('delete from users');
  const student = await createFollower();
  const expected = await sendRequests(student, key);
  expect(await sendRequests(student, key, await createOwner())).toEqual(expected);
});

test.each(privateRouteKeys)("%s neither changes nor returns another account's rows", async (key) => {
  const owner = await createOwner();
  const expected = await readAccountRows(owner.userId);
  const replies = await sendRequests(await createFollower(), key, owner);
  expect(await readAccountRows(owner.userId)).toEqual(expected);
  expect(JSON.stringify(replies)).not.toMatch(new RegExp([owner.userId, owner.keywordId, PRIVATE_TEXT].join('|')));
});
