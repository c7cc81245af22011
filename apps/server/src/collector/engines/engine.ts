import type { KstDay } from '@kkachi/rules';

/** A page as it was served. The engine decodes it. */
export type SourcePage = { url: string; bytes: Buffer; contentType?: string; fetchedAt: Date };

export type PostContent = {
  title: string;
  postedOn: KstDay | null;
  /** Plain text, with student numbers masked. */
  body: string;
  /** Absolute `http:` and `https:` addresses, or `data:` for an image pasted into the post. */
  posterUrls: string[];
  attachments: { name: string; url: string }[];
};

export type ListedPost = {
  sourceId: string;
  title: string;
  postedOn: KstDay;
  /** Only where the board states a time. */
  postedAt?: Date;
  pinned: boolean;
  /** Its place among the page's unpinned rows, from 0. A pin has one only when it stands among them too. */
  ordinaryPlace?: number;
  /** The canonical address, which opens with no cookie. */
  url: string;
  /** Only where the list carries the whole post, as a feed does. */
  content?: PostContent;
};

/** A pure reader of one board. It throws `UnreadablePage` on anything that is not that board's markup. */
export type Engine = {
  /**
   * Pages start at 1. Null when the board cannot be paged that far. A menu page names its board only in its markup, so
   * later pages need the one before.
   */
  listUrl: (page: number, previous?: SourcePage) => string | null;
  /** Each post once, in the page's order. Empty only for a board, or a page past its end, that truly is. */
  readList: (page: SourcePage) => ListedPost[];
  /** Null when there is nothing to fetch beyond the list. */
  detailUrl: (post: Pick<ListedPost, 'sourceId' | 'url'>) => string | null;
  readDetail: (page: SourcePage) => PostContent | { removed: true };
};

/** A redesign, a login wall or a block page. The message is for the operator. */
export class UnreadablePage extends Error {}
