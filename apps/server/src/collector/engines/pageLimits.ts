import { UnreadablePage } from './engine';

/** Parsers allocate per tag, attribute and word, so the fetcher's 5 MB cap alone does not bound a worker's memory. */
const PAGE_LIMITS = {
  tags: 60_000,
  elements: 30_000,
  attributes: 150_000,
  'bytes of attribute values': 6_000_000,
  'characters of text': 500_000,
  'characters between two tags': 1_000_000,
  'characters in its base address': 1000,
  'lines of text': 50_000,
  'levels of nested lists': 20,
  'JSON values': 50_000,
};

export const assertWithinLimit = (unit: keyof typeof PAGE_LIMITS, count: number): void => {
  if (count > PAGE_LIMITS[unit]) throw new UnreadablePage(`The page holds over ${PAGE_LIMITS[unit]} ${unit}.`);
};

/** Unlike `String.match`, builds no array of the matches. `pattern` must have the `g` flag. */
export const countMatches = (text: string, pattern: RegExp): number => {
  let matchCount = 0;
  while (pattern.test(text)) matchCount++;
  return matchCount;
};
