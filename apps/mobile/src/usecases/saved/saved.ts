import { type Announcement, announcementSchema } from '@kkachi/api';

import type { AccountScope } from '../account/accountScope';
import { createSyncedQuery, type SyncedQuery } from '../account/syncedQuery';
import type { Feed } from '../feed/feed';

export type Saved = { list: SyncedQuery<Announcement[]> };

export const createSaved = (scope: AccountScope, _feed: Feed): Saved => ({
  list: createSyncedQuery(scope, {
    name: 'saved',
    slot: scope.storage.listSlot('saved', announcementSchema),
    fetch: async () => (await scope.api('GET /saved')).items,
    hints: ['saved'],
  }),
});
