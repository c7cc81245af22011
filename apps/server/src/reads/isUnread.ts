import { type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { announcements, isNews } from '../db/schema/announcements';
import { subscriptions } from '../db/schema/boards';
import { readMarks } from '../db/schema/reads';
import { studentId } from '../db/statement';
import { areCopies } from '../feed/copies';

export const latestArrival: SQL = sql`(select coalesce(max(${announcements.id}), 0) from ${announcements})`;

// Each of the rest is a condition on `announcements` joined to the student's `subscriptions`.

const copy = alias(announcements, 'copy');

export const arrivedUnread: SQL = sql`(${announcements.id} > ${subscriptions.readThrough} and ${isNews(announcements)})`;

/** Copies are looked up when asked, so one that arrives after the reading counts too. */
export const neverOpened: SQL = sql`(
  not exists (select from ${readMarks}
    where ${readMarks.userId} = ${studentId} and ${readMarks.announcementId} = ${announcements.id} offset 0)
  and not exists (select from ${announcements} ${copy} where ${areCopies(copy, announcements)}
    and exists (select from ${readMarks}
      where ${readMarks.userId} = ${studentId} and ${readMarks.announcementId} = ${copy.id} offset 0) offset 0))`;

/** Nothing is unread on a board that the student does not follow. */
export const isUnread: SQL<boolean> = sql`(case when ${arrivedUnread} then ${neverOpened} else false end)`;
