export const QUERY_MAX_LENGTH = 100;

/** Keeps letters and digits only, so that spacing, case and Unicode form never decide a match. */
export const foldForSearch = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '');

/** The folded terms that must all match. A query of only punctuation has none, and finds nothing. */
export const searchTerms = (query: string): string[] => [
  ...new Set(query.split(/\s+/).map(foldForSearch).filter(Boolean)),
];
