import { expect, it } from 'vitest';

import { maskStudentNumbers } from '../../src/collector/engines/text/maskStudentNumbers';

it.each([
  ['김까치(202112345)', '김까치(2021*****)'],
  ['1.202112345,199954321/202001015', '1.2021*****,1999*****/2020*****'],
  ['202112345-202112399', '2021*****-2021*****'],
  ['미술학과 | 202112345 | 원까치', '미술학과 | 2021***** | 원까치'],
  ['202112345 원까치', '2021***** 원까치'],
  ['연락처\n202112345', '연락처\n2021*****'],
  ['kim202112345.pdf 까치-202112345.hwp', 'kim2021*****.pdf 까치-2021*****.hwp'],
  ['2021312345 20215678 2021-12345', '2021****** 2021**** 2021-*****'],
  ['학번: 20210315', '학번: 2021****'],
  ['Student ID 202110000', 'Student ID 2021*****'],
  ['https://campus.test/a에서 202112345', 'https://campus.test/a에서 2021*****'],
])('masks %j', (text, masked) => {
  expect(maskStudentNumbers(text)).toBe(masked);
  expect(maskStudentNumbers(masked)).toBe(masked);
});

it.each([
  '2026.02.10 2026-02-10 20260210 2026021018 202602101800 안내_20260210.hwp',
  '20252026 시즌, 2026-2학기, 21학번',
  '02-2020-1234 010-20201234 010 20205678 01020215678',
  '201234567원, 201234567 원을, ₩201234567, 20,123,456원, 예산 20000000',
  '110-202112345-01, 까치은행 202112345',
  '공고 제2026-12345호',
  'https://campus.test/view?id=202112345 www.campus.test/202112345',
  '202112345@campus.test, art202112345.kim@campus.test',
  '(05029) 서울 광진구 능동로 120, 2021호',
])('leaves %j alone', (text) => {
  expect(maskStudentNumbers(text)).toBe(text);
});
