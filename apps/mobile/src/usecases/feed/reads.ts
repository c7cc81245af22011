import { type AnnouncementId, type BoardId, type ReadThrough, type Unread, unreadSchema } from '@kkachi/api';
import { createStore, type StoreApi } from 'zustand';

import { isUnread, type ReadState, readStateOf } from '../../entities/readState';
import type { AccountScope } from '../account/accountScope';
import { createSyncedQuery } from '../account/syncedQuery';
import type { Feed } from './feed';
import { createReadQueue } from './readQueue';

export type Reads = {
  store: StoreApi<ReadState>;
  refresh: () => Promise<void>;
  markRead: (id: AnnouncementId) => void;
  /** Of one board, or with null of all. Posts still behind the pill stay unread. Answers with its undo, if any. */
  markAllRead: (boardId: BoardId | null) => (() => void) | undefined;
};

const withMoves = (unread: Unread, moves: ReadThrough[]): Unread => {
  const positions = new Map(moves.map((move) => [move.boardId, move.readThrough]));
  const items = unread.items.map((item) => ({ ...item, readThrough: positions.get(item.boardId) ?? item.readThrough }));
  return { ...unread, items };
};

/** The server's unread state, with this device's queued marks applied optimistically. */
export const createReads = (scope: AccountScope, feed: Feed): Reads => {
  const { api, storage } = scope;
  const unread = createSyncedQuery(scope, {
    name: 'unread',
    slot: storage.slot('unread', unreadSchema),
    fetch: () => api('GET /unread'),
    hints: ['reads', 'boards'],
  });
  const queue = createReadQueue(scope, (moves) => unread.update((serverState) => withMoves(serverState, moves)));
  const openedIds = new Set<string>();

  const computeState = (): ReadState => {
    const serverState = unread.current();
    return readStateOf(serverState && withMoves(serverState, queue.store.getState().moves), new Set(openedIds));
  };
  const store = createStore(computeState);

  /** The highest announcement id of `boardId`, excluding posts that are still behind the pill. */
  const getNewestVisibleId = (boardId: BoardId): number => {
    const readState = store.getState();
    const { items = [], waiting = {} } = feed.store.getState().copy ?? {};
    const serverIds = readState.boards?.get(boardId)?.unreadIds ?? [];
    const cachedIds = items
      .filter((item) => item.boardId === boardId && (isUnread(readState, item) || openedIds.has(item.id)))
      .map((item) => item.id);
    return Math.max(0, ...[...serverIds, ...cachedIds].filter((id) => !(id in waiting)).map(Number));
  };

  const markAllRead: Reads['markAllRead'] = (onlyBoardId) => {
    const previousUnread = unread.current();
    const boardIds = onlyBoardId ? [onlyBoardId] : (feed.store.getState().copy?.boardIds ?? []);
    const getReadThrough = (boardId: BoardId): number => store.getState().boards?.get(boardId)?.readThrough ?? 0;

    const moves = boardIds
      .map((boardId) => ({ boardId, readThrough: getNewestVisibleId(boardId) }))
      .filter(({ boardId, readThrough }) => readThrough > getReadThrough(boardId));
    if (moves.length === 0) return undefined;

    const undoMoves = moves.map(({ boardId, readThrough }) => ({
      boardId,
      readThrough: getReadThrough(boardId),
      undoing: readThrough,
    }));
    queue.enqueueMarks({ moves });

    return () => {
      unread.update((current) => previousUnread ?? current);
      queue.enqueueMarks({ moves: undoMoves });
    };
  };

  queue.store.subscribe(({ ids }) => {
    ids.forEach((id) => openedIds.add(id));
    store.setState(computeState());
  });
  unread.watch(() => store.setState(computeState()));
  feed.onChanges(unread.refresh);

  return {
    store,
    refresh: unread.refresh,
    markRead: (id) => void (openedIds.has(id) || queue.enqueueMarks({ ids: [id] })),
    markAllRead,
  };
};
