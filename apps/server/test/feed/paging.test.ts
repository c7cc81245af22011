import { orderBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { addFollower } from '../support/follower';
import { addAnnouncement } from '../support/records';
import { startTestServer } from '../support/testServer';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const anyPost = fc.record({
  board: fc.nat(2),
  msAgo: fc.constantFrom(0, 0, 0, 1, 86_400_000, 86_400_000, 40 * 86_400_000, 900 * 86_400_000),
  tieKey: fc.constantFrom(0, 0, 9, 10, 2 ** 52),
});
const anyView = fc.constantFrom({}, {}, { topics: ['other'] }, { q: '공지' }, { unread: true });

test('paging while posts arrive gives every earlier post once and in order', { timeout: 180_000 }, async () => {
  const property = fc.asyncProperty(
    fc.array(anyPost, { minLength: 5, maxLength: 20 }),
    fc.array(anyPost, { minLength: 1, maxLength: 6 }),
    fc.integer({ min: 1, max: 6 }),
    anyView,
    async (initial, arrivals, limit, view) => {
      const { api, boards } = await addFollower(server, 3);
      const publish = async (post) => {
        const fields = { postedAt: new Date(server.context.now() - post.msAgo), tieKey: post.tieKey };
        return { ...post, id: Number(await addAnnouncement(server.context, boards[post.board], fields)) };
      };
      const existing = await Promise.all(initial.map(publish));

      const seen = [];
      for (let page = 0, cursor; cursor !== null; page++) {
        const reply = await api('GET /announcements', { query: { ...view, limit, cursor } });
        seen.push(...reply.items);
        cursor = reply.nextCursor;
        if (arrivals[page]) await publish(arrivals[page]);
      }

      const expected = orderBy(existing, ['msAgo', 'tieKey', 'id'], ['asc', 'desc', 'desc']).map(({ id }) =>
        String(id),
      );
      expect(seen.map(({ id }) => id).filter((id) => expected.includes(id))).toEqual(expected);
      const sortKeys = seen.map((item) => item.sortKey);
      expect(sortKeys).toEqual([...new Set(sortKeys)].sort().reverse());
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 25 });
});
