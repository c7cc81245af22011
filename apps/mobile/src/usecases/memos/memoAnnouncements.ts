import { type Announcement, type AnnouncementId, announcementSchema } from '@kkachi/api';
import { partition, uniqBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { type MemoState, selectHasMemo } from '../../entities/memoState';
import type { AccountScope } from '../account/accountScope';
import { oneAtATime } from '../account/oneAtATime';
import { patchAnnouncements } from '../feed/announcementQueries';
import type { Feed } from '../feed/feed';
import type { MemoStore } from './memoStore';

export type MemoAnnouncements = {
  cache: StoreApi<Announcement[]>;
  restored: Promise<void>;
  findAnnouncement: (id: AnnouncementId) => Announcement | undefined;
  /** Caches an announcement whose memo may not have reached the server yet. */
  addAnnouncement: (announcement: Announcement) => void;
};

/** Caches the announcements that have a memo on the device, so that they open offline. */
export const createMemoAnnouncements = (scope: AccountScope, feed: Feed, store: MemoStore): MemoAnnouncements => {
  const slot = scope.storage.listSlot('memoAnnouncements', announcementSchema);
  const cache = createStore<Announcement[]>(() => []);
  // The server omits an announcement that was taken down, so a missing id is requested only once.
  let omittedIds: AnnouncementId[] = [];
  let isStale = false;

  const restored = slot.read().then((announcements = []) => cache.setState(announcements, true));
  const findAnnouncement = (id: AnnouncementId): Announcement | undefined =>
    cache.getState().find((announcement) => announcement.id === id);
  const setAnnouncements = (announcements: Announcement[]): void => {
    cache.setState(announcements, true);
    void slot.write(announcements);
  };

  const listMissingIds = (): AnnouncementId[] =>
    Object.values(store.getState().serverMemos)
      .flatMap((memo) => (memo?.text ? [memo.announcementId] : []))
      .filter((id) => !findAnnouncement(id));

  const refreshIfNeeded = oneAtATime(async () => {
    await Promise.all([restored, store.restored]);
    const missingIds = listMissingIds();
    if (!isStale && missingIds.every((id) => omittedIds.includes(id))) return;

    // After a failure, the next resync tries again.
    const reply = await scope.api('GET /memos/announcements').catch(() => undefined);
    if (!reply) return;
    const { queuedEdits, conflicts } = store.getState();
    const localIds = [...queuedEdits, ...conflicts].map((edit) => edit.announcementId);
    const localAnnouncements = cache.getState().filter(({ id }) => localIds.includes(id));
    setAnnouncements(uniqBy([...reply.items, ...localAnnouncements], ({ id }) => id));
    omittedIds = missingIds.filter((id) => !findAnnouncement(id));
    isStale = false;
  });

  // The server stops reporting changes to an announcement once its memo is deleted, so the copy would go stale.
  const evictDeleted = (state: MemoState): void => {
    const isDeleted = ({ id }: Announcement): boolean => id in state.serverMemos && !selectHasMemo(state, id);
    const [deleted, remaining] = partition(cache.getState(), isDeleted);
    if (deleted.length > 0) setAnnouncements(remaining);
  };

  store.subscribe((state, previous) => {
    if (state.serverMemos === previous.serverMemos) return;
    evictDeleted(state);
    void refreshIfNeeded();
  });
  scope.live.onResync(refreshIfNeeded);
  feed.onChanges((changes) => {
    if (cache.getState().length === 0) return;
    setAnnouncements(patchAnnouncements(cache.getState(), changes));
    isStale ||= !changes.complete;
    void refreshIfNeeded();
  });

  return {
    cache,
    restored,
    findAnnouncement,
    addAnnouncement: (announcement) => {
      if (!findAnnouncement(announcement.id)) setAnnouncements([...cache.getState(), announcement]);
    },
  };
};
