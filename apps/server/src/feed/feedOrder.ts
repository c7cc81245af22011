import { type SQL, sql } from 'drizzle-orm';

import { announcements } from '../db/schema/announcements';
import { subscriptions } from '../db/schema/boards';
import { argument, studentId } from '../db/statement';
import type { Position } from './position';

/** The values of the placeholders below. With a `board`, the list holds that board alone. */
export type FeedRequest = Position & { userId: string; board: string | null; followedOnly: boolean; count: number };

export const TOP_OF_FEED: Position = { time: 'infinity', tieKey: 0, id: 0 };

export const feedKey: SQL = sql`${announcements.postedAt}, ${announcements.tieKey}, ${announcements.id}`;
export const newestFirst: SQL = sql`order by posted_at desc, tie_key desc, id desc`;
export const onePage: SQL = sql`limit ${argument('count', 'int')}`;

export const cursorTime = argument('time', 'timestamptz');
export const pastCursor: SQL = sql`(${feedKey}) < (${cursorTime}, ${argument('tieKey', 'bigint')}, ${argument('id', 'bigint')})`;

const board = argument('board', 'text');

/** The student's rows of `subscriptions` that the list draws on. */
export const followedInScope: SQL = sql`${subscriptions.userId} = ${studentId}
  and coalesce(${subscriptions.boardId} = ${board}, true)`;

/** Selects `board_id`. It does not serve a list of every board, which needs no such condition. */
export const boardsInScope: SQL = sql`
  select ${subscriptions.boardId} from ${subscriptions} where ${followedInScope} and ${argument('followedOnly', 'bool')}
  union all select ${board} where not ${argument('followedOnly', 'bool')}`;

export const spansEveryBoard = (request: FeedRequest): boolean => !request.followedOnly && request.board === null;
