import { sql } from 'drizzle-orm';

import type { Context } from '../context';
import { announcements } from '../db/schema/announcements';
import { subscriptions } from '../db/schema/boards';
import { arrivedUnread, neverOpened } from '../reads/isUnread';
import { type Filter, passesFilter } from '../search/filter';
import { createSearch } from '../search/searchFeed';
import type { ApiAnnouncement } from './announcementContent';
import { prepareAnnouncementList } from './announcementList';
import {
  boardsInScope,
  feedKey,
  type FeedRequest,
  followedInScope,
  newestFirst,
  onePage,
  pastCursor,
  spansEveryBoard,
} from './feedOrder';

const shownPastCursor = sql`select ${feedKey} from ${announcements} where not ${announcements.hidden} and ${pastCursor}`;

const everyBoard = sql`select id from (${shownPastCursor} ${newestFirst} ${onePage}) newest`;

// A page from each board, merged. Walking one index of all boards would take long when the student's are quiet.
const someBoards = sql`
  select id from (${boardsInScope}) scope,
    lateral (${shownPastCursor} and ${announcements.boardId} = scope.board_id ${newestFirst} ${onePage}) newest
  ${newestFirst} ${onePage}`;

// Unread posts are few, so no index but their own is asked. They are sorted first, and tested until the page is full.
const unreadOnly = sql`
  select id from (
    select arrived.* from ${subscriptions}, lateral (
      select ${feedKey} from ${announcements}
      where ${announcements.boardId} = ${subscriptions.boardId} and ${arrivedUnread} and (${pastCursor}) is true
      offset 0) arrived
    where ${followedInScope} ${newestFirst} offset 0) candidate
  where exists (select from ${announcements}
    where ${announcements.id} = candidate.id and ${passesFilter} and ${neverOpened} offset 0)
  ${newestFirst} ${onePage}`;

type Feed = (request: FeedRequest & Filter & { unread: boolean }) => Promise<ApiAnnouncement[]>;

export const createFeed = (context: Context): Feed => {
  const listEveryBoard = prepareAnnouncementList(context, 'feed_of_every_board', everyBoard);
  const listSomeBoards = prepareAnnouncementList(context, 'feed', someBoards);
  const listUnread = prepareAnnouncementList(context, 'unread_feed', unreadOnly);
  const search = createSearch(context);

  return (request) => {
    if (request.unread) return listUnread(request);
    if (request.terms.length > 0 || request.topics.length > 0) return search(request);
    return spansEveryBoard(request) ? listEveryBoard(request) : listSomeBoards(request);
  };
};
