import { kstDay } from '@kkachi/rules';
import { z } from 'zod';

import type { AccountScope } from './account/accountScope';
import { createSyncedQuery, type SyncedQuery } from './account/syncedQuery';
import type { Feed } from './feed/feed';

const schema = z.object({ count: z.int(), countedOn: z.string() });

export type ClosingThisWeek = SyncedQuery<z.infer<typeof schema>>;

/** Kept on the device, so that its line above the feed is there from the first frame and pushes nothing down. */
export const createClosingThisWeek = (scope: AccountScope, feed: Feed): ClosingThisWeek => {
  const query = createSyncedQuery(scope, {
    name: 'closingThisWeek',
    slot: scope.storage.slot('closingThisWeek', schema),
    fetch: async () => {
      const { closingThisWeek } = await scope.api('GET /deadlines', { query: { limit: 1 } });
      return { count: closingThisWeek, countedOn: kstDay(Date.now()) };
    },
    hints: ['boards', 'saved'],
  });
  feed.onChanges(query.refresh);
  return query;
};
