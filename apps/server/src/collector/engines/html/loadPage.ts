import type { CheerioAPI } from 'cheerio';

import { webAddress } from '../addresses';
import { decodePage } from '../decodePage';
import { type SourcePage, UnreadablePage } from '../engine';
import { assertWithinLimit } from '../pageLimits';
import { parseHtml } from './parseHtml';

// Old boards declare their encoding after long comments and scripts.
const HEAD_BYTES = 8192;

/** Not any </body> will do, since a document pasted into a post brings its own. */
const reachesItsEnd = (html: string): boolean => {
  const count = (tag: RegExp): number => html.match(tag)?.length ?? 0;
  return /<\/html>$/i.test(html.trimEnd()) || count(/<\/body>/gi) >= Math.max(1, count(/<body\b/gi));
};

/** Markup from a feed or an API, mended as a browser would. */
export const mendHtml = (html: string): string => parseHtml(html).$.html();

/** `base` is what the page's links are relative to. */
export type LoadedPage = { $: CheerioAPI; base: string };

export const loadPage = (page: SourcePage): LoadedPage => {
  const html = decodePage(page, HEAD_BYTES);
  const { $, hasUnclosedElements } = parseHtml(html);
  if (hasUnclosedElements && !reachesItsEnd(html)) throw new UnreadablePage('The page was cut short.');
  $('script, style, noscript, template').remove();
  const declaredBase = webAddress($('head > base').attr('href'), page.url);
  assertWithinLimit('characters in its base address', declaredBase?.length ?? 0);
  return { $, base: declaredBase ?? page.url };
};
