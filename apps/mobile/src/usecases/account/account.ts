import { type Alerts, createAlerts } from '../alerts/alerts';
import { type Boards, createBoards } from '../boards';
import { patchQueries } from '../feed/announcementQueries';
import { createFeed, type Feed } from '../feed/feed';
import { createReads, type Reads } from '../feed/reads';
import { createMemos, type Memos } from '../memos/memos';
import { createSaved, type Saved } from '../saved/saved';
import type { AccountScope } from './accountScope';

/** A signed-in student's services. */
export type Account = AccountScope & {
  boards: Boards;
  feed: Feed;
  reads: Reads;
  saved: Saved;
  memos: Memos;
  alerts: Alerts;
};

export const createAccount = (scope: AccountScope): Account => {
  const boards = createBoards(scope);
  const feed = createFeed(scope, boards);
  const saved = createSaved(scope, feed);
  feed.onChanges((changes) => patchQueries(scope.queryClient, changes));
  return {
    ...scope,
    boards,
    feed,
    saved,
    reads: createReads(scope, feed),
    memos: createMemos(scope, feed),
    alerts: createAlerts(scope, { boards, feed, saved }),
  };
};
