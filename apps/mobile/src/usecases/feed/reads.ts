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

  void queueSlot.read().then((stored) => stored && enqueue(stored));
  unread.watch(() => store.setState(compute()));
  live.onResync(flush);
  feed.onChanges(unread.refresh);

  return {
    store,
    refresh: unread.refresh,
    markRead: (id) => void (openedIds.has(id) || enqueue({ ids: [id] })),
    markAllRead: (onlyBoardId) => {
      const before = unread.current();
      const { items = [], waiting = {} } = feed.store.getState().copy ?? {};
      const unreadItems = items.filter((item) => isUnread(store.getState(), item));
      const undos = [...(store.getState().boards ?? [])].flatMap(([boardId, { readThrough, unreadIds }]) => {
        const seen = [...unreadIds, ...unreadItems.filter((item) => item.boardId === boardId).map((item) => item.id)];
        const undoing = Math.max(...seen.filter((id) => !(id in waiting)).map(Number));
        return (onlyBoardId ?? boardId) === boardId && undoing > readThrough ? [{ boardId, readThrough, undoing }] : [];
      });
      if (undos.length === 0) return undefined;
      enqueue({ moves: undos.map(({ boardId, undoing }) => ({ boardId, readThrough: undoing })) });

      return () => {
        unread.update((known) => before ?? known);
        enqueue({ moves: undos });
      };
    },
  };
};
