import type { Announcement, AnnouncementId, AnnouncementPage, BoardId, PostsHint, ReplyOf } from '@kkachi/api';

import { type FeedFilter, type Filterable, filterKey, matchesFilter, NO_FILTER } from './feedFilter';

export type Changes = ReplyOf<'GET /changes'>;

/** The device's copy of the feed. Every filter reads this one list, which is why filters answer at once and offline. */
export type FeedCopy = {
  boardIds: BoardId[];
  /** Newest first. */
  items: Announcement[];
  /** For each filter that has been paged, the sort key down to which no post is missing. */
  reach: Record<string, string>;
  /** Every change up to this revision has been applied. */
  revision: number;
  /** New posts that stay behind the pill until the student asks for them. */
  waiting: Record<string, Filterable>;
};

/** The reach of a list that has been read to its end: it sorts below every key. */
export const THE_END = '';

const UNFILTERED = filterKey(NO_FILTER);

const merge = (items: Announcement[], incoming: Announcement[]): Announcement[] => {
  const byId = new Map(items.map((item) => [item.id, item]));
  const newer = incoming.filter((item) => item.revision > (byId.get(item.id)?.revision ?? -1));
  if (newer.length === 0) return items;
  newer.forEach((item) => byId.set(item.id, item));
  return [...byId.values()].sort((a, b) => (a.sortKey < b.sortKey ? 1 : -1));
};

const keepPosts = (copy: FeedCopy, isKept: (id: string, post: Filterable) => boolean): FeedCopy => {
  const items = copy.items.filter((item) => isKept(item.id, item));
  return {
    ...copy,
    items: items.length === copy.items.length ? copy.items : items,
    waiting: Object.fromEntries(Object.entries(copy.waiting).filter(([id, post]) => isKept(id, post))),
  };
};

/** Also the cursor of the filter's next page. What is whole without a filter is whole under any. */
export const reachOf = (copy: FeedCopy, filter: FeedFilter): string => {
  const unfiltered = copy.reach[UNFILTERED] ?? THE_END;
  const own = copy.reach[filterKey(filter)] ?? unfiltered;
  return own < unfiltered ? own : unfiltered;
};

export const withPage = (copy: FeedCopy, filter: FeedFilter, page: AnnouncementPage): FeedCopy => {
  const key = filterKey(filter);
  const reached = page.nextCursor ?? THE_END;
  const before = copy.reach[key] ?? reached;
  return {
    ...copy,
    items: merge(
      copy.items,
      page.items.filter((item) => copy.boardIds.includes(item.boardId)),
    ),
    reach: { ...copy.reach, [key]: reached < before ? reached : before },
  };
};

export const startCopy = (boardIds: BoardId[], revision: number, firstPage: AnnouncementPage): FeedCopy =>
  withPage({ boardIds, revision, items: [], reach: {}, waiting: {} }, NO_FILTER, firstPage);

export const withBoardsOnly = (copy: FeedCopy, followed: BoardId[]): FeedCopy => ({
  ...keepPosts(copy, (_, post) => followed.includes(post.boardId)),
  boardIds: copy.boardIds.filter((id) => followed.includes(id)),
});

export const withoutPosts = (copy: FeedCopy, ids: ReadonlySet<string>): FeedCopy =>
  keepPosts(copy, (id) => !ids.has(id));

const withWaiting = (copy: FeedCopy, posts: (Filterable & { id: AnnouncementId })[]): FeedCopy => {
  const known = new Set(copy.items.map((item) => item.id));
  const unseen = posts.filter((post) => copy.boardIds.includes(post.boardId) && !known.has(post.id));
  const added = Object.fromEntries(unseen.map(({ id, boardId, topics }) => [id, { boardId, topics }]));
  return { ...copy, waiting: { ...copy.waiting, ...added } };
};

export const withHint = (copy: FeedCopy, { boardId, arrived }: PostsHint): FeedCopy =>
  withWaiting(
    copy,
    arrived.map((post) => ({ ...post, boardId })),
  );

export const withChanges = (copy: FeedCopy, { items, revision }: Changes): FeedCopy => {
  // A post that is missing from the stretch held whole can only have arrived since. Further down it may be an edit.
  const arrivals = items.filter((item) => !item.read && item.sortKey >= reachOf(copy, NO_FILTER));
  const followed = items.filter((item) => copy.boardIds.includes(item.boardId));
  return { ...withWaiting(copy, arrivals), items: merge(copy.items, followed), revision };
};

export const shownItems = (copy: FeedCopy, filter: FeedFilter): Announcement[] => {
  const reach = reachOf(copy, filter);
  return copy.items.filter(
    (item) => item.sortKey >= reach && !(item.id in copy.waiting) && matchesFilter(item, filter),
  );
};

export const waitingIds = (copy: FeedCopy, filter: FeedFilter): string[] =>
  Object.entries(copy.waiting).flatMap(([id, post]) => (matchesFilter(post, filter) ? [id] : []));

/** The newest posts with no gap among them, as a page from which a copy can start again. */
export const newestPage = (copy: FeedCopy, size: number): AnnouncementPage => {
  const whole = shownItems({ ...copy, waiting: {} }, NO_FILTER);
  const reach = whole.length > size ? whole[size - 1]?.sortKey : reachOf(copy, NO_FILTER);
  return { items: whole.slice(0, size), nextCursor: reach || null };
};
