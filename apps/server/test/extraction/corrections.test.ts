import { describe, expect, test } from 'vitest';

import { parseCorrection } from '../../src/collector/extraction/correctNotice';
import { post, setUp } from '../collector/support/harness';
import { addAnnouncement, updateAnnouncement } from '../support/records';
import { runOpsCommand } from '../support/runOpsCommand';

const EXTRACTED = { deadlineAt: new Date('2027-03-19T17:00+09:00'), deadlineSource: 'text', topics: ['scholarship'] };
const CORRECTED = { deadlineAt: new Date('2027-03-26T15:00+09:00'), deadlineSource: 'operator', topics: ['event'] };
const CORRECTION_OPTIONS = ['--deadline', '2027-03-26 15:00', '--topics', 'event'];

const collectNotice = async () => {
  const server = await setUp({
    1: [post(1, 0, { title: '푸른솔 장학생 모집', body: '<p>제출기한: 3. 19.(금) 17:00</p>' })],
  });
  await server.check();
  const id = String((await server.row(1)).id);
  const runCommand = (...args) => runOpsCommand(args, { context: server.context });
  return { server, id, runCommand };
};

describe('parseCorrection', () => {
  test.each([
    '2027-03-26 15:00',
    '2027. 3. 26.(금) 15시',
    ' 2027년 3월 26일 오후 3시 ',
    '2027-03-26T06:00:00Z',
    '2027-03-26T15:00+09:00',
    'March 26, 2027 3 PM',
  ])('accepts the deadline %j', (deadline) => {
    expect(parseCorrection({ deadline })).toMatchObject({ deadlineAt: CORRECTED.deadlineAt, deadlineTimeKnown: true });
  });

  test.each(['scholarship,event', ' Event, SCHOLARSHIP ', 'event; scholarship event'])(
    'accepts the topics %j',
    (topics) => {
      expect(parseCorrection({ topics }).topics).toEqual(['scholarship', 'event']);
    },
  );

  test.each([
    [{}, 'Give --deadline, --topics or both'],
    [{ deadline: '3/26' }, 'four-digit year'],
    [{ deadline: '03/04/2027' }, 'is not a date'],
    [{ deadline: '2027-03-26 25:00' }, 'is not a date'],
    [{ deadline: '2027. 3. 26.(월)' }, 'does not fall on that weekday'],
    [{ topics: 'jobs' }, '"jobs" is no topic'],
    [{ topics: 'event,other' }, '"other" stands only alone'],
  ])('rejects %j', (options, message) => {
    expect(() => parseCorrection(options)).toThrow(message);
  });
});

describe('ops correct', () => {
  test('prints the corrected announcement', async () => {
    const { id, runCommand } = await collectNotice();
    expect((await runCommand('correct', id, '--deadline', '2027-03-26')).stdout).toBe(
      `${id}: 푸른솔 장학생 모집\ndeadline: 2027-03-26 (corrected)\ntopics: scholarship (by the rules)`,
    );
  });

  test.each([
    [CORRECTION_OPTIONS, CORRECTED],
    [['--deadline', 'None'], { deadlineAt: null, deadlineEvidence: null }],
  ])('%j survives the collection of an edited post', async (options, expected) => {
    const { server, id, runCommand } = await collectNotice();
    await runCommand('correct', id, ...options);
    server.site.boards[1][0].body = '<p>제출기한: 4. 2.(금)</p>';
    await server.reread(1);
    expect(await server.row(1)).toMatchObject({ ...expected, body: '제출기한: 4. 2.(금)' });
  });

  test('"rules" restores the extracted values', async () => {
    const { server, id, runCommand } = await collectNotice();
    await runCommand('correct', id, ...CORRECTION_OPTIONS);
    await runCommand('correct', id, '--deadline', 'rules', '--topics', 'rules');
    expect(await server.row(1)).toMatchObject(EXTRACTED);
  });

  test.each(['999', 'abc'])('rejects the unknown id %s', async (id) => {
    const { runCommand } = await collectNotice();
    expect(await runCommand('correct', id, ...CORRECTION_OPTIONS)).toMatchObject({
      stderr: `No announcement has the id "${id}".`,
      exitCode: 1,
    });
  });
});

describe('ops reextract', () => {
  test('updates a row that older rules wrote, without marking its deadline as moved', async () => {
    const { server, id, runCommand } = await collectNotice();
    await updateAnnouncement(server.context, id, { deadlineAt: CORRECTED.deadlineAt, topics: ['other'] });
    await runCommand('reextract');
    expect(await server.row(1)).toMatchObject({ ...EXTRACTED, previousDeadlineAt: null });
  });

  test('keeps corrections', async () => {
    const { server, id, runCommand } = await collectNotice();
    await runCommand('correct', id, ...CORRECTION_OPTIONS);
    await runCommand('reextract');
    expect(await server.row(1)).toMatchObject(CORRECTED);
  });

  test('reads more than one batch and changes only stale rows', async () => {
    const { server, runCommand } = await collectNotice();
    for (let index = 0; index < 200; index++) await addAnnouncement(server.context, 'b1', { title: '사진 공모전' });
    expect((await runCommand('reextract')).stdout).toBe('Announcements read: 201. Changed: 200.');
  });
});
