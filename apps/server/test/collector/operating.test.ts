import { expect, test } from 'vitest';

import { DAY, HOUR } from '../../src/collector/durations';
import { boards } from '../../src/db/schema/boards';
import { runOpsCommand } from '../support/runOpsCommand';
import { post, posts, setUp } from './support/harness';
import { listPage } from './support/k2webPages';

test('collect stores every board that answers, shows its progress, and names the one that does not', async () => {
  const t = await setUp({ 1: posts(1, 3), 2: [] });
  t.site.misbehave(/\/2\/artclList/, (response) => response.sendStatus(502));
  const { stdout, stderr, exitCode } = await runOpsCommand(['collect'], t);

  expect(exitCode).toBe(1);
  expect(stderr).toBe('Failing: b2');
  for (const line of [/\[\d\/2] b1: 3 new/, /b2: .* HTTP 502/, /Reading posts: 1 of 3/]) {
    expect(stdout).toMatch(line);
  }
  expect((await t.rows()).map((row) => row.bodyPending)).toEqual([false, false, false]);
  expect(await runOpsCommand(['collect', '--board', ' B1 '], t)).toEqual({
    exitCode: 0,
    stderr: '',
    stdout: '[1/1] b1: 0 new\nNew posts: 0.',
  });
  expect(await runOpsCommand(['collect', '--board', 'b7'], t)).toMatchObject({
    exitCode: 1,
    stderr: 'The catalogue has no board "b7".',
  });
});

test('a dry run shows what a new entry would store, and stores nothing', async () => {
  const t = await setUp({ 1: [] });
  t.site.boards[2] = [post(5, 1, { title: '교내 장학생 모집', body: '<p>신청 마감: 2027. 3. 20.(토)</p>' })];
  await t.writeCatalogue([t.site.entry(2)]);
  const { stdout, stderr, exitCode } = await runOpsCommand(['collect', '--board', 'b2', '--dry-run'], t);

  expect(exitCode).toBe(0);
  expect(stderr).toBe('');
  expect(stdout).toMatch(/new +2027-03-09 #5 교내 장학생 모집\n +deadline 2027-03-20, topics scholarship/);
  expect(await t.db.select().from(boards)).toMatchObject([{ id: 'b1', active: true }]);
  expect(await t.rows('b2')).toEqual([]);
});

test("status shows each board's last success, last new post and error, and fails when a board does", async () => {
  const t = await setUp({ 1: [post(1, 2)], 2: [] });
  await t.workDue();
  const healthy = await runOpsCommand(['status'], t);
  expect(healthy.exitCode).toBe(0);
  expect(healthy.stdout).toMatch(/b1 .* ok .* 2027-03-10 12:00 .* 2027-03-08.*\n.*b2 .* ok .* never/);

  t.advance(HOUR);
  expect(await runOpsCommand(['status'], t)).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('Is a worker running?'),
  });

  t.site.misbehave(/\/2\/artclList/, (response) => response.sendStatus(403));
  await t.workDue();
  const { stdout, stderr, exitCode } = await runOpsCommand(['status'], t);
  expect(exitCode).toBe(1);
  expect(stderr).toBe('Failing: b2');
  expect(stdout).toMatch(/b1 .* ok .* 13:00.*\n.*b2 .* failing .* 12:00[^]*403/);
});

test('status notices a board whose list can be read and whose posts cannot', async () => {
  const t = await setUp({ 1: posts(1, 3) });
  t.site.misbehave(/artclView/, (response) => response.send('<html><main>새 디자인</main></html>'));
  await t.workDue();
  expect(await runOpsCommand(['status'], t)).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('posts cannot be read'),
  });
});

test('a hidden post stays down through edits, and on any other board that lists it', async () => {
  const t = await setUp({ 1: posts(1, 2), 2: [], 3: [] });
  const combine = (board) => t.site.misbehave(board, (response) => response.send(listPage(1, t.site.boards[1], 1)));
  combine(/\/2\/artclList/);
  await t.workDue();
  const id = String((await t.row(1)).id);

  const { stdout } = await runOpsCommand(['hide', id], t);
  expect(stdout.match(/^Hid \d+ on b[12]: 1번 공지$/gm)).toHaveLength(2);
  t.site.boards[1][0].title = '고친 제목';
  combine(/\/3\/artclList/);
  t.advance(DAY);
  await t.workDue();

  for (const board of ['b1', 'b2', 'b3']) expect((await t.rows(board)).map((row) => row.hidden)).toEqual([true, false]);
  const { api } = await t.addStudent();
  await expect(api('GET /announcements/{id}', { params: { id } })).rejects.toMatchObject({ status: 404 });
});

test('hide takes a source address in any form that the site shares it, and can be undone', async () => {
  const t = await setUp({ 1: [post(1), post(11)] });
  await t.check();
  const path = '/bbs/campus/1/1/artclView.do';
  const framed = encodeURIComponent(btoa(`fnct1|@@|${encodeURIComponent(`${path}?page=2`)}`));
  const hidden = async () => (await t.rows()).map((row) => row.hidden);

  for (const address of [
    ` HTTPS://cse.campus.test${path}?layout=unknown `,
    `${t.site.origin()}/campus/7/subview.do?enc=${framed}`,
  ]) {
    await runOpsCommand(['hide', address], t);
    expect(await hidden()).toEqual([true, false]);
    await runOpsCommand(['hide', '--undo', address], t);
    expect(await hidden()).toEqual([false, false]);
  }
  expect(await runOpsCommand(['hide', '999'], t)).toMatchObject({
    exitCode: 1,
    stderr: 'No announcement has the id 999.',
  });
  expect((await runOpsCommand(['hide', `https://other.test${path}`], t)).stderr).toContain(
    'No announcement comes from',
  );
  expect((await runOpsCommand(['hide', '장학'], t)).stderr).toContain('neither an announcement id nor an address');
});
