import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { announcements } from '../db/schema/announcements';

type Notice = Record<'boardId' | 'repostKey' | 'postedAt', SQLWrapper>;

/** Whether two rows are one notice on two boards. The limit in days keeps next term's identical notice apart. */
export const areCopies = (one: Notice, other: Notice): SQL<boolean> =>
  sql`(${one.repostKey} = ${other.repostKey} and ${one.boardId} <> ${other.boardId}
    and ${one.postedAt} - ${other.postedAt} between interval '-30 days' and interval '30 days')`;

const copy = alias(announcements, 'copy');

/** The ids of the copies of the row of `announcements` that are not taken down, in order of arrival. */
export const copyIds: SQL<string[]> = sql`array(${sql`select ${copy.id} from ${announcements} ${copy}
  where ${areCopies(copy, announcements)} and not ${copy.hidden} order by ${copy.id}`})`;
