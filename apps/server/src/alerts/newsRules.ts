import { type SQL, sql } from 'drizzle-orm';

import { users } from '../db/schema/accounts';
import { boardBells, keywords } from '../db/schema/alerts';
import { announcements } from '../db/schema/announcements';
import { subscriptions } from '../db/schema/boards';
import { savedItems } from '../db/schema/saved';

// Each rule speaks of a row of `announcements`. It is asked when an alert is sent and again when it is fetched, so that
// whatever the student has turned off in between is cancelled.

/** How long a post counts as new: for a late body to match a keyword, and for a phone to fetch its alert. */
export const NEWS_LIFETIME: SQL = sql.raw(`interval '3 days'`);

export const bellCovers: SQL = sql`(${boardBells.boardId} = ${announcements.boardId}
  and ${boardBells.createdAt} <= ${announcements.firstSeenAt})`;

/** Says nothing of the keyword's terms. */
export const keywordCovers: SQL = sql`(${keywords.createdAt} <= ${announcements.firstSeenAt}
  and (${keywords.scope} = 'all' or exists (select from ${subscriptions}
    where ${subscriptions.userId} = ${keywords.userId} and ${subscriptions.boardId} = ${announcements.boardId})))`;

export const moveOccasion: SQL = sql`floor(extract(epoch from ${announcements.deadlineAt}))::text`;

/** The students who had saved it with its earlier deadline, and still go by the stated one. */
export const studentsToTellOfMove = (now: SQL): SQL => sql`
  select ${savedItems.userId} from ${savedItems} join ${users} on ${users.id} = ${savedItems.userId}
  where ${savedItems.announcementId} = ${announcements.id} and ${savedItems.savedAt} <= ${announcements.deadlineMovedAt}
    and ${users.alertsEnabled} and not ${savedItems.applied} and ${savedItems.ownDeadlineAt} is null
    and greatest(${announcements.deadlineAt}, ${announcements.previousDeadlineAt}) > ${now}`;
