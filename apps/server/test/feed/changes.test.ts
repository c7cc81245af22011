import { afterAll, beforeAll, expect, test } from 'vitest';

import { memos } from '../../src/db/schema/memos';
import { savedItems } from '../../src/db/schema/saved';
import { addFollower } from '../support/follower';
import { addAnnouncement, addBoard, updateAnnouncement } from '../support/records';
import { startTestServer } from '../support/testServer';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const post = (boardId, fields) => addAnnouncement(server.context, boardId, fields);
const changesSince = (api, since) => api('GET /changes', { query: { since } });

test('tells of arrivals, edits and takedowns on followed boards, once', async () => {
  const {
    api,
    boards: [board],
  } = await addFollower(server);
  const [edited, hidden] = [await post(board), await post(board), await post(board)];
  const start = await changesSince(api, undefined);
  expect(start).toMatchObject({ items: [], complete: false });

  await updateAnnouncement(server.context, edited, { title: '고친 제목' });
  await updateAnnouncement(server.context, hidden, { hidden: true });
  const arrived = await post(board);
  await post(await addBoard(server.context));

  const changes = await changesSince(api, start.revision);
  expect(changes).toMatchObject({
    items: [{ id: edited, title: '고친 제목' }, { id: arrived }],
    hiddenIds: [hidden],
    complete: true,
  });
  expect(await changesSince(api, changes.revision)).toEqual({ ...changes, items: [], hiddenIds: [] });
});

test('follows saved and memoed announcements of any board', async () => {
  const { api, id: userId } = await addFollower(server, 0);
  const board = await addBoard(server.context);
  const [saved, memoed, memoDeleted] = [await post(board), await post(board), await post(board)];
  const now = server.context.now();
  await server.db.insert(savedItems).values({ userId, announcementId: Number(saved), savedAt: now });
  await server.db.insert(memos).values([
    { userId, announcementId: Number(memoed), text: '메모', updatedAt: now },
    { userId, announcementId: Number(memoDeleted), text: '', updatedAt: now },
  ]);
  const { revision } = await changesSince(api, undefined);

  for (const id of [saved, memoed, memoDeleted]) await updateAnnouncement(server.context, id, { sourceGone: true });
  expect((await changesSince(api, revision)).items.map(({ id }) => id)).toEqual([saved, memoed]);
});

test('asks for a fresh start past 100 changes, or from a revision that it never reached', async () => {
  const { api, boards } = await addFollower(server, 2);
  const { revision } = await changesSince(api, undefined);
  for (let count = 0; count < 100; count++) await post(boards[count % 2]);
  expect((await changesSince(api, revision)).items).toHaveLength(100);

  await post(boards[0]);
  expect(await changesSince(api, revision)).toMatchObject({ items: [], complete: false });
  expect(await changesSince(api, revision + 1000)).toMatchObject({ items: [], complete: false });
});
