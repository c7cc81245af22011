import { compile, type SelectorDefinition } from 'html-to-text';

import type { PostContent } from '../engine';
import { bodyFormatters, type BodyReading } from './bodyFormatters';

const OWN_LINE = { leadingLineBreaks: 1, trailingLineBreaks: 1 };

const formatAs = (format: string, selectors: string): SelectorDefinition[] =>
  selectors.split(', ').map((selector) => ({ selector, format }));

const toText: (html: string, reading?: BodyReading) => string = compile({
  wordwrap: false,
  // By default a zero-width space counts too, and would split a word.
  whitespaceCharacters: ' \t\r\n\f',
  formatters: bodyFormatters,
  selectors: [
    ...formatAs('ownLines', 'p, div, h1, h2, h3, h4, h5, h6, hr, blockquote, center, address, figure, figcaption'),
    ...formatAs('ownLines', 'table, caption, th, td, li, dl, dt, dd, details, summary, fieldset'),
    ...formatAs('skip', 'title, button, select, svg, [hidden], [style*="display:none" i], [style*="display: none" i]'),
    // Plain text cannot strike through, and a withdrawn date would read as the current one.
    ...formatAs('skip', 's, del, strike, [style*="line-through" i]'),
    { selector: 'ul', options: { ...OWN_LINE, itemPrefix: '• ' } },
    { selector: 'ol', options: OWN_LINE },
    { selector: 'tr', format: 'tableRow' },
    { selector: 'a', format: 'link' },
    { selector: 'img', format: 'poster' },
    { selector: 'iframe', format: 'embed' },
  ],
});

/** The text and the images of a post's body, whose links are relative to `base`. */
export const readBody = (html: string, base: string): Pick<PostContent, 'body' | 'posterUrls'> => {
  const reading: BodyReading = { base, images: new Set() };
  const body = toText(html, reading);
  return { body, posterUrls: [...reading.images] };
};

/** Resolves the entities of a title that was escaped once too often. Its angle brackets are text. */
export const unescapeTitle = (title: string): string => toText(title.replaceAll('<', '&lt;'));
