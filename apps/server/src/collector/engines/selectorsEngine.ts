import type { Cheerio } from 'cheerio';
import type { Element } from 'domhandler';

import type { Selectors } from '../catalogue/selectorsSchema';
import { percentDecoded, postAddress, postIdIn, webAddress, withParameters } from './addresses';
import { type Engine, type ListedPost, type SourcePage, UnreadablePage } from './engine';
import { loadPage } from './html/loadPage';
import { readPost } from './html/readPost';
import { pageLacks, saysNoPosts, saysRemoved } from './html/siteMessages';
import { type ListRow, type PostLink, postsOfRows } from './listRows';

const isOrHolds = (row: Cheerio<Element>, selector?: string): boolean =>
  row.is(selector) || row.find(selector).length > 0;

const attributesOf = (element: Cheerio<Element>): string =>
  Object.entries(element.attr() ?? {})
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ');

const readLink = (
  row: Cheerio<Element>,
  { title, link, idPattern, postUrl }: Selectors,
  base: string,
): PostLink | null => {
  const heading = row.find(title).first();
  const candidates = link
    ? [row.find(link)]
    : [heading.filter('a'), heading.parents('a'), heading.find('a'), row.find('a')];
  const anchor = candidates.find((found) => found.length > 0) ?? row;
  const address = postAddress(anchor.attr('href'), base);

  const id = idPattern
    ? new RegExp(idPattern).exec(`${attributesOf(anchor)} ${attributesOf(row)}`)?.[1]
    : address && (postIdIn(address) ?? /\/(\d+)\/?$/.exec(new URL(address).pathname)?.[1]);
  if (!id) return null;
  const url = postUrl
    ? webAddress(
        postUrl.replaceAll('{id}', () => id),
        base,
      )
    : address;
  return url ? { sourceId: percentDecoded(id), url } : null;
};

/** The first match, without the badges and labels that the entry says to ignore. */
const partOf = (scope: Cheerio<Element>, selector: string, { ignore }: Selectors): Cheerio<Element> => {
  const part = scope.find(selector).first();
  part.find(ignore).remove();
  return part;
};

const readList = (page: SourcePage, selectors: Selectors): ListedPost[] => {
  const { $, base } = loadPage(page);
  const matched = $('html')
    .find(selectors.row)
    .toArray()
    .map((row) => $(row));
  if (matched.length === 0 && $(selectors.empty).length === 0) throw pageLacks($, `row matching "${selectors.row}"`);

  const isEmptyNotice = (row: Cheerio<Element>): boolean =>
    isOrHolds(row, selectors.empty) ||
    (row.find('a').length === 0 && row.children().length <= 1 && saysNoPosts(row.text()));
  const readRow = (row: Cheerio<Element>): ListRow => ({
    pinned: isOrHolds(row, selectors.pinned),
    link: readLink(row, selectors, base),
    title: partOf(row, selectors.title, selectors).text(),
    date: partOf(row, selectors.date, selectors).text(),
  });
  return postsOfRows(matched.filter((row) => !isEmptyNotice(row)).map(readRow), page.fetchedAt);
};

const readDetail = (page: SourcePage, selectors: Selectors): ReturnType<Engine['readDetail']> => {
  const { detail } = selectors;
  if (!detail) throw new UnreadablePage('The entry has no "detail" selectors.');
  const loaded = loadPage(page);
  const { $ } = loaded;
  const html = $('html');
  const fileLinks = html.find(detail.attachments);
  const date = detail.date ? partOf(html, detail.date, selectors).text() : '';
  const title = partOf(html, detail.title, selectors).text();
  const body = partOf(html, detail.body, selectors);
  if (title.trim() && body.length > 0) return readPost(loaded, { title, date, body, fileLinks }, page.fetchedAt);

  if (saysRemoved($) || $(detail.removed).length > 0) return { removed: true };
  throw pageLacks($, body.length > 0 ? `title matching "${detail.title}"` : `body matching "${detail.body}"`);
};

export const selectorsEngine = (sourceUrl: string, selectors: Selectors): Engine => ({
  listUrl: (page) => {
    const { pageParameter, offsetStep } = selectors;
    if (page === 1) return sourceUrl;
    return pageParameter
      ? withParameters(sourceUrl, { [pageParameter]: String(offsetStep ? (page - 1) * offsetStep : page) })
      : null;
  },
  readList: (page) => readList(page, selectors),
  detailUrl: (post) => (selectors.detail ? post.url : null),
  readDetail: (page) => readDetail(page, selectors),
});
