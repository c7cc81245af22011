import { afterAll, beforeAll, expect, test } from 'vitest';

import { addFollower } from '../support/follower';
import { addAnnouncement, addBoard, updateAnnouncement } from '../support/records';
import { startTestServer } from '../support/testServer';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const post = (boardId, fields) => addAnnouncement(server.context, boardId, fields);
const hoursAgo = (hours) => new Date(server.context.now() - hours * 3_600_000);
const markThrough = (api, item) => api('PUT /reads/through', { body: { items: [item] } });

/** The counts, the unread filter and each row's flag must tell one story. */
const expectUnread = async ({ api, feed }, ids) => {
  const expected = ids.toSorted();
  const { items } = await api('GET /announcements');
  expect((await api('GET /unread')).items.flatMap((board) => board.unreadIds).sort()).toEqual(expected);
  expect((await feed({ unread: true })).sort()).toEqual(expected);
  expect(items.flatMap(({ id, read }) => (read ? [] : id)).sort()).toEqual(expected);
};

test('on following a board, only its last day is unread', async () => {
  const student = await addFollower(server, 0);
  const board = await addBoard(server.context);
  await post(board, { postedAt: hoursAgo(30), firstSeenAt: hoursAgo(30) });
  const recent = await post(board, { postedAt: hoursAgo(20), firstSeenAt: hoursAgo(20) });

  await student.follow(board);
  await expectUnread(student, [recent]);
});

test('a first collection’s old posts are not unread, but a post found late is', async () => {
  const student = await addFollower(server);
  const [board] = student.boards;
  const today = await post(board, { postedAt: hoursAgo(2), backfilled: true });
  await post(board, { postedAt: hoursAgo(200), backfilled: true });
  const foundLate = await post(board, { postedAt: hoursAgo(35) });

  await expectUnread(student, [today, foundLate]);
});

test('reading can be repeated, and passes over unknown ids', async () => {
  const student = await addFollower(server);
  const [opened, left] = [await post(student.boards[0]), await post(student.boards[0])];

  for (const ids of [[opened, opened, '999999'], [opened], []]) await student.api('PUT /reads', { body: { ids } });
  await expectUnread(student, [left]);
});

test('reading one copy reads its reposts, also those that come later', async () => {
  const student = await addFollower(server, 2);
  const [a, b] = student.boards;
  const original = await post(await addBoard(server.context), { repostKey: 'notice' });
  await post(a, { repostKey: 'notice' });
  await student.api('PUT /reads', { body: { ids: [original] } });

  const late = await post(b, { bodyPending: true });
  const nextTerm = await post(b, { repostKey: 'notice', postedAt: hoursAgo(-31 * 24) });
  await expectUnread(student, [late, nextTerm]);
  await updateAnnouncement(server.context, late, { repostKey: 'notice' });
  await expectUnread(student, [nextTerm]);
});

test('marking all read spares later arrivals, and undoing it keeps what was opened', async () => {
  const student = await addFollower(server);
  const {
    api,
    boards: [boardId],
  } = student;
  const [opened, skipped] = [await post(boardId), await post(boardId)];
  await api('PUT /reads', { body: { ids: [opened] } });
  const {
    latestArrival,
    items: [{ readThrough }],
  } = await api('GET /unread');
  const later = await post(boardId, { postedAt: hoursAgo(30) });

  await markThrough(api, { boardId, readThrough: latestArrival });
  await student.follow(boardId);
  await expectUnread(student, [later]);
  await markThrough(api, { boardId, readThrough, undoing: latestArrival });
  await expectUnread(student, [skipped, later]);
});

test('a late mark or undo from another device moves nothing back', async () => {
  const student = await addFollower(server);
  const {
    api,
    boards: [boardId],
  } = student;
  const [first, second] = [Number(await post(boardId)), Number(await post(boardId))];

  await markThrough(api, { boardId, readThrough: second });
  await markThrough(api, { boardId, readThrough: first });
  await markThrough(api, { boardId, readThrough: 0, undoing: first });
  await expectUnread(student, []);
});

test('a mark beyond the latest arrival swallows no later post', async () => {
  const student = await addFollower(server);
  await markThrough(student.api, { boardId: student.boards[0], readThrough: Number.MAX_SAFE_INTEGER });
  await expectUnread(student, [await post(student.boards[0])]);
});

test('the unread filter combines with a board, topics and a search', async () => {
  const {
    boards: [a, b],
    feed,
  } = await addFollower(server, 2);
  const wanted = { title: '토익 특강', topics: ['event'] };
  const id = await post(a, wanted);
  await Promise.all([post(b, wanted), post(a, { title: wanted.title }), post(a, { topics: wanted.topics })]);

  expect(await feed({ unread: true, board: a, topics: ['event'], q: '토익' })).toEqual([id]);
});

test('a board lists its latest 100 unread ids', async () => {
  const {
    api,
    boards: [board],
  } = await addFollower(server);
  const ids = [];
  while (ids.length < 101) ids.unshift(await post(board));

  expect((await api('GET /unread')).items[0].unreadIds).toEqual(ids.slice(0, 100));
});
