import { kstTime } from '@kkachi/rules';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '../../src/collector/durations';
import { readBoardHealth } from '../../src/collector/operating/boardHealth';
import { nextSlot } from '../../src/collector/schedule/slots';
import { savedItems } from '../../src/db/schema/saved';
import { post, posts, setUp } from './support/harness';

/** Works through `steps` moves of the clock, and answers with those at which the site was asked for `pattern`. */
const stepsWithRequests = async (t, pattern: RegExp, steps: number, stepMs: number) => {
  const busy = [];
  for (const step of range(1, steps + 1)) {
    const before = t.site.count(pattern);
    t.advance(stepMs);
    await t.workDue();
    if (t.site.count(pattern) > before) busy.push(step);
  }
  return busy;
};

test('a board is checked every 4 minutes from 08:00 to 20:00 in Korea, and every 30 otherwise', () => {
  const midnight = Date.parse('2027-03-10T00:00:00+09:00');
  const checksOfADay = (phase: number) => {
    const slots = [];
    for (let at = nextSlot(new Date(midnight - 1), phase); +at < midnight + DAY; at = nextSlot(at, phase))
      slots.push(at);
    const daytime = slots.filter((at) => kstTime(at) >= '08:00' && kstTime(at) < '20:00');
    expect([daytime.length, slots.length - daytime.length]).toEqual([180, 24]);
    expect(new Set(daytime.slice(1).map((at, index) => at - daytime[index]))).toEqual(new Set([4 * MINUTE]));
  };
  fc.assert(
    fc.property(
      fc.nat(119).map((position) => position / 120),
      checksOfADay,
    ),
    { seed: 4, numRuns: 20 },
  );
});

test('boards take turns within a round', async () => {
  const t = await setUp({ 1: [], 2: [], 3: [], 4: [] });
  await t.workDue();
  for (const board of [2, 3, 4, 1]) {
    t.site.requests.length = 0;
    t.advance(MINUTE);
    await t.workDue();
    expect(t.site.requests).toMatchObject([{ url: expect.stringContaining(`/${board}/artclList`) }]);
  }
});

test('a failing board backs off to once an hour, and recovers by itself', async () => {
  const t = await setUp({ 1: [post(1)] });
  const mend = t.site.misbehave(/artclList/, (response) => response.sendStatus(500));
  await t.workDue();
  expect(await stepsWithRequests(t, /artclList/, 31, 4 * MINUTE)).toEqual([1, 3, 7, 15, 30]);

  mend();
  expect(await stepsWithRequests(t, /artclList/, 16, 4 * MINUTE)).toEqual([14, 15, 16]);
  expect(await readBoardHealth(t.context)).toMatchObject([{ state: 'ok', lastSuccessAt: t.context.now() }]);
});

test('a post is read again less often as it ages', async () => {
  const t = await setUp({ 1: [post(1)] });
  await t.workDue();
  expect(await stepsWithRequests(t, /artclView/, 30, HOUR)).toEqual([1, 2, 3, 5, 8, 12, 18, 27]);
});

test('an old post is read twice a day while its deadline is open', async () => {
  const t = await setUp({ 1: [post(1, 40, { body: '<p>신청 마감: 2027. 3. 11.(목)</p>' })] });
  await t.workDue();
  expect(await stepsWithRequests(t, /artclView/, 12, 6 * HOUR)).toEqual([2, 4]);
});

test('re-reads keep to their budget, and saved and still-open posts come first', async () => {
  const list = posts(1, 70, () => 2);
  list[68].body = '<p>신청 마감: 2027. 3. 26.(금)</p>';
  const t = await setUp({ 1: list });
  await t.check();
  const student = await t.addStudent();
  await t.db
    .insert(savedItems)
    .values({ userId: student.id, announcementId: (await t.row(70)).id, savedAt: t.context.now() });
  t.site.requests.length = 0;

  t.advance(2 * DAY);
  await t.workDue();
  await t.workDue();
  const read = t.site.requests.flatMap(({ url }) => /(\d+)\/artclView/.exec(url)?.[1] ?? []).map(Number);
  expect(new Set(read)).toEqual(new Set([...range(1, 59), 69, 70]));

  t.advance(10 * MINUTE);
  await t.workDue();
  expect(t.site.count(/artclView/)).toBe(70);
});
