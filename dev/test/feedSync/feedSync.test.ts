import { ApiError } from '@kkachi/api';
import { reachOf, shownItems, THE_END, waitingIds } from '@kkachi/mobile/entities/feedCopy.ts';
import { NO_FILTER } from '@kkachi/mobile/entities/feedFilter.ts';
import { unreadCount } from '@kkachi/mobile/entities/readState.ts';
import { addAnnouncement, addBoard, updateAnnouncement } from '@kkachi/server/test/support/records.ts';
import { startTestServer } from '@kkachi/server/test/support/testServer.ts';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { createFeedDevice } from './createFeedDevice';

const DAY = 86_400_000;
const pollValue = (read) => expect.poll(read, { timeout: 30_000 });

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const post = (boardId, fields?) => addAnnouncement(server.context, boardId, fields);
const postMany = async (boardId, count, fieldsOf = (_index) => ({})) => {
  const ids = [];
  for (let index = 0; index < count; index++) ids.unshift(await post(boardId, fieldsOf(index)));
  return ids;
};
const follow = (student, boardId) => student.api('PUT /subscriptions/{boardId}', { params: { boardId } });
const start = (student, disk?) => {
  const device = createFeedDevice(student, disk);
  onTestFinished(device.quit);
  return device;
};
const followerOfNewBoard = async () => {
  const [student, boardId] = await Promise.all([server.addStudent(), addBoard(server.context)]);
  await follow(student, boardId);
  return { student, boardId };
};
const shownIds = (device) => shownItems(device.copy(), NO_FILTER).map(({ id }) => id);
const readToEnd = async (device, filter = NO_FILTER) => {
  while (reachOf(device.copy(), filter) !== THE_END) await device.feed.loadMore(filter);
};

test("whatever happens meanwhile, a refreshed copy is the start of the server's feed under every filter", async () => {
  const step = fc.record({
    kind: fc.constantFrom('post', 'post', 'edit', 'hide', 'toggle', 'more', 'resync', 'restart'),
    pick: fc.nat(1000),
    hinted: fc.boolean(),
  });
  const topicOf = (pick) => (pick % 4 === 0 ? 'scholarship' : 'event');
  const fieldsOf = (pick) => ({ postedAt: new Date(server.context.now() - (pick % 5) * DAY), topics: [topicOf(pick)] });
  const boardIds = [await addBoard(server.context), await addBoard(server.context), await addBoard(server.context)];
  const ids = [];
  for (const boardId of boardIds) ids.push(...(await postMany(boardId, 35, fieldsOf)));
  const filters = [NO_FILTER, { ...NO_FILTER, topics: ['scholarship'] }, { ...NO_FILTER, boardId: boardIds[0] }];

  const serverFeed = async (student, { topics, boardId }, cursor?) => {
    const { items, nextCursor } = await student.api('GET /announcements', {
      query: { topics, board: boardId, cursor, limit: 100 },
    });
    return nextCursor ? [...items, ...(await serverFeed(student, { topics, boardId }, nextCursor))] : items;
  };

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), async (steps) => {
      const student = await server.addStudent();
      const followed = new Set(boardIds.slice(0, 2));
      for (const boardId of followed) await follow(student, boardId);
      let device = start(student);
      await device.feed.refresh();
      const underWay = [];

      for (const { kind, pick, hinted } of steps) {
        const someId = ids[pick % ids.length];
        if (kind === 'post') {
          const boardId = boardIds[pick % 3];
          const id = await post(boardId, fieldsOf(pick));
          if (hinted) device.hint({ type: 'posts', boardId, arrived: [{ id, topics: [topicOf(pick)] }], changed: [] });
        }
        if (kind === 'edit')
          await updateAnnouncement(server.context, someId, { title: `고침 ${pick}`, topics: [topicOf(pick)] });
        if (kind === 'hide') await updateAnnouncement(server.context, someId, { hidden: true });
        if (kind === 'more') underWay.push(device.feed.loadMore(filters[pick % 3]));
        if (kind === 'resync') device.resync('reconnected');
        if (kind === 'toggle') {
          const boardId = boardIds[1 + (pick % 2)];
          const method = followed.delete(boardId) ? 'DELETE' : followed.add(boardId) && 'PUT';
          await student.api(`${method} /subscriptions/{boardId}`, { params: { boardId } });
          await device.boards.list.refresh();
        }
        if (kind === 'restart') {
          await device.quit();
          device = start(student, device.disk);
          await device.feed.store.restored;
        }
      }
      await Promise.all([device.feed.refresh(), ...underWay]);

      const lines = (items) => items.map(({ id, title }) => `${id} ${title}`);
      for (const filter of filters.toReversed()) {
        const expected = lines(await serverFeed(student, filter));
        const shown = lines(shownItems(device.copy(), filter));
        expect(shown).toEqual(expected.slice(0, shown.length));
        await readToEnd(device, filter);
        expect(lines(shownItems(device.copy(), filter))).toEqual(expected);
      }
      await device.quit();
    }),
    { seed: 20270107, numRuns: 25, endOnFailure: true },
  );
}, 180_000);

test('a refresh is one request however many pages are loaded', async () => {
  const { student, boardId } = await followerOfNewBoard();
  const older = await postMany(boardId, 70);
  const device = start(student);
  await device.feed.refresh();
  await readToEnd(device);

  const newer = await postMany(boardId, 45);
  device.requests.length = 0;
  await device.feed.refresh();
  expect(shownIds(device)).toEqual([...newer, ...older]);
  expect(device.requests.filter((key) => key !== 'GET /unread')).toEqual(['GET /changes']);
});

test('after more posts than one reply holds, the list stays until asked and then has no gap', async () => {
  const { student, boardId } = await followerOfNewBoard();
  const older = await postMany(boardId, 5);
  const device = start(student);
  await device.feed.refresh();

  const newer = await postMany(boardId, 130);
  device.resync('reconnected');
  await pollValue(() => device.feed.store.getState().outdated).toBe(true);
  expect(shownIds(device)).toEqual(older);

  await device.feed.refresh();
  await readToEnd(device);
  expect(shownIds(device)).toEqual([...newer, ...older]);
});

test('a post whose hint was lost waits behind the pill after a reconnect, and enters on opening the app', async () => {
  const { student, boardId } = await followerOfNewBoard();
  const first = await post(boardId);
  const device = start(student);
  await device.feed.refresh();

  const second = await post(boardId);
  device.resync('reconnected');
  await pollValue(() => waitingIds(device.copy(), NO_FILTER)).toEqual([second]);
  expect(shownIds(device)).toEqual([first]);

  device.resync('opened');
  await pollValue(() => shownIds(device)).toEqual([second, first]);
});

test.each([
  { postCount: 0, path: 'patched' },
  { postCount: 110, path: 'reloaded' },
])('a post whose takedown is undone returns to a $path feed', async ({ postCount }) => {
  const { student, boardId } = await followerOfNewBoard();
  const id = await post(boardId);
  const device = start(student);
  await device.feed.refresh();
  await updateAnnouncement(server.context, id, { hidden: true });
  await device.feed.refresh();
  expect(shownIds(device)).toEqual([]);

  await updateAnnouncement(server.context, id, { hidden: false });
  await postMany(boardId, postCount);
  await device.feed.refresh();
  await readToEnd(device);

  expect(shownIds(device)).toContain(id);
});

test('the newest 300 are kept unasked, and open after a restart with no network', async () => {
  const { student, boardId } = await followerOfNewBoard();
  const ids = await postMany(boardId, 320, (index) => ({ body: `본문 ${index}` }));
  const device = start(student);
  await device.feed.refresh();
  await pollValue(() => device.copy().items.length).toBe(300);
  await readToEnd(device);
  await device.quit();

  const restarted = start(student, device.disk);
  await restarted.feed.store.restored;
  expect(restarted.requests).toEqual([]);
  expect(shownIds(restarted)).toEqual(ids.slice(0, 300));
  expect(restarted.copy().items.at(-1).body).toBe('본문 20');
});

test.each([
  ['cut short', (text) => text.slice(0, 20)],
  ['of another version', (text) => text.replace('"version":1', '"version":99')],
  ['of another shape', () => '{"version":1,"value":{"id":7}}'],
])('a copy with a post that is %s is dropped and fetched again', async (_, damage) => {
  const { student, boardId } = await followerOfNewBoard();
  const ids = await postMany(boardId, 3);
  const device = start(student);
  await device.feed.refresh();
  await device.quit();
  const key = [...device.disk.keys()].find((each) => each.endsWith(`/feed/${ids[1]}`));
  device.disk.set(key, damage(device.disk.get(key)));

  const restarted = start(student, device.disk);
  await restarted.feed.store.restored;
  expect(restarted.copy()).toBeNull();
  await restarted.feed.refresh();
  expect(shownIds(restarted)).toEqual(ids);
});

test('marks and undos made offline reach the server after a restart, and spare a post behind the pill', async () => {
  const { student, boardId } = await followerOfNewBoard();
  const [, opened] = await postMany(boardId, 3);
  const device = start(student);
  await Promise.all([device.feed.refresh(), device.reads.refresh()]);
  await pollValue(() => unreadCount(device.reads.store.getState(), null)).toBe(3);

  device.network.up = false;
  const waiting = await post(boardId);
  device.reads.markRead(opened);
  const undo = device.reads.markAllRead(null);
  expect(unreadCount(device.reads.store.getState(), null)).toBe(0);
  undo();
  expect(unreadCount(device.reads.store.getState(), null)).toBe(2);
  device.reads.markAllRead(null);
  await device.quit();

  start(student, device.disk);
  await pollValue(async () => (await student.api('GET /unread')).items[0].unreadIds).toEqual([waiting]);
});

test('a read mark that the server refuses does not block later marks', async () => {
  const { student, boardId } = await followerOfNewBoard();
  await post(boardId);
  const device = start(student);
  await Promise.all([device.feed.refresh(), device.reads.refresh()]);

  device.reads.markRead('invalid-id');
  device.reads.markAllRead(null);

  await pollValue(async () => (await student.api('GET /unread')).items[0].unreadIds).toEqual([]);
});

test("a read mark is sent again after a proxy's 404", async () => {
  const { student, boardId } = await followerOfNewBoard();
  const id = await post(boardId);
  const api = vi.fn(student.api);
  const device = start({ ...student, api });
  await device.feed.store.restored;

  api.mockRejectedValueOnce(new ApiError(404, 'unexpected_reply', 'PUT /reads answered 404.'));
  device.reads.markRead(id);
  await pollValue(() => device.requests).toContain('PUT /reads');
  device.resync('reconnected');

  await pollValue(async () => (await student.api('GET /unread')).items[0].unreadIds).toEqual([]);
});
