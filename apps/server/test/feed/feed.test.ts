import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { boards as boardTable } from '../../src/db/schema/boards';
import { savedItems } from '../../src/db/schema/saved';
import { addFollower } from '../support/follower';
import { addAnnouncement, addBoard, updateAnnouncement } from '../support/records';
import { startTestServer } from '../support/testServer';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const post = (boardId, fields) => addAnnouncement(server.context, boardId, fields);
const hoursAgo = (hours) => new Date(server.context.now() - hours * 3_600_000);

test('holds only followed boards, by date and then the board’s own order, pinned or not', async () => {
  const {
    boards: [a, b],
    feed,
  } = await addFollower(server, 2);
  const newest = await post(b, { postedAt: hoursAgo(1) });
  const upper = await post(a, { postedAt: hoursAgo(2), tieKey: Number.MAX_SAFE_INTEGER });
  const lower = await post(a, { postedAt: hoursAgo(2), tieKey: 9 });
  const pinned = await post(b, { postedAt: hoursAgo(3), pinned: true });
  const elsewhere = await post(await addBoard(server.context));

  expect(await feed()).toEqual([newest, upper, lower, pinned]);
  expect(await feed({ board: a })).toEqual([upper, lower]);
  expect(await feed({ scope: 'all', limit: 100 })).toEqual(expect.arrayContaining([elsewhere, newest]));
});

test('shows a board that is not followed only when the scope is all', async () => {
  const { feed } = await addFollower(server);
  const board = await addBoard(server.context);
  const id = await post(board);

  expect(await feed({ board })).toEqual([]);
  expect(await feed({ board, scope: 'all' })).toEqual([id]);
  expect(await feed({ board, scope: 'all', topics: ['other'] })).toEqual([id]);
});

test('any one of the chosen topics matches, however old the post', async () => {
  const {
    boards: [board],
    feed,
  } = await addFollower(server);
  const both = await post(board, { topics: ['scholarship', 'event'] });
  const ancient = await post(board, { topics: ['exchange'], postedAt: new Date('1969-07-20') });
  await post(board, { topics: ['academic'] });

  expect(await feed({ topics: ['event', 'scholarship', 'exchange'] })).toEqual([both, ancient]);
  expect(await feed({ topics: [' Exchange '] })).toEqual([ancient]);
  expect(await feed({ topics: ['internship'] })).toEqual([]);
});

test('the last page has no cursor, even when it is full', async () => {
  const {
    api,
    boards: [board],
  } = await addFollower(server);
  const [older] = [await post(board), await post(board)];

  const first = await api('GET /announcements', { query: { limit: 1 } });
  const second = await api('GET /announcements', { query: { limit: 1, cursor: first.nextCursor } });
  expect(second).toMatchObject({ items: [{ id: older }], nextCursor: null });
});

test('a takedown leaves every list and answers 404', async () => {
  const {
    api,
    boards: [board],
    feed,
  } = await addFollower(server);
  const id = await post(board, { deadlineAt: hoursAgo(-48) });
  expect(await feed()).toEqual([id]);
  await updateAnnouncement(server.context, id, { hidden: true });

  for (const query of [{}, { unread: true }, { q: '공지' }, { topics: ['other'] }, { scope: 'all', limit: 100 }]) {
    expect(await feed(query)).not.toContain(id);
  }
  expect((await api('GET /deadlines')).closingThisWeek).toBe(0);
  expect((await api('GET /unread')).items[0].unreadIds).toEqual([]);
  await expect(api('GET /announcements/{id}', { params: { id } })).rejects.toMatchObject({ status: 404 });
  await expect(api('GET /announcements/{id}/copies', { params: { id } })).rejects.toMatchObject({ status: 404 });
});

test('an edit and a renamed board show in the very next reply', async () => {
  const {
    api,
    boards: [board],
  } = await addFollower(server);
  const id = await post(board);
  const [before] = (await api('GET /announcements')).items;

  const title = '"따옴표" \\ 줄\n바꿈 🐧';
  await updateAnnouncement(server.context, id, { title });
  await server.db.update(boardTable).set({ name: '새 이름' }).where(eq(boardTable.id, board));

  const [after] = (await api('GET /announcements')).items;
  expect(after).toMatchObject({ title, boardName: '새 이름', sortKey: before.sortKey });
  expect(after.revision).toBeGreaterThan(before.revision);
  expect(await api('GET /announcements/{id}', { params: { id } })).toEqual(after);
});

test('one student’s marks never show to another', async () => {
  const mine = await addFollower(server);
  const theirs = await addFollower(server, 0);
  await theirs.follow(mine.boards[0]);
  const id = await post(mine.boards[0]);
  const ownDeadlineAt = hoursAgo(-5);
  await server.db
    .insert(savedItems)
    .values({ userId: mine.id, announcementId: Number(id), savedAt: hoursAgo(0), applied: true, ownDeadlineAt });
  await mine.api('PUT /reads', { body: { ids: [id] } });

  expect((await mine.api('GET /announcements')).items).toMatchObject([
    { read: true, saved: true, applied: true, ownDeadlineAt: ownDeadlineAt.toISOString() },
  ]);
  expect((await theirs.api('GET /announcements')).items).toMatchObject([
    { read: false, saved: false, applied: false, ownDeadlineAt: null },
  ]);
});

test('copies are the same notice on other boards within 30 days', async () => {
  const {
    api,
    boards: [a, b, c],
  } = await addFollower(server, 3);
  const id = await post(a, { repostKey: 'notice' });
  const copy = await post(b, { repostKey: 'notice', postedAt: hoursAgo(30 * 24) });
  await post(c, { repostKey: 'notice', postedAt: hoursAgo(30 * 24 + 1) });
  await post(c, { repostKey: 'notice', hidden: true });
  await post(a, { repostKey: 'notice' });
  const [keyless] = [await post(a), await post(b)];

  const copiesOf = async (id) => (await api('GET /announcements/{id}/copies', { params: { id } })).items;
  expect(await copiesOf(id)).toEqual([{ id: copy, boardId: b, boardName: '시험 게시판', boardNameEn: null }]);
  expect(await copiesOf(keyless)).toEqual([]);
});
