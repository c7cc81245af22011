import { maskStudentNumbers } from './maskStudentNumbers';

// Control codes and half surrogates, which PostgreSQL refuses, and marks that split a word or reverse it unseen.
const INVISIBLE = /[^\P{Cc}\s]|[\p{Surrogate}\p{Bidi_Control}\u00ad\u200b\u2060\ufeff]/gu;
// Word processors draw bullets from their own fonts, which no phone has.
const PRIVATE_SYMBOL = /\p{Private_Use}/gu;

export const cleanLine = (text: string): string =>
  text.replace(INVISIBLE, '').replace(PRIVATE_SYMBOL, '•').replace(/\s+/g, ' ').trim().normalize();

/** Keeps the lines, with at most one blank line between two of them. */
export const cleanLines = (text: string): string =>
  text
    .split('\n')
    .map(cleanLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/** The start of a page's own words, in quotes, for an error message. */
export const excerpt = (text: string): string =>
  `"${maskStudentNumbers(cleanLine(text)).replace(/^(.{100}).+/u, '$1…')}"`;
