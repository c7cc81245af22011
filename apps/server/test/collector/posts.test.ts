import { kstDay } from '@kkachi/rules';
import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '../../src/collector/durations';
import { readBoardHealth } from '../../src/collector/operating/boardHealth';
import { post, posts, setUp } from './support/harness';

test('an edit moves updatedAt and the deadline but not postedAt, and a view count is no edit', async () => {
  const notice = post(1, 0, { body: '<p>신청 마감: 2027. 3. 20.(토)</p>' });
  const t = await setUp({ 1: [notice] });
  await t.check();
  const before = await t.row(1);
  expect([before.edited, kstDay(before.deadlineAt)]).toEqual([false, '2027-03-20']);

  t.advance(HOUR);
  await t.workDue();
  expect(t.site.count(/artclView/)).toBe(2);
  expect(await t.row(1)).toEqual(before);

  notice.body = '<p>신청 마감: 2027. 3. 26.(금)</p>';
  t.advance(HOUR);
  await t.workDue();
  const after = await t.row(1);
  expect(after).toMatchObject({ edited: true, updatedAt: t.context.now(), postedAt: before.postedAt });
  expect(kstDay(after.deadlineAt)).toBe('2027-03-26');
});

test('a title changed on the list is an edit at the next check', async () => {
  const t = await setUp({ 1: [post(1, 30)] });
  await t.check();
  t.site.boards[1][0].title = '(기간 연장) 1번 공지';
  await t.check();
  expect(await t.rows()).toMatchObject([{ title: '(기간 연장) 1번 공지', edited: true }]);
});

test('a removed post is gone after two answers, keeps its text, and is back when it returns', async () => {
  const list = posts(1, 3, () => 20);
  const t = await setUp({ 1: list });
  await t.check();

  t.site.boards[1] = [list[0], list[2]];
  await t.check();
  expect((await t.row(2)).sourceGone).toBe(false);
  t.advance(5 * MINUTE);
  await t.workDue();
  expect(await t.row(2)).toMatchObject({ sourceGone: true, body: '2번 글의 본문입니다.', updatedAt: t.context.now() });

  t.site.boards[1] = list;
  await t.check();
  expect(await t.row(2)).toMatchObject({ sourceGone: false, edited: false });
});

test('a 404 counts as removal, and a 5xx, a dropped connection or a block page never does', async () => {
  const t = await setUp({ 1: [post(1)] });
  await t.check();
  const before = await t.row(1);
  const answerTwice = async (act) => {
    t.site.misbehave(/artclView/, act);
    await t.reread(1);
    await t.reread(1);
    return t.row(1);
  };

  expect(await answerTwice((response) => response.sendStatus(503))).toEqual(before);
  expect(await answerTwice((response) => response.destroy())).toEqual(before);
  expect(await answerTwice((response) => response.send('<html><h1>Blocked</h1></html>'))).toEqual(before);
  expect(await answerTwice((response) => response.sendStatus(404))).toMatchObject({ sourceGone: true });
});

test('repeated timeouts never mark a post as removed', async () => {
  const t = await setUp({ 1: [post(1)] });
  await t.check();
  const expected = await t.row(1);
  t.site.misbehave(/artclView/, () => {});
  t.context.fetchPolicy.pageTimeoutMs = 50;

  expect(await t.reread(1)).toContain('took over');
  expect(await t.reread(1)).toContain('took over');
  expect(await t.row(1)).toEqual(expected);
});

test('a post whose page fails is listed from its row and filled in later, which is no edit', async () => {
  const t = await setUp({ 1: posts(1, 3) });
  const mend = t.site.misbehave(/\/2\/artclView/, (response) => response.sendStatus(500));
  await t.workDue();
  const rows = await t.rows();
  expect(rows.map((row) => row.bodyPending)).toEqual([false, true, false]);
  expect(await readBoardHealth(t.context)).toMatchObject([{ state: 'ok' }]);

  mend();
  t.advance(MINUTE);
  await t.workDue();
  const { updatedAt } = rows[1];
  expect(await t.row(2)).toMatchObject({ body: '2번 글의 본문입니다.', bodyPending: false, edited: false, updatedAt });
});

test('a body behind a login stops being awaited, and one behind an outage does not', async () => {
  const t = await setUp({ 1: posts(1, 2) });
  t.site.misbehave(/\/1\/artclView/, (response) => response.send('<html><p>접근 권한이 없습니다.</p></html>'));
  t.site.misbehave(/\/2\/artclView/, (response) => response.sendStatus(502));
  for (let hours = 0; hours < 8; hours++) {
    await t.workDue();
    t.advance(HOUR);
  }
  expect((await t.rows()).map((row) => row.bodyPending)).toEqual([false, true]);
});

test.each([
  ['its header', 'text/html; charset=euc-kr', ''],
  ['a meta tag', 'text/html', '<meta http-equiv="Content-Type" content="text/html; charset=euc-kr">'],
])('a page in EUC-KR, declared in %s, is read as Korean', async (_, contentType, meta) => {
  const t = await setUp({ 1: [post(1, 0, { title: 'WORD', body: '<p>WORD</p>' })] });
  t.site.misbehave(/artcl/, (response, _, usual) => {
    const html = usual()
      .replace(/[가-힣]/g, '')
      .replace('<head>', `<head>${meta}`)
      .replaceAll('WORD', '\xc0\xe5\xc7\xd0\xb1\xdd');
    response.setHeader('content-type', contentType).end(Buffer.from(html, 'latin1'));
  });
  await t.check();
  expect(await t.rows()).toMatchObject([{ title: '장학금', body: '장학금' }]);
});

test('a body pasted from a word processor keeps its words, lines, rows and links, but no student number', async () => {
  const body = `<p><span>장</span><span>학</span><span>생</span> 명단<br>학번 202412345</p>
    <table><tr><td><p>장소</p></td><td><p>학생회관</p></td></tr></table><a href="https://forms.example/a">신청서</a>`;
  const t = await setUp({ 1: [post(1, 0, { body })] });
  await t.check();

  const row = await t.row(1);
  expect(row.body).toMatch(/^장학생 명단\n학번 .+\n+장소.+학생회관\n+신청서.+https:\/\/forms\.example\/a/);
  expect(JSON.stringify(row)).not.toContain('202412345');
});
