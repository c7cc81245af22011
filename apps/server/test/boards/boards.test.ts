import { afterAll, beforeAll, expect, test } from 'vitest';

import { addFollower } from '../support/follower';
import { addAnnouncement, addBoard } from '../support/records';
import { startTestServer } from '../support/testServer';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const post = (boardId, fields) => addAnnouncement(server.context, boardId, fields);
const hoursAgo = (hours) => new Date(server.context.now() - hours * 3_600_000);
const boardOf = async (api, id) => (await api('GET /boards')).items.find((board) => board.id === id);

test('following and unfollowing can be repeated, and touch one student', async () => {
  const [{ api }, other] = [await server.addStudent(), await addFollower(server)];
  const params = { boardId: other.boards[0] };

  for (const [method, subscribed] of [
    ['PUT', true],
    ['PUT', true],
    ['DELETE', false],
    ['DELETE', false],
  ]) {
    await api(`${method} /subscriptions/{boardId}`, { params });
    expect(await boardOf(api, params.boardId)).toMatchObject({ subscribed });
  }
  expect(await boardOf(other.api, params.boardId)).toMatchObject({ subscribed: true });
});

test('an unknown board is a 404', async () => {
  const { api } = await server.addStudent();
  const missing = { status: 404, message: expect.stringContaining('nowhere') };
  await expect(api('PUT /subscriptions/{boardId}', { params: { boardId: 'nowhere' } })).rejects.toMatchObject(missing);
  await expect(api('DELETE /subscriptions/{boardId}', { params: { boardId: 'nowhere' } })).rejects.toMatchObject(
    missing,
  );
  await expect(api('GET /announcements', { query: { board: 'nowhere' } })).rejects.toMatchObject(missing);
});

test('boards keep the catalogue’s order and say when they last posted', async () => {
  const { api } = await server.addStudent();
  await addBoard(server.context, { id: 'a', position: -1 });
  await addBoard(server.context, { id: 'z', position: -2 });
  await post('a', { postedAt: hoursAgo(5) });
  await post('a', { postedAt: hoursAgo(9) });
  await post('a', { postedAt: hoursAgo(1), hidden: true });

  expect((await api('GET /boards')).items.slice(0, 2)).toMatchObject([
    { id: 'z', lastPostedAt: null },
    { id: 'a', lastPostedAt: hoursAgo(5).toISOString() },
  ]);
});

test.each([
  ['read 2 hours ago', { checked: 2 }, false],
  ['read 3 hours ago', { checked: 3 }, true],
  ['inactive', { checked: 100, active: false }, false],
  ['just added', { created: 1 }, false],
  ['never read', { created: 4 }, true],
])('whether a board is stale: %s', async (_, { checked, created = 1000, active }, stale) => {
  const { api } = await server.addStudent();
  const id = await addBoard(server.context, {
    active,
    createdAt: hoursAgo(created),
    lastCheckedAt: checked && hoursAgo(checked),
  });
  expect(await boardOf(api, id)).toMatchObject({ stale });
});
