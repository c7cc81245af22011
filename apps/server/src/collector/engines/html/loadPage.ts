import { type CheerioAPI, load } from 'cheerio';
import { adapter } from 'parse5-htmlparser2-tree-adapter';

import { webAddress } from '../addresses';
import { decodePage } from '../decodePage';
import { type SourcePage, UnreadablePage } from '../engine';

// Parsing time grows with the square of the depth, and memory with the number of elements.
const MAX_DEPTH = 1000;
const MAX_ELEMENTS = 100_000;
const HTML_AND_BODY = 2;
// Old boards declare their encoding after long comments and scripts.
const HEAD_BYTES = 8192;

const parseWithinLimits = (html: string): { $: CheerioAPI; leftOpen: boolean } => {
  let depth = 0;
  let elements = 0;
  const treeAdapter: typeof adapter = {
    ...adapter,
    createElement: (...parts) => {
      if (++elements > MAX_ELEMENTS) throw new UnreadablePage(`The page holds over ${MAX_ELEMENTS} elements.`);
      return adapter.createElement(...parts);
    },
    onItemPush: () => {
      if (++depth > MAX_DEPTH) throw new UnreadablePage(`The page is nested over ${MAX_DEPTH} elements deep.`);
    },
    onItemPop: () => void depth--,
  };
  const $ = load(html, { treeAdapter });
  return { $, leftOpen: depth > HTML_AND_BODY };
};

/** Not any </body> will do, since a document pasted into a post brings its own. */
const reachesItsEnd = (html: string): boolean => {
  const count = (tag: RegExp): number => html.match(tag)?.length ?? 0;
  return /<\/html>$/i.test(html.trimEnd()) || count(/<\/body>/gi) >= Math.max(1, count(/<body\b/gi));
};

/** Markup from a feed or an API, mended as a browser would. */
export const mendHtml = (html: string): string => parseWithinLimits(html).$.html();

/** `base` is what the page's links are relative to. */
export type LoadedPage = { $: CheerioAPI; base: string };

export const loadPage = (page: SourcePage): LoadedPage => {
  const html = decodePage(page, HEAD_BYTES);
  const { $, leftOpen } = parseWithinLimits(html);
  if (leftOpen && !reachesItsEnd(html)) throw new UnreadablePage('The page was cut short.');
  $('script, style, noscript, template').remove();
  return { $, base: webAddress($('head > base').attr('href'), page.url) ?? page.url };
};
