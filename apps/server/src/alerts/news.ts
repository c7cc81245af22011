import { and, gt, inArray, lte, max, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Context } from '../context';
import { boardBells, keywords, newsProgress, sentAlerts } from '../db/schema/alerts';
import { announcements } from '../db/schema/announcements';
import { savedItems } from '../db/schema/saved';
import { areCopies } from '../feed/copies';
import { matchesTerms } from '../search/matchesTerms';
import { hintAlerts, sendAlerts } from './ledger';
import { bellCovers, keywordCovers, moveOccasion, NEWS_LIFETIME, studentsToTellOfMove } from './newsRules';

// Only its body tells whether a post is a repost. One whose page fails is announced by its title after this long.
const BODY_PATIENCE = sql.raw(`interval '2 minutes'`);

const { id, revision, hidden, backfilled, bodyPending, firstSeenAt, searchText, deadlineMovedAt } = announcements;
const copy = alias(announcements, 'copy');

const awaitsBody = (now: SQL): SQL =>
  sql`(${bodyPending} and not ${backfilled} and ${firstSeenAt} > ${now} - ${BODY_PATIENCE})`;

// Many students share a keyword, so each post is searched once for each distinct one.
const postAlerts = (changed: SQL, now: SQL): SQL => sql`
  with fresh as materialized (
    select ${id}, array(select ${copy.id} from ${announcements} ${copy} where ${areCopies(copy, announcements)}) copy_ids
    from ${announcements}
    where ${changed} and not ${hidden} and not ${backfilled} and not ${awaitsBody(now)}
      and ${firstSeenAt} > ${now} - ${NEWS_LIFETIME}),
  hits as materialized (
    select id, terms from fresh join ${announcements} using (id), (select distinct terms from ${keywords}) wanted
    where ${matchesTerms(searchText, sql`wanted.terms`)}),
  heard as (
    select user_id, id from fresh join ${announcements} using (id) join ${boardBells} on ${bellCovers}
    union
    select user_id, hits.id from hits join ${announcements} using (id)
    join ${keywords} on ${keywords.terms} = hits.terms and ${keywordCovers})
  select user_id, 'post'::alert_kind kind, id announcement_id, '' occasion
  from (select *, array_agg(id) over (partition by user_id order by id) heard_so_far from heard) heard
  join fresh using (id)
  where not copy_ids && heard_so_far and not exists (select from ${sentAlerts} sent
    where sent.user_id = heard.user_id and sent.kind = 'post' and sent.announcement_id = any(copy_ids) offset 0)`;

const moveAlerts = (changed: SQL, now: SQL): SQL => sql`
  select user_id, 'moved'::alert_kind kind, ${id} announcement_id, ${moveOccasion} occasion
  from ${announcements}, lateral (${studentsToTellOfMove(now)}) students
  where ${changed} and not ${hidden} and ${deadlineMovedAt} > ${now} - ${NEWS_LIFETIME}`;

/** Sends the new-post, keyword and "deadline changed" alerts for whatever changed since the last run. */
export const sendNewsAlerts = ({ db, now }: Context): Promise<void> =>
  db.transaction(async (tx) => {
    await tx.insert(newsProgress).values({}).onConflictDoNothing();
    const progress = (await tx.select().from(newsProgress).for('update'))[0]!;
    const latest = (await tx.select({ revision: max(revision) }).from(announcements))[0]?.revision ?? 0;
    if (latest === progress.revision && progress.awaitingBody.length === 0) return;

    const time = now();
    const instant = sql`${time}::timestamptz`;
    const changed = and(
      or(gt(revision, progress.revision), inArray(id, progress.awaitingBody)),
      lte(revision, latest),
    )!;
    await sendAlerts(tx, postAlerts(changed, instant), time);
    await sendAlerts(tx, moveAlerts(changed, instant), time);
    // Their plans may have changed, and those who do not follow the board get no other hint.
    await tx.execute(
      hintAlerts(
        sql`(select user_id from ${savedItems} join ${announcements} on ${id} = ${savedItems.announcementId} where ${changed})`,
      ),
    );
    await tx.update(newsProgress).set({
      revision: latest,
      awaitingBody: sql`array(select ${id} from ${announcements} where ${changed} and ${awaitsBody(instant)})`,
    });
  });

/** Tells open apps to fetch the new-post alerts that their outboxes held during the quiet hours. */
export const hintHeldPosts = async ({ db, now }: Context): Promise<void> => {
  const students = sql`(select user_id from ${sentAlerts}
    where kind = 'post' and outboxes <> '{}' and sent_at > ${now()}::timestamptz - ${NEWS_LIFETIME})`;
  await db.execute(hintAlerts(students));
};
