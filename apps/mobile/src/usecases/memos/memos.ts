import type { Announcement, AnnouncementId } from '@kkachi/api';

import type { AccountScope } from '../account/accountScope';
import type { Feed } from '../feed/feed';

export type Memos = {
  /** The device's copy of an announcement that has a memo. */
  findAnnouncement: (id: AnnouncementId) => Announcement | undefined;
  /** Tries to send what is queued, and answers with how many memos are still unsent. */
  flush: () => Promise<number>;
};

export const createMemos = (_scope: AccountScope, _feed: Feed): Memos => ({
  findAnnouncement: () => undefined,
  flush: async () => 0,
});
