import { type Announcement, type AnnouncementId, announcementSchema } from '@kkachi/api';
import { uniqBy } from 'es-toolkit';

import type { AccountScope } from '../account/accountScope';
import { oneAtATime } from '../account/oneAtATime';
import { patchAnnouncements } from '../feed/announcementQueries';
import type { Feed } from '../feed/feed';
import type { MemoStore } from './memoStore';

export type MemoAnnouncements = {
  restored: Promise<void>;
  findAnnouncement: (id: AnnouncementId) => Announcement | undefined;
  /** Caches an announcement whose memo may not have reached the server yet. */
  addAnnouncement: (announcement: Announcement) => void;
};

/** Caches the announcements that have a memo on the device, so that they open offline. */
export const createMemoAnnouncements = (scope: AccountScope, feed: Feed, store: MemoStore): MemoAnnouncements => {
  const slot = scope.storage.listSlot('memoAnnouncements', announcementSchema);
  // The server omits an announcement that was taken down, so a missing id is requested only once.
  let omittedIds: AnnouncementId[] = [];
  let announcements: Announcement[] = [];
  let isStale = false;

  const restored = slot.read().then((storedAnnouncements = []) => {
    announcements = storedAnnouncements;
  });
  const findAnnouncement = (id: AnnouncementId): Announcement | undefined =>
    announcements.find((announcement) => announcement.id === id);
  const setAnnouncements = (nextAnnouncements: Announcement[]): void => {
    announcements = nextAnnouncements;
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
    const localAnnouncements = announcements.filter(({ id }) => localIds.includes(id));
    setAnnouncements(uniqBy([...reply.items, ...localAnnouncements], ({ id }) => id));
    omittedIds = missingIds.filter((id) => !findAnnouncement(id));
    isStale = false;
  });

  store.subscribe((state, previous) => state.serverMemos !== previous.serverMemos && void refreshIfNeeded());
  scope.live.onResync(refreshIfNeeded);
  feed.onChanges((changes) => {
    if (announcements.length === 0) return;
    setAnnouncements(patchAnnouncements(announcements, changes));
    isStale ||= !changes.complete;
    void refreshIfNeeded();
  });

  return {
    restored,
    findAnnouncement,
    addAnnouncement: (announcement) => {
      if (!findAnnouncement(announcement.id)) setAnnouncements([...announcements, announcement]);
    },
  };
};
