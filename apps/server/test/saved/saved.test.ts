import { MAX_SAVED_ITEMS } from '@kkachi/api';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { announcements } from '../../src/db/schema/announcements';
import { savedItems } from '../../src/db/schema/saved';
import { openEventStream } from '../support/eventStream';
import { addAnnouncement, addBoard, updateAnnouncement } from '../support/records';
import { startTestServer } from '../support/testServer';

const NOW = '2027-03-10T12:00:00+09:00';
const OWN_DEADLINE = '2027-03-20T14:59:59.999Z';

let server, boardId, student;
beforeAll(async () => {
  server = await startTestServer();
  boardId = await addBoard(server.context);
});
beforeEach(async () => {
  server.setTime(NOW);
  student = await server.addStudent();
});
afterAll(() => server.stop());

const addPost = (fields = {}) => addAnnouncement(server.context, boardId, fields);
const savePost = (id, body = {}) => student.api('PUT /saved/{id}', { params: { id }, body });
const unsavePost = (id) => student.api('DELETE /saved/{id}', { params: { id } });
const listSaved = async () => (await student.api('GET /saved')).items;
const listSavedTitles = async () => (await listSaved()).map((item) => item.title);
const addSavedPost = async (fields = {}, body = {}) => {
  const id = await addPost(fields);
  await savePost(id, body);
  return id;
};

describe('saving', () => {
  test('is idempotent', async () => {
    const id = await addPost();
    await Promise.all([savePost(id), savePost(id)]);
    expect(await listSaved()).toMatchObject([{ id, saved: true, applied: false, ownDeadlineAt: null }]);
  });

  test('needs no request body', async () => {
    const id = await addPost();
    await student.api('PUT /saved/{id}', { params: { id } });
    expect(await listSaved()).toMatchObject([{ id }]);
  });

  test('keeps the fields that the request omits', async () => {
    const id = await addSavedPost({}, { ownDeadlineAt: OWN_DEADLINE });
    await savePost(id, { applied: true });
    await savePost(id);
    expect(await listSaved()).toMatchObject([{ applied: true, ownDeadlineAt: OWN_DEADLINE }]);
  });

  test('keeps the first savedAt, which decides who is told of a moved deadline', async () => {
    const id = await addSavedPost();
    server.setTime('2027-03-11T12:00:00+09:00');
    await savePost(id, { applied: false });
    const rows = await server.db.select().from(savedItems).where(eq(savedItems.userId, student.id));
    expect(rows).toMatchObject([{ savedAt: new Date(NOW) }]);
  });

  test('is private to the student', async () => {
    const id = await addSavedPost({}, { ownDeadlineAt: OWN_DEADLINE, applied: true });
    const { api } = await server.addStudent();
    expect(await api('GET /saved')).toEqual({ items: [] });
    expect(await api('GET /announcements/{id}', { params: { id } })).toMatchObject({
      saved: false,
      applied: false,
      ownDeadlineAt: null,
      deadlineAt: null,
    });
  });

  test('survives unfollowing the board', async () => {
    await student.api('PUT /subscriptions/{boardId}', { params: { boardId } });
    const id = await addSavedPost();
    await student.api('DELETE /subscriptions/{boardId}', { params: { boardId } });
    expect(await listSaved()).toMatchObject([{ id }]);
  });

  test('an unknown announcement is a 404', async () => {
    await expect(savePost('999999999')).rejects.toMatchObject({ status: 404 });
  });

  test('a hidden announcement is a 404', async () => {
    await expect(savePost(await addPost({ hidden: true }))).rejects.toMatchObject({ status: 404 });
  });
});

describe('an own deadline', () => {
  test('is cleared by null, and the announcement stays saved', async () => {
    const id = await addSavedPost({}, { ownDeadlineAt: OWN_DEADLINE });
    await savePost(id, { ownDeadlineAt: null });
    expect(await listSaved()).toMatchObject([{ id, ownDeadlineAt: null }]);
  });

  test('is the same instant in any UTC offset', async () => {
    await addSavedPost({}, { ownDeadlineAt: '2027-03-20T23:59:59.999+09:00' });
    expect(await listSaved()).toMatchObject([{ ownDeadlineAt: OWN_DEADLINE }]);
  });

  test.each(['tomorrow', '2027-02-30T00:00:00Z', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-09:00'])(
    'of %s is a 400 that names the field',
    async (ownDeadlineAt) => {
      await expect(savePost(await addPost(), { ownDeadlineAt })).rejects.toMatchObject({
        status: 400,
        message: expect.stringContaining('ownDeadlineAt'),
      });
    },
  );
});

describe('unsaving', () => {
  test('is idempotent', async () => {
    const id = await addSavedPost();
    await unsavePost(id);
    await unsavePost(id);
    expect(await listSaved()).toEqual([]);
  });

  test('clears the own deadline and Applied', async () => {
    const id = await addSavedPost({}, { ownDeadlineAt: OWN_DEADLINE, applied: true });
    await unsavePost(id);
    await savePost(id);
    expect(await listSaved()).toMatchObject([{ applied: false, ownDeadlineAt: null }]);
  });

  test("leaves another student's save", async () => {
    const id = await addSavedPost();
    const { api } = await server.addStudent();
    await api('DELETE /saved/{id}', { params: { id } });
    expect(await listSaved()).toMatchObject([{ id }]);
  });
});

describe('the list', () => {
  test('runs from the nearest open deadline, then closed ones, then those with none', async () => {
    await addSavedPost({ title: 'last week', deadlineAt: new Date('2027-03-03T18:00+09:00') });
    await addSavedPost({ title: 'this morning', deadlineAt: new Date('2027-03-10T08:00+09:00') });
    await addSavedPost({ title: 'none' });
    await addSavedPost({ title: 'next week', deadlineAt: new Date('2027-03-17T18:00+09:00') });
    await addSavedPost({ title: 'yesterday', deadlineAt: new Date('2027-03-09T23:59+09:00') });
    expect(await listSavedTitles()).toEqual(['this morning', 'next week', 'yesterday', 'last week', 'none']);
  });

  test('omits an announcement that was taken down', async () => {
    await updateAnnouncement(server.context, await addSavedPost(), { hidden: true });
    expect(await listSaved()).toEqual([]);
  });
});

describe('a "saved" hint', () => {
  const waitForSavedHint = (stream) =>
    vi.waitFor(() => expect(stream.hints()).toContainEqual({ type: 'saved' }), 30_000);

  test.each([
    ['an update', (id) => savePost(id, { applied: true })],
    ['an unsave', unsavePost],
    ['an edit on an unfollowed board', (id) => updateAnnouncement(server.context, id, { title: 'Edited' })],
    ['a takedown on an unfollowed board', (id) => updateAnnouncement(server.context, id, { hidden: true })],
  ])('follows %s', async (_name, changePost) => {
    const id = await addPost();
    await server.db
      .insert(savedItems)
      .values({ userId: student.id, announcementId: Number(id), savedAt: new Date(NOW) });
    const stream = await openEventStream(server.url, student.token);
    await changePost(id);
    await waitForSavedHint(stream);
  });
});

describe('at the limit', () => {
  let savedIds;
  beforeAll(async () => {
    const [template] = await server.db
      .select()
      .from(announcements)
      .where(eq(announcements.id, Number(await addPost())));
    const copies = range(MAX_SAVED_ITEMS).map((index) => ({ ...template, id: undefined, sourceId: `copy-${index}` }));
    savedIds = (await server.db.insert(announcements).values(copies).returning({ id: announcements.id })).map(
      ({ id }) => id,
    );
  });
  beforeEach(async () => {
    await server.db
      .insert(savedItems)
      .values(savedIds.map((announcementId) => ({ userId: student.id, announcementId, savedAt: new Date(NOW) })));
  });

  test('one more save is a 409', async () => {
    await expect(addSavedPost()).rejects.toMatchObject({ status: 409, code: 'too_many_saved' });
  });

  test('a saved announcement can still be updated', async () => {
    await expect(savePost(savedIds[0], { applied: true })).resolves.toBeUndefined();
  });

  test('a takedown frees one slot, which only one of several concurrent saves gets', async () => {
    await updateAnnouncement(server.context, savedIds.at(-1), { hidden: true });
    const ids = await Promise.all(range(4).map(() => addPost()));
    await Promise.allSettled(ids.map((id) => savePost(id)));
    expect(await listSaved()).toHaveLength(MAX_SAVED_ITEMS);
  });
});
