import { attachmentsAt, postAddress, postIdIn } from '../addresses';
import type { Engine } from '../engine';
import { mendHtml } from '../html/loadPage';
import { readBody, unescapeTitle } from '../html/readBody';
import { k2webPostAt } from '../k2web/k2webAddresses';
import { readK2webDetail } from '../k2web/readK2webDetail';
import { type ListRow, postsOfRows } from '../listRows';
import { type FeedItem, feedItems } from './feedItems';

/** The one item in the feed of an empty K2Web board. */
const PLACEHOLDER = /no exist data/i;

const readItem = (item: FeedItem, base: string): ListRow => {
  const row = { title: unescapeTitle(item.title ?? ''), date: item.date ?? '', pinned: false };
  // A K2Web post is read from its own page, which has the whole text, the images and the files.
  const k2webPost = k2webPostAt(item.link, base);
  const url = postAddress(item.link, base);
  if (k2webPost || !url) return { ...row, link: k2webPost };
  return {
    ...row,
    link: { sourceId: postIdIn(url) ?? item.id ?? url, url },
    content: {
      ...readBody(mendHtml(item.html), url),
      attachments: attachmentsAt(
        item.files.map((link) => ({ link })),
        url,
      ),
    },
  };
};

export const rssEngine = (sourceUrl: string): Engine => ({
  listUrl: (page) => (page === 1 ? sourceUrl : null),
  readList: (page) => {
    const items = feedItems(page).filter(({ title = '' }) => !PLACEHOLDER.test(title));
    return postsOfRows(
      items.map((item) => readItem(item, page.url)),
      page.fetchedAt,
    );
  },
  detailUrl: ({ url }) => k2webPostAt(url, url)?.url ?? null,
  readDetail: readK2webDetail,
});
