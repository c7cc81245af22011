import { describe, expect, test } from 'vitest';

import { readDeadline } from '../../src/collector/extraction/readDeadline';
import { DEADLINE_CASES, POSTED_ON } from './deadlineCases';

const readDayAndTime = (body, title = '안내') => {
  const deadline = readDeadline({ title, body, postedOn: POSTED_ON });
  return deadline && `${deadline.day} ${deadline.time ?? ''}`.trim();
};

const readEvidence = (body, title = '안내') => readDeadline({ title, body, postedOn: POSTED_ON }).evidence;

describe.each(Object.entries(DEADLINE_CASES))('%s', (_groupName, cases) => {
  test.for(cases)('reads %s from %j %j', ([expected, body, title]) => {
    expect(readDayAndTime(body, title)).toBe(expected && `2027-${expected}`);
  });
});

test.each([
  ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['no-break spaces', (text) => text.replaceAll(' ', '\u00a0')],
  ['decomposed Hangul', (text) => text.normalize('NFD')],
  ['upper case', (text) => text.toUpperCase()],
])('every case gives the same result with %s', (_name, transform) => {
  for (const [, body, title = '안내'] of Object.values(DEADLINE_CASES).flat()) {
    expect(readDayAndTime(transform(body), transform(title)), body).toBe(readDayAndTime(body, title));
  }
});

describe('a missing year', () => {
  test.each([
    ['2026-12-20', '신청기간: 12. 21. ~ 1. 8.', '2027-01-08'],
    ['2026-12-20', '제출기한: 1월 8일', '2027-01-08'],
    ['2027-01-04', '제출기한: 12월 28일', undefined],
    ['2028-02-20', '제출기한: 2월 29일', '2028-02-29'],
  ])('posted on %s, %j closes on %s', (postedOn, body, expected) => {
    expect(readDeadline({ title: '안내', body, postedOn })?.day).toBe(expected);
  });
});

describe('evidence', () => {
  test('is the line of the deadline without its list marker', () => {
    expect(readEvidence('1. 대상: 재학생\n2. 신청기간: 3. 2. ~ 3. 19.\n3. 발표: 3. 26.')).toBe(
      '신청기간: 3. 2. ~ 3. 19.',
    );
  });

  test('joins a label and a date that are on separate lines', () => {
    expect(readEvidence('제출기한\n3월 19일(금)\n문의: 장학팀')).toBe('제출기한 3월 19일(금)');
  });

  test('is only the label and the date when the line is long', () => {
    expect(readEvidence(`${'많은 관심 바랍니다. '.repeat(20)}제출기한: 3월 19일(금) 문의: 장학팀`)).toBe(
      '제출기한: 3월 19일(금)',
    );
  });

  test('is the title when only the title has the date', () => {
    expect(readEvidence('', '멘토 모집(~3/19)')).toBe('멘토 모집(~3/19)');
  });
});
