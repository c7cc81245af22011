import { expect, test } from 'vitest';

import { DAY } from '../../src/collector/durations';
import { boards, subscriptions } from '../../src/db/schema/boards';
import { post, posts, setUp } from './support/harness';

test('a board that is renamed and moved keeps its id, subscribers and posts, at their new addresses', async () => {
  const list = posts(1, 25, (index) => index).map((each) => ({ ...each, body: '<a href="/apply">신청</a>' }));
  const t = await setUp({ 1: list });
  await t.workDue();
  const before = await t.rows();
  const student = await t.addStudent();
  await t.db.insert(subscriptions).values({ userId: student.id, boardId: 'b1', createdAt: t.context.now() });

  t.site.boards[9] = [post(99), ...list];
  await t.useCatalogue([{ ...t.site.entry(9, 'new.campus.test'), id: 'b1', name: '새 이름' }]);
  await t.workDue();

  const [added, ...kept] = await t.rows();
  expect(added).toMatchObject({ sourceId: '99', backfilled: false });
  const moved = expect.stringContaining('new.campus.test');
  expect(kept).toMatchObject(before.map(({ id }) => ({ id, sourceUrl: moved, body: moved, edited: false })));
  expect((await student.api('GET /boards')).items).toMatchObject([{ id: 'b1', name: '새 이름', subscribed: true }]);
});

test('a move that renumbers the posts neither doubles nor overwrites any', async () => {
  const [first, second, third] = posts(1, 3, (index) => index + 1);
  const t = await setUp({ 1: [first, second, third] });
  await t.workDue();
  const before = await t.rows();

  t.site.boards[9] = [post(3, 0, { title: '새 누리집 안내' }), { ...first, id: 2 }, { ...second, id: 1 }];
  await t.useCatalogue([{ ...t.site.entry(9), id: 'b1' }]);
  await t.workDue();

  const rows = await t.rows();
  expect(rows).toMatchObject([{ title: '새 누리집 안내' }, ...before.map(({ id, title }) => ({ id, title }))]);
  expect(rows[1].sourceUrl).toContain('/9/2/artclView.do');
});

test('a board that leaves the catalogue is inactive and keeps its posts, and catches up when it returns', async () => {
  const t = await setUp({ 1: [post(1)], 2: [post(1)], 3: [] });
  await t.workDue();
  await t.useCatalogue([{ ...t.site.entry(2), active: false }, t.site.entry(3)]);
  t.site.boards[1].unshift(post(2));
  t.site.requests.length = 0;
  t.advance(DAY);
  await t.workDue();

  expect(t.site.count(/campus\/[12]\//)).toBe(0);
  expect((await t.db.select().from(boards).orderBy(boards.id)).map(({ active }) => active)).toEqual([
    false,
    false,
    true,
  ]);
  expect(await t.ids()).toEqual([1]);

  await t.useCatalogue([t.site.entry(1)]);
  await t.workDue();
  expect(await t.ids()).toEqual([2, 1]);
});

test('a catalogue with a mistake changes nothing', async () => {
  const t = await setUp({ 1: [], 2: [] });
  const before = await t.db.select().from(boards);
  const mistaken = [
    { ...t.site.entry(1), name: '새 이름' },
    { ...t.site.entry(3), category: 'club' },
  ];
  await expect(t.useCatalogue(mistaken)).rejects.toThrow(/b3[^]*category/);
  expect(await t.db.select().from(boards)).toEqual(before);
});
