import { foldForSearch } from '@kkachi/rules';

export type Segment = { text: string; matched: boolean };

const SNIPPET_LEAD = 16;
const SNIPPET_LENGTH = 120;

/** Finds folded terms in text as it is written. A term holds only letters and digits, so it needs no escaping. */
const patternOf = (terms: string[]): RegExp => {
  const longestFirst = [...terms].sort((a, b) => b.length - a.length);
  return new RegExp(`(${longestFirst.map((term) => Array.from(term).join('[^\\p{L}\\p{N}]*')).join('|')})`, 'iu');
};

/** Keeps the text's own look, unless a term is there only in another Unicode form, such as ＴＯＥＩＣ. */
const matchable = (text: string, pattern: RegExp): string => {
  const plain = pattern.test(text) ? text : text.normalize('NFKC');
  return pattern.test(plain) ? plain : text;
};

export const highlight = (text: string, terms: string[]): Segment[] => {
  if (terms.length === 0) return [{ text, matched: false }];
  const pattern = patternOf(terms);
  return matchable(text, pattern)
    .split(pattern)
    .map((part, index) => ({ text: part, matched: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
};

/** The body around the first term that the title lacks. Undefined when the title shows them all. */
export const snippetOf = ({ title, body }: { title: string; body: string }, terms: string[]): string | undefined => {
  const missing = terms.filter((term) => !foldForSearch(title).includes(term));
  if (missing.length === 0) return undefined;

  const pattern = patternOf(missing);
  const text = matchable(body, pattern).replace(/\s+/g, ' ');
  const hit = text.search(pattern);
  if (hit < 0) return undefined;
  // By code point, so that no emoji is cut in half.
  const lead = Array.from(text.slice(Math.max(0, hit - 2 * SNIPPET_LEAD), hit))
    .slice(-SNIPPET_LEAD)
    .join('');
  const rest = Array.from(text.slice(hit, hit + 2 * SNIPPET_LENGTH))
    .slice(0, SNIPPET_LENGTH)
    .join('');
  return `${lead.length < hit ? '…' : ''}${lead.trimStart()}${rest}`;
};
