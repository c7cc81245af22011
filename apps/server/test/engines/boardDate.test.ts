import { describe, expect, it } from 'vitest';

import { readBoardDate } from '../../src/collector/engines/boardDate';
import { NOW } from './pages';

describe("a board's date", () => {
  it.each([
    '2026.02.09',
    ' 2026. 2. 9. (월)\n',
    '2026/2/9',
    '26-02-09',
    '26.02.09',
    '02-09',
    '2.9.',
    '2월 9일',
    '2026년 2월 9일',
    '20260209',
    '２０２６．０２．０９',
    '조회 120 작성일 : 2026-02-09',
    'Feb. 9, 2026',
    '9 February 2026',
    '어제',
    '20시간 전',
    '2026-02-09 00:00:00.0',
  ])('reads %j as a day with no time', (text) => {
    expect(readBoardDate(text, NOW)).toEqual({ postedOn: '2026-02-09' });
  });

  it.each([
    '00:05',
    '오전 12:05',
    '02-10 00:05',
    '02.10. 00:05',
    '2026-02-10 00:05:00.0',
    '2026-02-10T00:05:00',
    '2026.02.10 12:05 AM',
    '2026-02-09T15:05:00Z',
    '2026-02-10T00:05:00+09:00',
    'Mon, 09 Feb 2026 15:05:00 GMT',
    'Tue, 10 Feb 2026 00:05:00 +0900',
    'Tue, 10 Feb 2026 00:05:00 KST',
  ])('reads %j as five past midnight in Korea', (text) => {
    expect(readBoardDate(text, NOW)).toEqual({ postedOn: '2026-02-10', postedAt: new Date('2026-02-09T15:05:00Z') });
  });

  it.each([
    ['14:05', '2026-02-10T15:00', '2026-02-10'],
    ['오후 3:02', '2026-02-10T15:00', '2026-02-10'],
    ['23:59', '2026-02-10T00:00', '2026-02-09'],
    ['12-30', '2026-01-02T09:00', '2025-12-30'],
    ['01-01', '2026-01-01T00:30', '2026-01-01'],
    ['02-29', '2029-01-10T09:00', '2028-02-29'],
  ])('puts %s, read at %s, on %s', (text, now, day) => {
    expect(readBoardDate(text, new Date(`${now}+09:00`))?.postedOn).toBe(day);
  });

  it.each([
    '',
    '공지',
    '1204',
    '2026.02.30',
    '2026.13.01',
    '2026.02',
    '02/10/2026',
    '25:61',
    '0000-00-00 10:00',
    '0001-01-01T10:00:00Z',
  ])('makes no guess at %j', (text) => {
    expect(readBoardDate(text, NOW)).toBeNull();
  });
});
