import { searchTerms } from '@kkachi/rules';

import { highlight, snippetOf } from '../../src/entities/highlight';

const marked = (text, query) =>
  highlight(text, searchTerms(query))
    .map((segment) => (segment.matched ? `[${segment.text}]` : segment.text))
    .join('');

test.each([
  ['국가 장학금 안내', '국가장학', '[국가 장학]금 안내'],
  ['모의 TOEIC 접수', 'toeic 접수', '모의 [TOEIC] [접수]'],
  ['ＴＯＥＩＣ 특강', 'toeic', '[TOEIC] 특강'],
  ['① 등록금 100% 지원', '100%', '① 등록금 [100]% 지원'],
  ['a.b', '.*', 'a.b'],
])('%s searched for %s reads %s', (text, query, expected) => {
  expect(marked(text, query)).toBe(expected);
});

test('a snippet shows the term that the title lacks, on one line', () => {
  const post = { title: '기숙사 모집', body: `기숙사 ${'안내 '.repeat(40)}\n\n토익 성적표를\n내세요` };
  expect(snippetOf(post, ['기숙사'])).toBeUndefined();
  expect(snippetOf(post, ['기숙사', '토익'])).toBe('…안내 안내 안내 안내 안내 토익 성적표를 내세요');
});
