import { kstDay } from '@kkachi/rules';
import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '../../src/collector/durations';
import { readBoardHealth } from '../../src/collector/operating/boardHealth';
import { post, posts, setUp } from './support/harness';

const idsOf = (list) => list.map(({ id }) => id);

test('a pinned post is one announcement that never moves, and pins on every page do not stop paging', async () => {
  const list = posts(1, 45, (index) => Math.floor(index / 10));
  list[3].pinned = list[30].pinned = true;
  const t = await setUp({ 1: list });
  t.site.skin.pinsOnEveryPage = true;

  await t.check();
  expect(await t.ids()).toEqual(idsOf(list));
  const { revision: _, ...before } = await t.row(31);
  expect(before.pinned).toBe(true);

  list[3].pinned = list[30].pinned = false;
  list[44].pinned = true;
  t.advance(HOUR);
  expect(await t.check()).toEqual({ added: 0, error: null });
  expect(await t.ids()).toEqual(idsOf(list));
  expect(await t.row(31)).toMatchObject({ ...before, pinned: false });
  expect((await t.rows()).filter((row) => row.pinned)).toMatchObject([{ sourceId: '45', edited: false }]);
});

test('a post pinned on page one stays pinned where page two lists it, and makes nothing there news', async () => {
  const list = posts(1, 25, (index) => index);
  list[22].pinned = true;
  const t = await setUp({ 1: list });
  await t.check();
  expect((await t.row(23)).pinned).toBe(true);
  expect((await t.rows()).filter((row) => !row.backfilled)).toEqual([]);
});

test('a check that finds nothing new costs one request and writes no announcement', async () => {
  const t = await setUp({ 1: posts(1, 25), 2: [post(1, 0, { pinned: true })], 3: [] });
  for (const board of ['b1', 'b2', 'b3']) {
    await t.check(board);
    const before = await t.rows(board);
    t.site.requests.length = 0;
    t.advance(4 * MINUTE);

    expect(await t.check(board)).toEqual({ added: 0, error: null });
    expect(t.site.requests).toHaveLength(1);
    expect(await t.rows(board)).toEqual(before);
  }
});

test('checks of one board at the same time store each post once', async () => {
  const t = await setUp({ 1: posts(1, 25) });
  const results = await Promise.all([t.check(), t.check(), t.check()]);
  expect(results.map(({ added }) => added).sort()).toEqual([0, 0, 25]);
  expect(t.site.count(/artclView/)).toBe(25);
});

test('two boards with the same post number give two announcements', async () => {
  const t = await setUp({ 1: [post(7, 0, { title: '수강 신청' })], 2: [post(7, 0, { title: '기숙사 모집' })] });
  await t.workDue();
  expect([(await t.row(7, 'b1')).title, (await t.row(7, 'b2')).title]).toEqual(['수강 신청', '기숙사 모집']);
});

test('session ids, paging parameters and script links all give one plain source address', async () => {
  const t = await setUp({ 1: [post(7)] });
  const links = [
    'href="/bbs/campus/1/7/artclView.do;jsessionid=A1B2?page=3&amp;row=20"',
    `href="#" onclick="jf_viewArtcl('campus', '1', '7')"`,
  ];
  for (const link of links) {
    t.site.misbehave(/artclList/, (response, _, usual) => response.send(usual().replace(/href="[^"]+"/, link)));
    expect((await t.check()).error).toBeNull();
    expect(await t.rows()).toMatchObject([{ sourceUrl: `${t.site.origin()}/bbs/campus/1/7/artclView.do` }]);
  }
});

test('a first collection takes all of page one and then 60 days, under their own dates and as no news', async () => {
  const t = await setUp({ 1: posts(1, 100, (index) => index * 2), 2: posts(1, 30, (index) => 400 + index) });
  await t.workDue();

  const rows = await t.rows('b1');
  expect(rows.map((row) => kstDay(row.postedAt))).toEqual(t.site.boards[1].slice(0, 31).map(({ day }) => day));
  expect(rows.filter((row) => !row.backfilled || row.edited || row.bodyPending)).toEqual([]);
  expect(await t.rows('b2')).toHaveLength(20);
  expect(t.site.count(/artclList/)).toBe(3);

  t.site.boards[2] = [post(99), ...t.site.boards[2].slice(2)];
  await t.check('b2');
  expect((await t.row(99, 'b2')).backfilled).toBe(false);
  expect((await t.row(21, 'b2')).backfilled).toBe(true);
});

test('details are read newest first, across boards', async () => {
  const t = await setUp({ 1: [post(2, 1), post(3, 1), post(5, 4)], 2: [post(1, 0), post(4, 3)] });
  await t.workDue();
  expect(t.site.requests.flatMap(({ url }) => /(\d+)\/artclView/.exec(url)?.[1] ?? []).join()).toBe('1,2,3,4,5');
});

test.each([500, 404])(
  'after an outage no post is missed or misplaced when page two answers %i once',
  async (status) => {
    const t = await setUp({ 1: posts(1, 25, () => 1) });
    await t.check();
    t.site.boards[1].unshift(...posts(100, 45));
    const mend = t.site.misbehave(/page=2/, (response) => response.sendStatus(status));

    expect(await t.check()).toEqual({ added: 20, error: expect.stringContaining(`HTTP ${status}`) });
    mend();
    t.advance(HOUR);
    expect(await t.check()).toEqual({ added: 25, error: null });

    expect(await t.ids()).toEqual(idsOf(t.site.boards[1]));
    expect((await t.rows()).filter((row) => !row.backfilled)).toHaveLength(45);
  },
);

test('a post that appears during an unfinished first collection is news, and the rest are not', async () => {
  const t = await setUp({ 1: posts(1, 30) });
  const mend = t.site.misbehave(/page=2/, (response) => response.sendStatus(500));
  await t.check();
  mend();
  t.site.boards[1].unshift(post(99));
  await t.check();

  expect(await t.ids()).toEqual(idsOf(t.site.boards[1]));
  expect((await t.rows()).filter((row) => !row.backfilled)).toMatchObject([{ sourceId: '99' }]);
});

test('a board that repeats its last page for ever is walked once', async () => {
  const t = await setUp({ 1: posts(1, 5) });
  t.site.misbehave(/page=[2-9]/, (response) => response.redirect('?page=1'));
  expect(await t.check()).toEqual({ added: 5, error: null });
});

test('a redesign, a login wall, a block page and a blank page fail the board and change nothing', async () => {
  const t = await setUp({ 1: [post(1, 0, { pinned: true }), post(2)] });
  await t.check();
  const before = await t.rows();
  const checkedAt = t.context.now();
  t.advance(MINUTE);

  for (const page of ['<ul class="cards"><li>공지</li></ul>', '<p>접근 권한이 없습니다.</p>', '<h1>Blocked</h1>', '']) {
    t.site.misbehave(/artclList/, (response) => response.send(page && `<html><body>${page}</body></html>`));
    await t.check();
    expect(await readBoardHealth(t.context)).toMatchObject([{ state: 'failing', lastSuccessAt: checkedAt }]);
    expect(await t.rows()).toEqual(before);
  }
});

test('a post with only a date is timed when first seen, within that Korean day', async () => {
  const t = await setUp({ 1: [] });
  await t.check();
  t.setTime('2027-03-10T15:10:00Z');
  t.site.boards[1] = [post(3, -400), post(2, -1), post(1, 0)];
  await t.check();

  expect((await t.rows()).map((row) => [row.postedAt.toISOString(), row.postedTimeKnown])).toEqual([
    ['2027-03-10T15:10:00.000Z', false],
    ['2027-03-10T15:10:00.000Z', false],
    ['2027-03-10T14:59:59.999Z', false],
  ]);
});

test('a feed that carries its posts needs no other request, and its edits are seen', async () => {
  const t = await setUp({});
  let text = '첫 안내입니다.';
  t.site.misbehave(/feed\.xml/, (response) =>
    response.type('xml').send(`<rss version="2.0"><channel><title>도서관</title><item><title>휴관 안내</title>
      <link>${t.site.origin()}/news/closed</link><pubDate>Tue, 09 Mar 2027 14:05:00 +0900</pubDate>
      <description>${text}</description></item></channel></rss>`),
  );
  await t.useCatalogue([{ ...t.site.entry(1), engine: 'rss', sourceUrl: `${t.site.origin()}/feed.xml` }]);
  const postedAt = new Date('2027-03-09T14:05:00+09:00');

  await t.check();
  expect(await t.rows()).toMatchObject([
    { body: text, postedAt, postedTimeKnown: true, bodyPending: false, edited: false },
  ]);

  text = '고친 안내입니다.';
  t.advance(DAY / 2);
  await t.check();
  expect(await t.rows()).toMatchObject([{ body: text, postedAt, edited: true }]);
  expect(t.site.count(/news/)).toBe(0);
});
