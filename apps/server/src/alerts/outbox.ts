import { MAX_DUE_ALERTS, MAX_PLANNED_ALERTS, type RawReplyOf } from '@kkachi/api';
import { and, arrayContains, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Session } from '../accounts/sessions';
import type { Context } from '../context';
import { boardBells, deviceTokens, keywords, sentAlerts, sentMornings } from '../db/schema/alerts';
import { announcements } from '../db/schema/announcements';
import { boards } from '../db/schema/boards';
import { argument, studentId } from '../db/statement';
import { neverOpened } from '../reads/isUnread';
import { matchesTerms } from '../search/matchesTerms';
import { isQuietHour, koreanDayOf, morningOf } from './alertHours';
import { reminderId, sentAlertId } from './ledger';
import { bellCovers, keywordCovers, moveOccasion, NEWS_LIFETIME, studentsToTellOfMove } from './newsRules';
import { everyLeadDay, reminders } from './reminders';

type Reply = RawReplyOf<'GET /alerts'>;

const now = argument('now', 'timestamptz');
const today = koreanDayOf(now);
const inThisOutbox = sql`(select ${deviceTokens.id} from ${deviceTokens}
  where ${deviceTokens.sessionId} = ${argument('sessionId', 'uuid')}) = any(outboxes)`;

const inUtc = (instant: SQL): SQL => sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const myReminders = sql`
  select * from (${reminders(now, () => sql`unnest(${everyLeadDay})`)}) plan
  left join ${sentAlerts} using (user_id, kind, announcement_id, occasion)
  where user_id = ${studentId} and rings_on >= ${today}`;

const savedFirst = sql`order by saved desc, rings_on, deadline_at, announcement_id`;
const atMost = (count: number): SQL => sql.raw(`limit ${count}`);

const remindersThat = (condition: SQL, limit: number): SQL => sql`
  select announcement_id, row_number() over (${savedFirst}) place,
    jsonb_build_object('id', ${reminderId(sql`announcement_id`, sql`rings_on`)}, 'kind', kind, 'leadDay', lead_day,
      'ringsAt', ${inUtc(morningOf(sql`rings_on`))}, 'deadlineAt', ${inUtc(sql`deadline_at`)}) fields
  from (select * from mine where ${condition} ${savedFirst} ${atMost(limit)}) chosen`;

const dueReminders = remindersThat(
  sql`rings_on = ${today} and ${koreanDayOf(sql`sent_at`)} = ${today} and ${inThisOutbox}`,
  MAX_DUE_ALERTS,
);

// Today's stay in the plan until the morning is sent, so that a phone keeps its triggers while the worker is down.
const plannedReminders = remindersThat(
  sql`sent_at is null and rings_on not in (select day from ${sentMornings})`,
  MAX_PLANNED_ALERTS,
);

const dueNews = sql`
  select announcement_id, -announcement_id place,
    jsonb_build_object('id', ${sentAlertId}, 'kind', kind, 'ringsAt', ${inUtc(sql`sent_at`)}) || case kind
      when 'post' then jsonb_build_object('keyword', matched.text)
      else jsonb_build_object(
        'deadlineAt', ${inUtc(sql`deadline_at`)}, 'previousDeadlineAt', ${inUtc(sql`previous_deadline_at`)}) end fields
  from ${sentAlerts} join ${announcements} on ${announcements.id} = announcement_id
  left join lateral (select ${keywords.text} from ${keywords}
    where ${keywords.userId} = ${studentId} and ${keywordCovers} and ${matchesTerms(announcements.searchText, keywords.terms)}
    order by ${keywords.createdAt}, ${keywords.text} limit 1) matched on true
  where user_id = ${studentId} and kind in ('moved', 'post') and ${inThisOutbox} and not hidden and case kind
    when 'moved' then occasion = ${moveOccasion} and ${studentId} in (${studentsToTellOfMove(now)})
    else not ${argument('quiet', 'boolean')} and sent_at > ${now} - ${NEWS_LIFETIME} and ${neverOpened}
      and (matched.text is not null
        or exists (select from ${boardBells} where ${boardBells.userId} = ${studentId} and ${bellCovers})) end`;

const listOf = (alerts: SQL): SQL => sql`(
  select coalesce(jsonb_agg(fields || (
    select jsonb_build_object('announcementId', announcement_id::text, 'title', title, 'boardName', name, 'boardNameEn', name_en)
    from ${announcements} join ${boards} on ${boards.id} = board_id where ${announcements.id} = announcement_id
  ) order by place), '[]') from (${alerts}) alerts)`;

/** Reads a device's outbox and its student's plan in one statement, so that an alert being sent is in exactly one. */
export const createAlertReader = (context: Context): ((session: Session) => Promise<Reply>) => {
  const read = context.db
    .select({ due: sql<Reply['due']>`due`, planned: sql<Reply['planned']>`planned` })
    .from(
      sql`(with mine as (${myReminders}) select ${listOf(plannedReminders)} planned,
        ${listOf(sql`${dueReminders} union all ${dueNews} ${atMost(MAX_DUE_ALERTS)}`)} due) reply`,
    )
    .prepare('alerts');

  return async ({ userId, sessionId }) => {
    const time = context.now();
    const moment = { now: time.toISOString(), quiet: isQuietHour(time) };
    const [lists] = await read.execute({ userId, sessionId, ...moment });
    return { ...moment, ...lists! };
  };
};

export const takeFromOutbox = async ({ db }: Context, { userId, sessionId }: Session, ids: string[]): Promise<void> => {
  await db
    .update(sentAlerts)
    .set({ outboxes: sql`array_remove(${sentAlerts.outboxes}, ${deviceTokens.id})` })
    .from(deviceTokens)
    .where(
      and(
        eq(deviceTokens.sessionId, sessionId),
        eq(sentAlerts.userId, userId),
        arrayContains(sentAlerts.outboxes, sql`array[${deviceTokens.id}]`),
        inArray(sentAlertId, ids),
      ),
    );
};
