import { type AnnouncementId, type Memo, memoSchema } from '@kkachi/api';
import { keyBy } from 'es-toolkit';

import type { AccountScope } from '../account/accountScope';
import { createSyncedQuery } from '../account/syncedQuery';
import type { MemoStore } from './memoStore';
import type { ServerClock } from './serverClock';

export type ServerMemos = {
  restored: Promise<void>;
  /** Records the version that the server answered an edit with. */
  recordMemo: (memo: Memo) => void;
};

const indexByAnnouncement = (memos: Memo[]): Record<AnnouncementId, Memo> =>
  keyBy(memos, (memo) => memo.announcementId);

/** Keeps `serverMemos` in `store` current, and a copy of it on the device. */
export const createServerMemos = (scope: AccountScope, store: MemoStore, clock: ServerClock): ServerMemos => {
  const query = createSyncedQuery(scope, {
    name: 'memos',
    slot: scope.storage.listSlot('memos', memoSchema),
    hints: ['memos'],
    fetch: async () => {
      const { items, tombstones, serverTime } = await scope.api('GET /memos');
      clock.calibrate(serverTime);
      return [...items, ...tombstones];
    },
  });
  query.watch((memos) => store.setState({ serverMemos: indexByAnnouncement(memos) }));

  return {
    restored: query.restored,
    recordMemo: (memo) => {
      // `update` skips a query without data, and an edit can be acknowledged before the first list arrives.
      if (!query.current()) scope.queryClient.setQueryData(query.options.queryKey, []);
      query.update((memos) => Object.values(indexByAnnouncement([...memos, memo])));
    },
  };
};
