import {
  announcementIdSchema,
  isPermanentRefusal,
  MAX_READ_BATCH,
  type ReadThrough,
  readThroughSchema,
} from '@kkachi/api';
import { difference, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { AccountScope } from '../account/accountScope';
import { oneAtATime } from '../account/oneAtATime';

/** `ids` are opened announcements, and `moves` are changes to a board's `readThrough`. */
const readMarksSchema = z.object({ ids: z.array(announcementIdSchema), moves: z.array(readThroughSchema) });
type ReadMarks = z.infer<typeof readMarksSchema>;

type ReadQueue = { store: StoreApi<ReadMarks>; enqueueMarks: (marks: Partial<ReadMarks>) => void };

/** Resolves to false if the server refuses `request` permanently, and rejects on a failure that a retry could fix. */
const checkAccepted = async (request: Promise<void>): Promise<boolean> => {
  try {
    await request;
    return true;
  } catch (error) {
    if (isPermanentRefusal(error)) return false;
    throw error;
  }
};

/** Persists read marks until the server responds. A refused batch is dropped, so that it cannot block later ones. */
export const createReadQueue = (
  { api, storage, live }: AccountScope,
  onMovesAccepted: (moves: ReadThrough[]) => void,
): ReadQueue => {
  const slot = storage.slot('readQueue', readMarksSchema);
  const store = createStore<ReadMarks>(() => ({ ids: [], moves: [] }));
  store.subscribe((marks) => void slot.write(marks));

  const sendBatches = async (): Promise<void> => {
    const ids = store.getState().ids.slice(0, MAX_READ_BATCH);
    // A move and its undo go in separate requests, in order.
    const moves = uniqBy(store.getState().moves, ({ boardId }) => boardId);
    if (ids.length === 0 && moves.length === 0) return;

    if (ids.length > 0) await checkAccepted(api('PUT /reads', { body: { ids } }));
    if (moves.length > 0) {
      const isAccepted = await checkAccepted(api('PUT /reads/through', { body: { items: moves } }));
      if (isAccepted) onMovesAccepted(moves);
    }
    store.setState((marks) => ({ ids: difference(marks.ids, ids), moves: difference(marks.moves, moves) }));
    return sendBatches();
  };
  // After a failure, the marks stay queued for the next resync.
  const flushQueue = oneAtATime(() => sendBatches().catch(() => undefined));

  const enqueueMarks: ReadQueue['enqueueMarks'] = ({ ids = [], moves = [] }) => {
    store.setState((marks) => ({ ids: [...marks.ids, ...ids], moves: [...marks.moves, ...moves] }));
    void flushQueue();
  };

  void slot.read().then((storedMarks) => storedMarks && enqueueMarks(storedMarks));
  live.onResync(flushQueue);

  return { store, enqueueMarks };
};
