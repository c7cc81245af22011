import { randomUUID } from 'node:crypto';

import { contract, MAX_KEYWORDS, routeKeys } from '@kkachi/api';
import { clientFor } from '@kkachi/server/test/support/testServer.ts';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { backends } from './backends';

const NOW = Date.parse('2027-03-10T12:00:00+09:00');
const UNAUTHORIZED = { status: 401, code: 'unauthorized' };

// Both backends read this clock, so no test depends on the time of day.
vi.setSystemTime(NOW);

const getTimestamp = (dayOffset: number) => new Date(NOW + dayOffset * 86_400_000).toISOString();

describe.each(backends)('$name', ({ startBackend }) => {
  let backend;
  // Each test has its own account, subscribed to its own board.
  let loginName: string;
  let api;
  let boardId: string;

  const signIn = async (name: string) => {
    const body = await backend.issueCredential('kakao', name);
    const reply = await clientFor(backend.apiUrl)('POST /auth/{provider}', { params: { provider: 'kakao' }, body });
    return { ...reply, api: clientFor(backend.apiUrl, reply.token) };
  };
  const addPost = (fields = {}) => backend.addAnnouncement(boardId, fields);
  const listIds = async (key, query = {}) => (await api(key, { query })).items.map((item) => item.id);
  const getAnnouncement = (id: string) => api('GET /announcements/{id}', { params: { id } });
  const putMemo = (announcementId: string, text: string, dayOffset: number) =>
    api('PUT /memos/{announcementId}', {
      params: { announcementId },
      body: { text, updatedAt: getTimestamp(dayOffset) },
    });

  beforeAll(async () => {
    backend = await startBackend();
  }, 60_000);
  afterAll(() => backend.stop(), 60_000);
  beforeEach(async () => {
    loginName = randomUUID();
    ({ api } = await signIn(loginName));
    boardId = await backend.addBoard();
    await api('PUT /subscriptions/{boardId}', { params: { boardId } });
  });

  describe('accounts', () => {
    test('the config and the health check need no session', async () => {
      const publicApi = clientFor(backend.apiUrl);
      await backend.setMinVersions({ ios: '1.10.0' });
      expect(await publicApi('GET /config')).toMatchObject({ minVersionIos: '1.10.0', minVersionAndroid: '0.0.0' });
      expect(await publicApi('GET /health')).toEqual({ status: 'ok' });
    });

    test('a first sign-in creates an account with the default settings', async () => {
      expect(await signIn(randomUUID())).toMatchObject({
        isNew: true,
        user: {
          alertsEnabled: true,
          alertScope: 'saved',
          alertLeadDays: [3, 1, 0],
          nickname: null,
          timezone: 'Asia/Seoul',
        },
      });
    });

    test('a second sign-in returns the same account', async () => {
      expect(await signIn(loginName)).toMatchObject({ isNew: false, user: await api('GET /me') });
    });

    test('sign-out revokes only its own session', async () => {
      const otherSession = await signIn(loginName);
      await api('POST /auth/logout');
      await expect(api('GET /me')).rejects.toMatchObject(UNAUTHORIZED);
      expect(await otherSession.api('GET /me')).toEqual(otherSession.user);
    });

    test('a settings update keeps omitted fields, and sorts and deduplicates lead days', async () => {
      await api('PUT /me/settings', { body: { alertLeadDays: [0, 7, 0] } });
      const user = await api('PUT /me/settings', { body: { alertsEnabled: false } });
      expect(user).toMatchObject({ alertsEnabled: false, alertLeadDays: [7, 0], alertScope: 'saved' });
    });

    test('deletion revokes every session, and the same login gets a new account', async () => {
      const otherSession = await signIn(loginName);
      await api('DELETE /me');
      await expect(otherSession.api('GET /me')).rejects.toMatchObject(UNAUTHORIZED);
      expect(await signIn(loginName)).toMatchObject({ isNew: true });
    });
  });

  describe('errors', () => {
    test('every private route rejects an unknown token', async () => {
      const params = { id: '1', announcementId: '1', boardId };
      for (const key of routeKeys.filter((key) => !contract[key].public)) {
        await expect(clientFor(backend.apiUrl, 'unknown')(key, { params }), key).rejects.toMatchObject(UNAUTHORIZED);
      }
    });

    test('an unknown provider token is an invalid credential', async () => {
      const attempt = api('POST /auth/{provider}', { params: { provider: 'kakao' }, body: { token: 'unknown' } });
      await expect(attempt).rejects.toMatchObject({ status: 401, code: 'invalid_credential' });
    });

    test.each(['cursor', 'limit', 'topics'])('an invalid %s is a 400 that names it', async (field) => {
      const expectedError = { status: 400, message: expect.stringContaining(`query.${field}`) };
      await expect(listIds('GET /announcements', { [field]: 'invalid' })).rejects.toMatchObject(expectedError);
    });

    test.each([
      'PUT /subscriptions/{boardId}',
      'PUT /bells/{boardId}',
      'GET /announcements/{id}',
      'GET /announcements/{id}/copies',
      'PUT /saved/{id}',
      'PUT /memos/{announcementId}',
    ])('%s is a 404 for an unknown id', async (key) => {
      const params = { boardId: 'unknown', id: '999999', announcementId: '999999' };
      const body = contract[key].body && { text: '메모', updatedAt: getTimestamp(0) };
      await expect(api(key, { params, body })).rejects.toMatchObject({ status: 404, code: 'not_found' });
    });
  });

  describe('feed', () => {
    test('a board reports its subscription and its latest post', async () => {
      await addPost({ postedAt: getTimestamp(-2) });
      const board = (await api('GET /boards')).items.find(({ id }) => id === boardId);
      expect(board).toMatchObject({ subscribed: true, active: true, lastPostedAt: getTimestamp(-2) });
    });

    test('pages hold only subscribed boards, newest first', async () => {
      const middleId = await addPost({ postedAt: getTimestamp(-2) });
      const newestId = await addPost({ postedAt: getTimestamp(-1) });
      const oldestId = await addPost({ postedAt: getTimestamp(-3) });
      await backend.addAnnouncement(await backend.addBoard());

      const firstPage = await api('GET /announcements', { query: { limit: 2 } });
      const lastPage = await api('GET /announcements', { query: { limit: 2, cursor: firstPage.nextCursor } });

      expect(firstPage.items).toMatchObject([{ id: newestId }, { id: middleId, sortKey: firstPage.nextCursor }]);
      expect(lastPage).toMatchObject({ items: [{ id: oldestId }], nextCursor: null });
    });

    test("unsubscribing removes a board's posts", async () => {
      await addPost();
      await api('DELETE /subscriptions/{boardId}', { params: { boardId } });
      expect(await listIds('GET /announcements')).toEqual([]);
    });

    test('any one of the selected topics matches', async () => {
      const scholarshipId = await addPost({ topics: ['scholarship', 'academic'] });
      const eventId = await addPost({ topics: ['event'] });
      await addPost({ topics: ['academic'] });
      expect(await listIds('GET /announcements', { topics: ['scholarship', 'event'] })).toEqual([
        eventId,
        scholarshipId,
      ]);
    });

    test('search ignores case and spacing, and needs every term', async () => {
      const id = await addPost({ title: '국가 장학금', body: 'TOEIC 성적' });
      await addPost({ title: '국가 장학금' });
      expect(await listIds('GET /announcements', { q: '국가장학금 toeic' })).toEqual([id]);
      expect(await listIds('GET /announcements', { q: '!?' })).toEqual([]);
    });

    test('the scope "all" searches unsubscribed boards', async () => {
      const id = await backend.addAnnouncement(await backend.addBoard(), { title: '기숙사 입사' });
      expect(await listIds('GET /announcements', { q: '기숙사' })).toEqual([]);
      expect(await listIds('GET /announcements', { q: '기숙사', scope: 'all' })).toEqual([id]);
    });

    test('changes are complete only from a known revision', async () => {
      await addPost();
      const { revision, complete } = await api('GET /changes');
      const id = await addPost();
      expect(complete).toBe(false);
      expect(await api('GET /changes', { query: { since: revision } })).toMatchObject({
        items: [{ id }],
        complete: true,
      });
    });

    test('open deadlines are paged nearest first, with a count for this week', async () => {
      const laterId = await addPost({ deadlineAt: getTimestamp(8) });
      const nearerId = await addPost({ deadlineAt: getTimestamp(7) });
      await addPost({ deadlineAt: getTimestamp(-1) });
      await addPost();

      const firstPage = await api('GET /deadlines', { query: { limit: 1 } });

      expect(firstPage).toMatchObject({ items: [{ id: nearerId }], closingThisWeek: 1 });
      expect(await listIds('GET /deadlines', { cursor: firstPage.nextCursor })).toEqual([laterId]);
    });
  });

  describe('read state', () => {
    test('a new subscription leaves only the last day unread', async () => {
      await api('DELETE /subscriptions/{boardId}', { params: { boardId } });
      await addPost({ postedAt: getTimestamp(-2) });
      const recentId = await addPost();
      await api('PUT /subscriptions/{boardId}', { params: { boardId } });
      expect((await api('GET /unread')).items).toMatchObject([{ boardId, unreadIds: [recentId] }]);
    });

    test('a read announcement leaves the unread feed', async () => {
      const [readId, unreadId] = [await addPost(), await addPost()];
      await api('PUT /reads', { body: { ids: [readId] } });
      expect(await listIds('GET /announcements', { unread: true })).toEqual([unreadId]);
    });

    test('marking all read can be undone', async () => {
      const id = await addPost();
      const { items, latestArrival } = await api('GET /unread');

      await api('PUT /reads/through', { body: { items: [{ boardId, readThrough: latestArrival }] } });
      expect(await getAnnouncement(id)).toMatchObject({ read: true });

      await api('PUT /reads/through', { body: { items: [{ ...items[0], undoing: latestArrival }] } });
      expect(await getAnnouncement(id)).toMatchObject({ read: false });
    });
  });

  describe('saved items', () => {
    test('the list runs from open deadlines to closed ones to none', async () => {
      const expectedIds = [];
      for (const deadlineAt of [getTimestamp(1), getTimestamp(5), getTimestamp(-1), null]) {
        const id = await addPost({ deadlineAt });
        await api('PUT /saved/{id}', { params: { id } });
        expectedIds.push(id);
      }
      expect(await listIds('GET /saved')).toEqual(expectedIds);
    });

    test('a second save keeps omitted fields', async () => {
      const id = await addPost();
      await api('PUT /saved/{id}', { params: { id }, body: { ownDeadlineAt: getTimestamp(2) } });
      await api('PUT /saved/{id}', { params: { id }, body: { applied: true } });
      expect(await getAnnouncement(id)).toMatchObject({ saved: true, applied: true, ownDeadlineAt: getTimestamp(2) });
    });

    test('unsaving clears the saved fields', async () => {
      const id = await addPost();
      await api('PUT /saved/{id}', { params: { id }, body: { applied: true } });
      await api('DELETE /saved/{id}', { params: { id } });
      expect(await getAnnouncement(id)).toMatchObject({ saved: false, applied: false });
    });
  });

  describe('memos', () => {
    test('the latest updatedAt wins', async () => {
      const id = await addPost();
      const newerMemo = await putMemo(id, 'newer', -1);
      expect(await putMemo(id, 'older', -2)).toEqual(newerMemo);
      expect((await api('GET /memos')).items).toEqual([newerMemo]);
    });

    test('a future updatedAt is clamped to the server time', async () => {
      expect(await putMemo(await addPost(), '메모', 1)).toMatchObject({ updatedAt: getTimestamp(0) });
    });

    test('blank text leaves a tombstone', async () => {
      const [keptId, deletedId] = [await addPost(), await addPost()];
      await putMemo(keptId, '메모', -2);
      await putMemo(deletedId, '메모', -2);
      await putMemo(deletedId, ' \n', -1);
      expect((await api('GET /memos')).tombstones).toMatchObject([{ announcementId: deletedId, text: '' }]);
      expect(await listIds('GET /memos/announcements')).toEqual([keptId]);
    });

    test('another account cannot read a memo', async () => {
      await putMemo(await addPost(), '메모', -1);
      const otherAccount = await signIn(randomUUID());
      expect((await otherAccount.api('GET /memos')).items).toEqual([]);
    });
  });

  describe('alerts', () => {
    test('a new device has no alerts', async () => {
      await api('PUT /device', { body: { token: randomUUID(), platform: 'ios' } });
      await api('POST /alerts/receipts', { body: { ids: [] } });
      expect(await api('GET /alerts')).toEqual({ now: getTimestamp(0), quiet: false, due: [], planned: [] });
    });

    test('a bell is listed until it is turned off', async () => {
      await api('PUT /bells/{boardId}', { params: { boardId } });
      expect((await api('GET /watches')).bells).toEqual([boardId]);
      await api('DELETE /bells/{boardId}', { params: { boardId } });
      expect((await api('GET /watches')).bells).toEqual([]);
    });

    test('a bell needs a subscription', async () => {
      const attempt = api('PUT /bells/{boardId}', { params: { boardId: await backend.addBoard() } });
      await expect(attempt).rejects.toMatchObject({ status: 409, code: 'not_followed' });
    });

    test('keywords with the same terms are one record', async () => {
      const { id } = await api('PUT /keywords', { body: { text: 'AI 인턴' } });
      await api('PUT /keywords', { body: { text: '인턴 ai', scope: 'all' } });
      expect((await api('GET /watches')).keywords).toEqual([{ id, text: '인턴 ai', scope: 'all' }]);
      await api('DELETE /keywords/{id}', { params: { id } });
      expect((await api('GET /watches')).keywords).toEqual([]);
    });

    test('a keyword over the limit is rejected', async () => {
      for (let index = 0; index < MAX_KEYWORDS; index++) await api('PUT /keywords', { body: { text: `term${index}` } });
      const attempt = api('PUT /keywords', { body: { text: 'extra' } });
      await expect(attempt).rejects.toMatchObject({ status: 409, code: 'too_many_keywords' });
    });
  });
});
