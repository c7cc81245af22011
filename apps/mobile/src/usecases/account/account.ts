import { type Alerts, createAlerts } from '../alerts/alerts';
import { type Boards, createBoards } from '../boards';
import { type ClosingThisWeek, createClosingThisWeek } from '../closingThisWeek';
import { keepQueriesCurrent } from '../feed/announcementQueries';
import { createFeed, type Feed } from '../feed/feed';
import { createReads, type Reads } from '../feed/reads';
import { createMemos, type Memos } from '../memos/memos';
import { createRecentSearches, type RecentSearches } from '../recentSearches';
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
  closingThisWeek: ClosingThisWeek;
  recentSearches: RecentSearches;
};

export const createAccount = (scope: AccountScope): Account => {
  const boards = createBoards(scope);
  const feed = createFeed(scope, boards);
  const saved = createSaved(scope);
  keepQueriesCurrent(scope, feed);
  return {
    ...scope,
    boards,
    feed,
    saved,
    reads: createReads(scope, feed),
    recentSearches: createRecentSearches(scope),
    closingThisWeek: createClosingThisWeek(scope, feed),
    memos: createMemos(scope, feed),
    alerts: createAlerts(scope, { boards, feed, saved }),
  };
};
