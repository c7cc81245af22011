import { type Announcement, ApiError, MAX_PAGE_SIZE, type ParsedRequest, UNREAD_IDS_PER_BOARD } from '@kkachi/api';
import { daysLeft, foldForSearch, kstDay, searchTerms } from '@kkachi/rules';
import { orderBy, sortBy } from 'es-toolkit';

import type { Account, Database, Handlers } from './database';

type ListQuery = ParsedRequest<'GET /deadlines'>['query'];

const DAY_MS = 86_400_000;

/** Fills in the fields that differ per account. */
export const personalizeAnnouncement = (account: Account, item: Announcement): Announcement => {
  const readThrough = account.subscriptions.get(item.boardId)?.readThrough ?? Infinity;
  return {
    ...item,
    ...account.savedItems.get(item.id),
    saved: account.savedItems.has(item.id),
    read: Number(item.id) <= readThrough || account.readIds.has(item.id),
  };
};

/** Epoch milliseconds, or NaN without a deadline. */
export const getDeadlineTime = (item: Announcement) => Date.parse(item.ownDeadlineAt ?? item.deadlineAt ?? '');

/** NaN without a deadline. */
export const getDaysLeft = (item: Announcement) => daysLeft(getDeadlineTime(item), kstDay(Date.now()));

const matchesSearch = (item: Announcement, query: string) => {
  const terms = searchTerms(query);
  const texts = [item.title, item.body, ...item.posters.map((poster) => poster.text ?? '')].map(foldForSearch);
  return terms.length > 0 && terms.every((term) => texts.some((text) => text.includes(term)));
};

const takePage = (items: Announcement[], { cursor, limit }: ListQuery) => {
  if (cursor && !/^.{24}_\d{16}_\d{15}$/.test(cursor)) {
    throw new ApiError(400, 'invalid_request', 'query.cursor: must be a nextCursor or a sortKey');
  }
  return { items: items.slice(0, limit), nextCursor: items.length > limit ? items[limit - 1].sortKey : null };
};

export const createFeedHandlers = (database: Database): Handlers => {
  const { boards, announcements, requireBoard, requireAnnouncement } = database;

  const listAnnouncements = (account: Account, { scope = 'all', topics = [] }: Partial<ListQuery> = {}) =>
    announcements
      .filter((item) => scope === 'all' || account.subscriptions.has(item.boardId))
      .filter((item) => topics.length === 0 || item.topics.some((topic) => topics.includes(topic)))
      .map((item) => personalizeAnnouncement(account, item));

  return {
    'GET /boards': ({ account }) => ({
      items: boards.map((board) => ({ ...board, subscribed: account.subscriptions.has(board.id) })),
    }),

    'PUT /subscriptions/{boardId}': ({ account, params }) => {
      const { id } = requireBoard(params.boardId);
      if (account.subscriptions.has(id)) return;
      const firstUnreadIndex = announcements.findIndex(
        (item) => item.boardId === id && Date.parse(item.postedAt) > Date.now() - DAY_MS,
      );
      const readThrough = firstUnreadIndex === -1 ? announcements.length : firstUnreadIndex;
      account.subscriptions.set(id, { readThrough, hasBell: false });
    },

    'DELETE /subscriptions/{boardId}': ({ account, params }) =>
      void account.subscriptions.delete(requireBoard(params.boardId).id),

    'GET /announcements': ({ account, query }) => {
      if (query.board) requireBoard(query.board);
      const items = listAnnouncements(account, query)
        .filter((item) => !query.board || item.boardId === query.board)
        .filter((item) => !query.unread || !item.read)
        .filter((item) => !query.q || matchesSearch(item, query.q))
        .filter((item) => !query.cursor || item.sortKey < query.cursor);
      return takePage(orderBy(items, ['sortKey'], ['desc']), query);
    },

    'GET /announcements/{id}': ({ account, params }) =>
      personalizeAnnouncement(account, requireAnnouncement(params.id)),

    // Only the collector links reposts, so seeded announcements have none.
    'GET /announcements/{id}/copies': ({ params }) => {
      requireAnnouncement(params.id);
      return { items: [] };
    },

    'GET /changes': ({ account, query: { since = Infinity } }) => {
      const revision = announcements.length;
      const items = listAnnouncements(account)
        .filter((item) => item.revision > since)
        .filter((item) => account.subscriptions.has(item.boardId) || item.saved || account.memos.get(item.id)?.text);
      const complete = since <= revision && items.length <= MAX_PAGE_SIZE;
      return { items: complete ? items : [], hiddenIds: [], revision, complete };
    },

    'GET /deadlines': ({ account, query }) => {
      const openItems = sortBy(
        listAnnouncements(account, query).filter((item) => getDaysLeft(item) >= 0),
        [getDeadlineTime],
      );
      const startIndex = openItems.findIndex((item) => item.sortKey === query.cursor) + 1;
      return {
        ...takePage(openItems.slice(startIndex), query),
        closingThisWeek: openItems.filter((item) => getDaysLeft(item) <= 7).length,
      };
    },

    'GET /unread': ({ account }) => {
      const unreadItems = listAnnouncements(account)
        .filter((item) => !item.read)
        .reverse();
      const items = [...account.subscriptions].map(([boardId, { readThrough }]) => {
        const unreadIds = unreadItems.filter((item) => item.boardId === boardId).map((item) => item.id);
        return { boardId, readThrough, unreadIds: unreadIds.slice(0, UNREAD_IDS_PER_BOARD) };
      });
      return { items: sortBy(items, ['boardId']), latestArrival: announcements.length };
    },

    'PUT /reads': ({ account, body }) => body.ids.forEach((id) => account.readIds.add(id)),

    'PUT /reads/through': ({ account, body }) => {
      for (const { boardId, readThrough, undoing } of body.items) {
        const subscription = account.subscriptions.get(boardId);
        if (!subscription) continue;
        const isApplicable =
          undoing === undefined ? readThrough > subscription.readThrough : undoing === subscription.readThrough;
        if (isApplicable) subscription.readThrough = Math.min(readThrough, announcements.length);
      }
    },
  };
};
