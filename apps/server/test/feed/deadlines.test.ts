import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { savedItems } from '../../src/db/schema/saved';
import { addFollower } from '../support/follower';
import { addAnnouncement, addBoard, updateAnnouncement } from '../support/records';
import { startTestServer } from '../support/testServer';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const post = (boardId, fields) => addAnnouncement(server.context, boardId, fields);
const march = (day, time = '23:59:59.999') => new Date(`2027-03-${day}T${time}+09:00`);
const save = (userId, id, ownDeadlineAt) =>
  server.db.insert(savedItems).values({ userId, announcementId: Number(id), savedAt: march('01'), ownDeadlineAt });
const deadlines = async (api, query) => {
  const { items, ...rest } = await api('GET /deadlines', { query });
  return { ids: items.map(({ id }) => id), ...rest };
};

beforeEach(() => server.setTime(march(10, '12:00')));

test('lists open deadlines from the nearest, and counts today to a week from today', async () => {
  const {
    api,
    boards: [board],
  } = await addFollower(server);
  const eighthDay = await post(board, { deadlineAt: march(18, '00:00') });
  const seventhDay = await post(board, { deadlineAt: march(17), topics: ['scholarship'] });
  const thisMorning = await post(board, { deadlineAt: march(10, '09:00') });
  await post(board, { deadlineAt: march('09') });
  await post(board);

  const first = await deadlines(api, { limit: 2 });
  expect(first).toMatchObject({ ids: [thisMorning, seventhDay], closingThisWeek: 2 });
  expect(await deadlines(api, { cursor: first.nextCursor })).toEqual({
    ids: [eighthDay],
    nextCursor: null,
    closingThisWeek: 2,
  });
  expect(await deadlines(api, { topics: ['scholarship'] })).toMatchObject({ ids: [seventhDay], closingThisWeek: 1 });

  server.setTime(march(11, '00:00'));
  expect(await deadlines(api)).toMatchObject({ ids: [seventhDay, eighthDay], closingThisWeek: 2 });
  await updateAnnouncement(server.context, seventhDay, { deadlineAt: march(25) });
  expect(await deadlines(api)).toMatchObject({ ids: [eighthDay, seventhDay], closingThisWeek: 1 });
});

test('a student’s own deadline wins, for them alone', async () => {
  const {
    api,
    id,
    boards: [board],
  } = await addFollower(server);
  const other = await addFollower(server, 0);
  await other.follow(board);
  const stated = await post(board, { deadlineAt: march(13) });
  const [given, postponed, past] = [
    await post(board),
    await post(board, { deadlineAt: march(11) }),
    await post(board, { deadlineAt: march(14) }),
  ];
  await save(id, given, march(12));
  await save(id, postponed, march(30));
  await save(id, past, march('05'));

  expect(await deadlines(api)).toMatchObject({ ids: [given, stated, postponed], closingThisWeek: 2 });
  expect(await deadlines(other.api)).toMatchObject({ ids: [postponed, stated, past], closingThisWeek: 3 });
});

test('reposts count once, as the saved copy, else a followed one, else the first', async () => {
  const {
    api,
    id,
    boards: [a, b],
  } = await addFollower(server, 2);
  const stranger = await addFollower(server, 0);
  const notice = { repostKey: 'exchange', deadlineAt: march(15), topics: ['exchange'] };
  const [original, first, second] = [
    await post(await addBoard(server.context), notice),
    await post(a, notice),
    await post(b, notice),
  ];
  const everywhere = { scope: 'all', topics: ['exchange'] };

  expect(await deadlines(stranger.api, everywhere)).toMatchObject({ ids: [original], closingThisWeek: 1 });
  expect(await deadlines(api, everywhere)).toMatchObject({ ids: [first], closingThisWeek: 1 });
  await save(id, second, null);
  expect(await deadlines(api)).toMatchObject({ ids: [second], closingThisWeek: 1 });
});
