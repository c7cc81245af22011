import type { Cheerio } from 'cheerio';
import type { AnyNode, Element } from 'domhandler';

import { type ListedPost, type SourcePage, UnreadablePage } from '../engine';
import { loadPage } from '../html/loadPage';
import { pageLacks, saysNoPosts } from '../html/siteMessages';
import { type ListRow, postsOfRows } from '../listRows';
import { k2webPostAt, k2webPostOpenedBy } from './k2webAddresses';

const PIN_LABEL = /^\s*\[\s+\S{0,8}공지\s+\]/;

/** Without the skin's badge and label. Brackets that the writer typed stay. */
export const k2webTitle = (heading: Cheerio<AnyNode>): string => {
  heading.find('.new').remove();
  return heading.text().replace(PIN_LABEL, '');
};

const readRow = (row: Cheerio<Element>, base: string): ListRow => {
  const cell = row.children('.td-subject, .td-title');
  const anchor = cell.find('a').first();
  const { href, onclick } = anchor.attr() ?? {};
  return {
    link: k2webPostAt(href, base) ?? k2webPostOpenedBy([href, onclick].join(), base),
    title: k2webTitle([anchor.find('strong').first(), anchor].find((part) => part.length > 0) ?? cell),
    date: row.children('.td-date').first().text(),
    pinned: row.hasClass('notice'),
  };
};

export const readK2webList = (page: SourcePage): ListedPost[] => {
  const { $, base } = loadPage(page);
  if ($('table.board-table, .board-table table').length === 0) throw pageLacks($, 'K2Web board');

  const rows = $('.board-table tbody > tr')
    .toArray()
    .map((row) => $(row))
    .filter((row) => !row.hasClass('blind') && !(row.children().length === 1 && saysNoPosts(row.text())));

  const total = parseInt($('.util-search strong').text().replaceAll(',', ''));
  const isFirstPage = Number(new URL(page.url).searchParams.get('page')) <= 1;
  if (rows.length === 0 && isFirstPage && total > $('.board-table tr.blind').length) {
    throw new UnreadablePage(`The board counts ${total} posts and lists none.`);
  }
  return postsOfRows(
    rows.map((row) => readRow(row, base)),
    page.fetchedAt,
  );
};
