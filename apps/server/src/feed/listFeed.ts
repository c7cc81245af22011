import { sql } from 'drizzle-orm';

import type { Context } from '../context';
import { announcements } from '../db/schema/announcements';
import { subscriptions } from '../db/schema/boards';
import { arrivedUnread, neverOpened } from '../reads/isUnread';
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

// Sorted first, so that read marks are looked up only until the page is full.
const unreadOnly = sql`
  select id from (
    select arrived.* from ${subscriptions}, lateral (
      select ${feedKey}, ${announcements.boardId}, ${announcements.repostKey} from ${announcements}
      where ${announcements.boardId} = ${subscriptions.boardId} and ${arrivedUnread} offset 0) arrived
    where ${followedInScope} ${newestFirst} offset 0) ${announcements}
  where ${pastCursor} and ${neverOpened} ${newestFirst} ${onePage}`;

export const createFeed = (
  context: Context,
): ((request: FeedRequest, unread: boolean) => Promise<ApiAnnouncement[]>) => {
  const listEveryBoard = prepareAnnouncementList(context, 'feed_of_every_board', everyBoard);
  const listSomeBoards = prepareAnnouncementList(context, 'feed', someBoards);
  const listUnread = prepareAnnouncementList(context, 'unread_feed', unreadOnly);

  return (request, unread) => {
    if (unread) return listUnread(request);
    return spansEveryBoard(request) ? listEveryBoard(request) : listSomeBoards(request);
  };
};
