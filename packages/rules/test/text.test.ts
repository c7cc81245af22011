import { expect, test } from 'vitest';

import { foldForSearch, memoLength, searchTerms } from '../src';

test.each([
  ['국가 장학금', '국가장학금'],
  ['국가장학금'.normalize('NFD'), '국가장학금'],
  ['ＴＯＥＩＣ', 'toeic'],
  ['100%', '100'],
])('%s folds to %s', (text, folded) => {
  expect(foldForSearch(text)).toBe(folded);
});

test('a query gives each term once, and punctuation gives none', () => {
  expect(searchTerms(' Toeic\u3000장학\ttoeic ')).toEqual(['toeic', '장학']);
  expect(searchTerms('%_ ?!')).toEqual([]);
});

test('an emoji counts as one character of a memo', () => {
  expect(memoLength('마감🐦')).toBe(3);
});
