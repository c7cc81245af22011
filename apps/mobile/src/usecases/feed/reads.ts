import {
  type AnnouncementId,
  announcementIdSchema,
  type BoardId,
  MAX_READ_BATCH,
  type ReadThrough,
  readThroughSchema,
  type Unread,
  unreadSchema,
} from '@kkachi/api';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { isUnread, type ReadState, readStateOf } from '../../entities/readState';
import type { AccountScope } from '../account/accountScope';
import { oneAtATime } from '../account/oneAtATime';
import { createSyncedQuery } from '../account/syncedQuery';
import type { Feed } from './feed';

export type Reads = {
  store: StoreApi<ReadState>;
  refresh: () => Promise<void>;
  markRead: (id: AnnouncementId) => void;
  /** Of one board, or with null of all. Posts still behind the pill stay unread. Answers with its undo, if any. */
  markAllRead: (boardId: BoardId | null) => (() => void) | undefined;
};

const queueSchema = z.object({ ids: z.array(announcementIdSchema), moves: z.array(readThroughSchema) });
type Queue = z.infer<typeof queueSchema>;

const withMoves = (unread: Unread, moves: ReadThrough[]): Unread => {
  const positions = new Map(moves.map((move) => [move.boardId, move.readThrough]));
  const items = unread.items.map((item) => ({ ...item, readThrough: positions.get(item.boardId) ?? item.readThrough }));
  return { ...unread, items };
};

/** Read marks show at once, wait on the device while offline, and reach the student's other devices. */
export const createReads = (scope: AccountScope, feed: Feed): Reads => {
  const { api, storage, live } = scope;
  const unread = createSyncedQuery(scope, {
    name: 'unread',
    slot: storage.slot('unread', unreadSchema),
    fetch: () => api('GET /unread'),
    hints: ['reads', 'boards'],
  });
  const queueSlot = storage.slot('readQueue', queueSchema);
  const openedIds = new Set<string>();
  let queue: Queue = { ids: [], moves: [] };

  const compute = (): ReadState => {
    const known = unread.current();
    return readStateOf(known && withMoves(known, queue.moves), new Set(openedIds));
  };
  const store = createStore(compute);

  const setQueue = (next: Queue): void => {
    queue = next;
    next.ids.forEach((id) => openedIds.add(id));
    void queueSlot.write(next);
    store.setState(compute());
  };

  const send = oneAtATime(async () => {
    while (queue.ids.length + queue.moves.length > 0) {
      const ids = queue.ids.slice(0, MAX_READ_BATCH);
      // A mark and its undo go in separate requests, in order.
      const moves = queue.moves.filter((move) => move === queue.moves.find(({ boardId }) => boardId === move.boardId));
      if (ids.length > 0) await api('PUT /reads', { body: { ids } });
      if (moves.length > 0) await api('PUT /reads/through', { body: { items: moves } });
      unread.update((known) => withMoves(known, moves));
      setQueue({
        ids: queue.ids.filter((id) => !ids.includes(id)),
        moves: queue.moves.filter((move) => !moves.includes(move)),
      });
    }
  });
  // What fails stays queued for the next resync.
  const flush = (): void => void send().catch(() => undefined);
  const enqueue = ({ ids = [], moves = [] }: Partial<Queue>): void => {
    setQueue({ ids: [...queue.ids, ...ids], moves: [...queue.moves, ...moves] });
    flush();
  };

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
    enqueue({ moves });

    return () => {
      unread.update((current) => previousUnread ?? current);
      enqueue({ moves: undoMoves });
    };
  };

  void queueSlot.read().then((stored) => stored && enqueue(stored));
  unread.watch(() => store.setState(compute()));
  live.onResync(flush);
  feed.onChanges(unread.refresh);

  return {
    store,
    refresh: unread.refresh,
    markRead: (id) => void (openedIds.has(id) || enqueue({ ids: [id] })),
    markAllRead,
  };
};
