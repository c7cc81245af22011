import { foldForSearch, searchTerms } from '@kkachi/rules';
import { orderBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { addFollower } from '../support/follower';
import { addAnnouncement, addBoard } from '../support/records';
import { startTestServer } from '../support/testServer';

let server;
// The locale that knows least about Korean.
beforeAll(
  async () =>
    void (server = await startTestServer({ databaseOptions: `template template0 encoding 'UTF8' locale 'C'` })),
);
afterAll(() => server.stop());

const post = (boardId, fields) => addAnnouncement(server.context, boardId, fields);

describe('one notice', () => {
  let student, id;
  beforeAll(async () => {
    student = await addFollower(server);
    const poster = {
      imageId: 'a',
      sourceUrl: 'https://campus.example/a.png',
      copied: false,
      width: 800,
      height: 900,
      text: '펭귄 탐사대',
    };
    id = await post(student.boards[0], {
      title: '국가장학금 신청',
      body: 'TOEIC 응시료\n100% 지원 𠀀',
      posters: [poster],
    });
  });

  test.each([
    '장학',
    '금',
    '국가 장학금',
    '장학금신청',
    '지원 국가',
    'toeic',
    'ＴＯＥＩＣ',
    '100%',
    '장학'.normalize('NFD'),
    '펭귄탐사',
    '𠀀',
    ' ',
  ])('is found by %j', async (q) => expect(await student.feed({ q })).toEqual([id]));

  test.each(['장학 기숙사', '학장', '신청toeic', '𠀁', '%', '_', '?!', `'); --`, '\\'])(
    'is not found by %j',
    async (q) => expect(await student.feed({ q })).toEqual([]),
  );
});

test('finds what a plain scan finds, page by page', { timeout: 180_000 }, async () => {
  const text = (maxLength) =>
    fc.string({
      unit: fc.constantFrom(...'장학금휴aAＡ1%  ', '𠀀', '학'.normalize('NFD')),
      minLength: 1,
      maxLength,
      size: 'max',
    });
  const anyTopics = (minLength) => fc.subarray(['event', 'academic', 'exchange'], { minLength });
  const anyPost = fc.record({
    board: fc.nat(2),
    title: text(6),
    body: text(30),
    topics: anyTopics(1),
    age: fc.nat(30),
  });

  const { api, boards: followed } = await addFollower(server, 2);
  const boards = [...followed, await addBoard(server.context)];
  const posts = [];
  for (const { board, age, ...fields } of fc.sample(anyPost, { seed: 7, numRuns: 120, unbiased: true })) {
    // From this hour to three years ago, so that every period of the index is used.
    const postedAt = new Date(server.context.now() - age ** 3 * 3_600_000);
    posts.push({
      ...fields,
      age,
      board: boards[board],
      id: Number(await post(boards[board], { ...fields, postedAt })),
    });
  }

  const scan = ({ q, scope, topics }) =>
    orderBy(posts, ['age', 'id'], ['asc', 'desc'])
      .filter((post) => scope === 'all' || followed.includes(post.board))
      .filter((post) => topics.length === 0 || topics.some((topic) => post.topics.includes(topic)))
      .filter((post) =>
        searchTerms(q).every((term) => [post.title, post.body].some((part) => foldForSearch(part).includes(term))),
      )
      .map((post) => String(post.id));

  let hits = 0;
  const anyQuery = fc.record({
    q: text(5).filter((q) => searchTerms(q).length > 0),
    scope: fc.constantFrom('subscribed', 'all'),
    topics: anyTopics(0),
    limit: fc.integer({ min: 4, max: 40 }),
  });
  const property = fc.asyncProperty(anyQuery, async (query) => {
    const found = [];
    for (let cursor; cursor !== null;) {
      const page = await api('GET /announcements', { query: { ...query, cursor } });
      found.push(...page.items.filter((item) => boards.includes(item.boardId)).map(({ id }) => id));
      cursor = page.nextCursor;
    }
    hits += found.length;
    expect(found).toEqual(scan(query));
  });
  await fc.assert(property, { seed: 7, numRuns: 100 });
  expect(hits).toBeGreaterThan(1000);
});
