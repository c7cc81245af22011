import { expect, test } from 'vitest';

import { runOpsCommand } from '../support/runOpsCommand';

const NOTICE = {
  id: 'a',
  board: '공지',
  title: '푸른솔 장학생 모집',
  body: '제출기한: 3. 19.(금) 17:00',
  postedAt: '2027-03-02',
};
const EXPECTED_LINE = JSON.stringify({
  id: 'a',
  deadline: '2027-03-19',
  deadlineTime: '17:00',
  evidence: '제출기한: 3. 19.(금) 17:00',
  topics: ['scholarship'],
});

const formatLine = (fields = {}) => JSON.stringify({ ...NOTICE, ...fields });
const runExtract = (stdin, ...options) => runOpsCommand(['extract', ...options], { stdin });

test.each([
  ['LF line ends', `${formatLine()}\n${formatLine()}\n`],
  ['CRLF line ends', `${formatLine()}\r\n${formatLine()}\r\n`],
  ['a byte order mark', `\ufeff${formatLine()}\n${formatLine()}`],
  ['blank and indented lines', `\n  ${formatLine()}\n\t\n${formatLine()} \n\n`],
])('prints one line for each notice in input with %s', async (_name, stdin) => {
  expect(await runExtract(stdin)).toEqual({ stdout: `${EXPECTED_LINE}\n${EXPECTED_LINE}`, stderr: '', exitCode: 0 });
});

test.each([
  '2027.03.02',
  '2027. 3. 2.',
  '2027/3/2',
  '20270302',
  '2027년 3월 2일',
  ' 2027-03-02 09:30:00 ',
  'March 2, 2027',
])('accepts postedAt written as %j', async (postedAt) => {
  expect((await runExtract(formatLine({ postedAt }))).stdout).toBe(EXPECTED_LINE);
});

test('converts a postedAt in UTC to its day in Korea', async () => {
  const { stdout } = await runExtract(
    formatLine({ body: '내일까지 신청하세요.', postedAt: '2027-03-01T16:00:00.000Z' }),
  );
  expect(JSON.parse(stdout).deadline).toBe('2027-03-03');
});

test('prints nulls for a notice with no body and no deadline', async () => {
  const { stdout } = await runExtract(formatLine({ body: null }));
  expect(JSON.parse(stdout)).toMatchObject({ deadline: null, deadlineTime: null, evidence: null });
});

test.each([
  ['{"id":', 'Line 1: not one JSON object'],
  [formatLine({ title: undefined }), 'Line 1: title'],
  [formatLine({ postedAt: '03/02/2027' }), 'Line 1: postedAt: "03/02/2027" is not a date'],
  [formatLine({ postedAt: '2027-02-30' }), 'Line 1: postedAt: "2027-02-30" is not a date'],
])('reports the invalid line %s and still prints the valid one', async (line, message) => {
  expect(await runExtract(`${line}\n${formatLine()}`)).toEqual({
    stdout: EXPECTED_LINE,
    stderr: expect.stringContaining(message),
    exitCode: 1,
  });
});

test('--score prints accuracy against the labels', async () => {
  const label = { deadline: '2027-03-19', deadlineTime: '17:00', topics: ['scholarship'] };
  const lines = [
    formatLine(label),
    formatLine({ ...label, deadlineTime: '18:00' }),
    formatLine({ ...label, deadline: '2027-03-12', alsoAccept: ['2027-03-19'] }),
    formatLine({ ...label, deadline: '2027-03-12' }),
    formatLine({ ...label, title: '안내', body: '' }),
  ];
  expect((await runExtract(lines.join('\n'), '--score')).stdout.split('\n')).toEqual([
    'notices: 5',
    'deadline precision: 75.0% (3/4)',
    'deadline recall: 60.0% (3/5)',
    'closing time right: 50.0% (1/2)',
    'topics micro F1: 0.800',
    'scholarship recall: 80.0% (4/5)',
  ]);
});
