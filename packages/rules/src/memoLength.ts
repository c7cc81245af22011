export const MEMO_MAX_LENGTH = 2000;

/** Counts code points, as PostgreSQL does, so that a plain emoji is one character and not two. */
export const memoLength = (text: string): number => Array.from(text).length;
