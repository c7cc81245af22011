import { announcementSchema, boardIdSchema } from '@kkachi/api';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { type FeedCopy, newestPage, startCopy } from '../../entities/feedCopy';
import type { AccountScope } from '../account/accountScope';
import { oneAtATime } from '../account/oneAtATime';

export const OFFLINE_POSTS = 300;

export type FeedState = {
  /** Null until the device's copy has been read or the first page has come. */
  copy: FeedCopy | null;
  /** When the copy was last known to be current, in epoch milliseconds. */
  syncedAt: number | null;
  /** Why the last sync failed. */
  error: unknown;
  /** Too much has changed to patch the copy, and replacing it waits for the student. */
  outdated: boolean;
};

export type FeedStore = StoreApi<FeedState> & { restored: Promise<void> };

const summarySchema = z.object({
  boardIds: z.array(boardIdSchema),
  revision: z.int(),
  nextCursor: z.string().nullable(),
  syncedAt: z.number().nullable(),
  /** Ties the summary to the list that it was written with. */
  ids: z.string(),
});

const idsOf = (items: { id: string }[]): string => items.map((item) => item.id).join();

/** The feed's state, whose newest posts are kept on the device. */
export const createFeedStore = ({ storage }: AccountScope): FeedStore => {
  const store = createStore<FeedState>(() => ({ copy: null, syncedAt: null, error: null, outdated: false }));
  const postsSlot = storage.listSlot('feed', announcementSchema);
  const summarySlot = storage.slot('feedSummary', summarySchema);

  const save = oneAtATime(async () => {
    const { copy, syncedAt } = store.getState();
    if (!copy) return;
    const { items, nextCursor } = newestPage(copy, OFFLINE_POSTS);
    const summary = { boardIds: copy.boardIds, revision: copy.revision, nextCursor, syncedAt, ids: idsOf(items) };
    if (await postsSlot.write(items)) await summarySlot.write(summary);
  });

  const restore = async (): Promise<void> => {
    const [summary, items] = await Promise.all([summarySlot.read(), postsSlot.read()]);
    if (summary && items && summary.ids === idsOf(items)) {
      const { boardIds, revision, nextCursor, syncedAt } = summary;
      store.setState({ copy: startCopy(boardIds, revision, { items, nextCursor }), syncedAt });
    }
    store.subscribe((state, before) => state.copy !== before.copy && void save());
  };

  return { ...store, restored: restore() };
};
