import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { openEventStream } from '../support/eventStream';
import { addAnnouncement, addBoard, updateAnnouncement } from '../support/records';
import { startTestServer } from '../support/testServer';

const SERVER_TIME_MS = Date.parse('2027-03-10T03:00:00Z');
const FAR_FUTURE = '2099-01-01T00:00:00.000Z';

const server = await startTestServer();
const boardId = await addBoard(server.context);
afterAll(server.stop);
beforeEach(() => server.setTime(SERVER_TIME_MS));

const getTimestamp = (offsetSeconds: number) => new Date(SERVER_TIME_MS + offsetSeconds * 1_000).toISOString();

const createFixture = async () => {
  const student = await server.addStudent();
  const announcementId = await addAnnouncement(server.context, boardId);
  return {
    ...student,
    announcementId,
    putMemo: (text: string, updatedAt = getTimestamp(0)) =>
      student.api('PUT /memos/{announcementId}', { params: { announcementId }, body: { text, updatedAt } }),
    listTexts: async () => (await student.api('GET /memos')).items.map((memo) => memo.text),
  };
};

test('stores text unchanged', async () => {
  const { putMemo, listTexts } = await createFixture();
  const text = ` 성적증명서 🐦\r\n<b>'); drop table memos; --\\ `;
  await putMemo(text);
  expect(await listTexts()).toEqual([text]);
});

test("the list carries the server's time", async () => {
  const { api } = await createFixture();
  expect(await api('GET /memos')).toEqual({ items: [], tombstones: [], serverTime: getTimestamp(0) });
});

test('a later edit replaces the memo and keeps its id', async () => {
  const { putMemo } = await createFixture();
  const first = await putMemo('first', getTimestamp(-20));
  expect(await putMemo('second', getTimestamp(-10))).toEqual({
    ...first,
    text: 'second',
    updatedAt: getTimestamp(-10),
  });
});

test.each([
  ['an earlier', getTimestamp(-20)],
  ['an equal', getTimestamp(-10)],
  ['an earlier Korean-time', '2027-03-10T11:59:00+09:00'],
])('an edit with %s timestamp is answered with the stored memo', async (_name, updatedAt) => {
  const { putMemo } = await createFixture();
  const stored = await putMemo('stored', getTimestamp(-10));
  expect(await putMemo('stale', updatedAt)).toEqual(stored);
});

test.each(['', ' \n\u3000'])('blank text %j replaces the memo with a tombstone', async (text) => {
  const { api, putMemo } = await createFixture();
  await putMemo('memo', getTimestamp(-10));
  await putMemo(text);
  expect(await api('GET /memos')).toMatchObject({ items: [], tombstones: [{ text: '', updatedAt: getTimestamp(0) }] });
});

test('an edit older than a deletion does not recreate the memo', async () => {
  const { putMemo, listTexts } = await createFixture();
  await putMemo('', getTimestamp(-10));
  await putMemo('stale', getTimestamp(-20));
  expect(await listTexts()).toEqual([]);
});

test('the latest of concurrent edits wins', async () => {
  const { putMemo, listTexts } = await createFixture();
  await Promise.all([5, 2, 8, 1, 9, 3, 7].map((age) => putMemo(`${age} s old`, getTimestamp(-age))));
  expect(await listTexts()).toEqual(['1 s old']);
});

test("clamps a future timestamp to the server's time", async () => {
  const { putMemo } = await createFixture();
  expect(await putMemo('fast clock', FAR_FUTURE)).toMatchObject({ text: 'fast clock', updatedAt: getTimestamp(0) });
});

test('clamps a timestamp before 1970 to the Unix epoch', async () => {
  const { putMemo } = await createFixture();
  expect((await putMemo('slow clock', '0020-01-01T00:00:00Z')).updatedAt).toBe('1970-01-01T00:00:00.000Z');
});

test('a clamped edit is stored as later than the version that it replaces', async () => {
  const { putMemo } = await createFixture();
  await putMemo('first');
  expect(await putMemo('second', FAR_FUTURE)).toMatchObject({ text: 'second', updatedAt: getTimestamp(0.001) });
});

test('a retry of a clamped edit keeps its first timestamp', async () => {
  const { putMemo } = await createFixture();
  const stored = await putMemo('fast clock', FAR_FUTURE);
  server.setTime(getTimestamp(10));
  expect(await putMemo('fast clock', FAR_FUTURE)).toEqual(stored);
});

test('a retry of a clamped edit does not overwrite a later edit', async () => {
  const { putMemo, listTexts } = await createFixture();
  await putMemo('fast clock', FAR_FUTURE);
  server.setTime(getTimestamp(10));
  await putMemo('correct clock', getTimestamp(5));
  await putMemo('fast clock', FAR_FUTURE);
  expect(await listTexts()).toEqual(['correct clock']);
});

test('accepts 2,000 emoji', async () => {
  const { putMemo } = await createFixture();
  expect((await putMemo('🐦'.repeat(2_000))).text).toBe('🐦'.repeat(2_000));
});

test('rejects 2,001 characters and names the limit', async () => {
  const { putMemo } = await createFixture();
  await expect(putMemo('가'.repeat(2_001))).rejects.toMatchObject({
    status: 400,
    message: 'body.text: must be at most 2000 characters',
  });
});

test('rejects a memo on an unknown announcement', async () => {
  const { api } = await createFixture();
  const request = { params: { announcementId: '999999' }, body: { text: 'memo', updatedAt: getTimestamp(0) } };
  await expect(api('PUT /memos/{announcementId}', request)).rejects.toMatchObject({ status: 404 });
});

test('accepts an edit that was queued before a takedown', async () => {
  const { announcementId, putMemo } = await createFixture();
  await updateAnnouncement(server.context, announcementId, { hidden: true });
  expect((await putMemo('queued')).text).toBe('queued');
});

test('lists an announcement only while it has a memo', async () => {
  const { api, announcementId, putMemo } = await createFixture();
  await putMemo('memo', getTimestamp(-10));
  expect((await api('GET /memos/announcements')).items).toMatchObject([{ id: announcementId }]);
  await putMemo('');
  expect((await api('GET /memos/announcements')).items).toEqual([]);
});

test("an edit sends a hint to the student's devices", async () => {
  const { token, putMemo } = await createFixture();
  const stream = await openEventStream(server.url, token);
  await putMemo('memo');
  await vi.waitFor(() => expect(stream.hints()).toEqual([{ type: 'memos' }]), 30_000);
});
