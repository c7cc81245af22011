import fc from 'fast-check';

import { encodedOnce, hostOf } from '../../src/entities/addresses';
import { splitIntoRuns } from '../../src/entities/textLinks';

const extractUrls = (text) => splitIntoRuns(text).flatMap(({ url }) => url ?? []);

test.each([
  ['신청: example.com/apply', 'http://example.com/apply'],
  ['누리집(https://www.example.go.kr)에서', 'https://www.example.go.kr'],
  ['https://www.example.go.kr에서 신청', 'https://www.example.go.kr'],
  ['링크https://forms.gle/aB3에서.', 'https://forms.gle/aB3'],
  ['https://example.com/에서 접수', 'https://example.com/'],
  ['www.example.ac.kr→학사', 'http://www.example.ac.kr'],
  ['WWW.EXAMPLE.COM', 'http://WWW.EXAMPLE.COM'],
  ['https://example.com/공지/2027모집요강.pdf를 보세요', 'https://example.com/공지/2027모집요강.pdf'],
  ['https://bit.ly/겨울캠프 참고', 'https://bit.ly/겨울캠프'],
  ['1. https://example.com/a?b=1&c=2.', 'https://example.com/a?b=1&c=2'],
  ['https://example.com/?tel=02-450-0000', 'https://example.com/?tel=02-450-0000'],
  ['문의:help@example.ac.kr로 제출', 'mailto:help@example.ac.kr'],
  ['E-mail:help@example.ac.kr', 'mailto:help@example.ac.kr'],
  ['이메일first.last@example.com', 'mailto:first.last@example.com'],
  ['홈페이지:www.example.com', 'http://www.example.com'],
  ['☎02-450-0000으로', 'tel:024500000'],
  ['Tel.02-450-0000', 'tel:024500000'],
  ['02)450-0000~2', 'tel:024500000'],
  ['(02) 2049-0000', 'tel:0220490000'],
  ['010.1234.5678', 'tel:01012345678'],
  ['010 1234 5678', 'tel:01012345678'],
  ['01012345678', 'tel:01012345678'],
  ['+82-2-450-0000', 'tel:+8224500000'],
  ['상담센터 1599-0000', 'tel:15990000'],
])('%s links to %s', (text, url) => {
  expect(extractUrls(text)).toEqual([url]);
});

test.each([
  'javascript:alert(1) intent://scan sms:1234 file:///etc/hosts ftp://example.com/a //example.com/a',
  '2027-01-07 2027. 1. 13. 2026-2027 02.15.2027 제2027-0012호',
  '계좌 1002-010-1234-5678, 031-123-4567-89',
  'main.py 신청서.zip report.hwp Node.js ASP.NET',
])('%s has no link', (text) => {
  expect(extractUrls(text)).toEqual([]);
});

test('a phone number in brackets leaves the brackets as text', () => {
  expect(splitIntoRuns('장학팀(02-450-0000)').map(({ text }) => text)).toEqual(['장학팀(', '02-450-0000', ')']);
});

test('the runs concatenate to the input, and use only the http, https, mailto and tel schemes', () => {
  const fragments = fc.constantFrom(
    'https://',
    'javascript:',
    'mailto:',
    'a.com',
    '/',
    '@',
    '공지',
    '에서',
    '02-450-0000',
    '(',
    ')',
    ' ',
    '\n',
    '😀',
  );
  fc.assert(
    fc.property(fc.string({ unit: fragments, maxLength: 30, size: 'max' }), (text) => {
      expect(
        splitIntoRuns(text)
          .map((run) => run.text)
          .join(''),
      ).toBe(text);
      for (const url of extractUrls(text)) expect(encodedOnce(url)).toMatch(/^(https?:\/\/|mailto:|tel:)[!-~]+$/);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test.each([
  ['https://WWW.example.ac.kr/bbs?next=a@b.com', 'www.example.ac.kr'],
  ['https://www.example.ac.kr@elsewhere.example/', 'elsewhere.example'],
  ['http://example.com:8080#top', 'example.com:8080'],
])('the host of %s is %s', (url, host) => {
  expect(hostOf(url)).toBe(host);
});
