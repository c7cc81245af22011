import { type Board, type BoardId, MAX_PAGE_SIZE, PAGE_SIZE } from '@kkachi/api';

import {
  type Changes,
  type FeedCopy,
  newestPage,
  reachOf,
  startCopy,
  THE_END,
  withBoardsOnly,
  withChanges,
  withoutPosts,
  withPage,
} from '../../entities/feedCopy';
import { type FeedFilter, NO_FILTER } from '../../entities/feedFilter';
import type { AccountScope } from '../account/accountScope';
import type { Boards } from '../boards';
import { type FeedStore, OFFLINE_POSTS } from './feedStore';

type FeedLoader = {
  /** Fetches the changes and patches the copy. If they are incomplete, `mayReplace` allows a reload of page one. */
  syncChanges: (options: { mayReplace: boolean }) => Promise<Changes>;
  loadMore: (filter: FeedFilter, limit?: number) => Promise<void>;
  /** Loads on until the device holds all that it keeps for offline reading. */
  topUp: () => Promise<void>;
  /** Drops unfollowed boards from the copy, and answers whether it lacks a followed one. */
  followBoards: (boards: Board[]) => boolean;
};

const followedIds = (boards: Board[]): BoardId[] => boards.filter((board) => board.subscribed).map(({ id }) => id);

/** The requests that fill the feed's copy. */
export const createFeedLoader = ({ api, queryClient }: AccountScope, boards: Boards, store: FeedStore): FeedLoader => {
  // Filters a taken-down post out of the pages that were in flight during the takedown.
  const hiddenIds = new Set<string>();
  const setCopy = (copy: FeedCopy): void => store.setState({ copy: withoutPosts(copy, hiddenIds) });
  const lacksBoard = (copy: FeedCopy): boolean =>
    followedIds(boards.list.current() ?? []).some((id) => !copy.boardIds.includes(id));

  const reloadFirstPage = async (changes: Changes): Promise<void> => {
    const cachedBoards = boards.list.current();
    const [boardList, page] = await Promise.all([
      cachedBoards ?? api('GET /boards').then(({ items }) => items),
      api('GET /announcements', { query: { limit: PAGE_SIZE } }),
    ]);
    if (!boards.list.current()) queryClient.setQueryData(boards.list.options.queryKey, boardList);

    const boardIds = followedIds(boardList);
    if (boardIds.join() !== followedIds(boards.list.current() ?? []).join()) return reloadFirstPage(changes);
    // `page` is newer than every known takedown, and may contain a post whose takedown was undone.
    hiddenIds.clear();
    setCopy(startCopy(boardIds, changes.revision, page));
    store.setState({ outdated: false });
  };

  const loadMore: FeedLoader['loadMore'] = async (filter, limit = PAGE_SIZE) => {
    const before = store.getState().copy;
    if (!before || reachOf(before, filter) === THE_END) return;
    const { boardId, topics, unreadOnly } = filter;
    const page = await api('GET /announcements', {
      query: {
        cursor: reachOf(before, filter),
        limit,
        topics,
        board: boardId ?? undefined,
        unread: unreadOnly || undefined,
      },
    });
    // A copy that has started again has a new list of boards, and this page does not follow on from it.
    const { copy } = store.getState();
    if (copy?.boardIds === before.boardIds) setCopy(withPage(copy, filter, page));
  };

  const topUp = async (): Promise<void> => {
    const { copy } = store.getState();
    const held = copy && newestPage(copy, OFFLINE_POSTS);
    if (!held?.nextCursor || held.items.length >= OFFLINE_POSTS) return;
    await loadMore(NO_FILTER, Math.min(MAX_PAGE_SIZE, OFFLINE_POSTS - held.items.length));
    return topUp();
  };

  return {
    loadMore,
    topUp,
    syncChanges: async ({ mayReplace }) => {
      const changes = await api('GET /changes', { query: { since: store.getState().copy?.revision } });
      changes.hiddenIds.forEach((id) => hiddenIds.add(id));
      changes.items.forEach(({ id }) => hiddenIds.delete(id));
      const { copy } = store.getState();
      if (!copy || lacksBoard(copy) || (!changes.complete && mayReplace)) await reloadFirstPage(changes);
      else if (changes.complete) setCopy(withChanges(copy, changes));
      else store.setState({ outdated: true });
      return changes;
    },
    followBoards: (boardList) => {
      const { copy } = store.getState();
      const followed = followedIds(boardList);
      if (copy?.boardIds.some((id) => !followed.includes(id))) setCopy(withBoardsOnly(copy, followed));
      return copy !== null && lacksBoard(copy);
    },
  };
};
