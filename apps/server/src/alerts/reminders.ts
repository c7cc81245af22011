import { LEAD_DAYS } from '@kkachi/api';
import { type SQL, sql } from 'drizzle-orm';

import { users } from '../db/schema/accounts';
import { sentAlerts } from '../db/schema/alerts';
import { announcements } from '../db/schema/announcements';
import { subscriptions } from '../db/schema/boards';
import { savedItems } from '../db/schema/saved';
import { koreanDayOf, morningOf } from './alertHours';

export const everyLeadDay: SQL = sql.raw(`array[${LEAD_DAYS.join()}]`);

// A saved announcement follows its saved row alone, so "applied" and an own deadline also hold on a followed board.
const deadlinesInScope = sql`
  select item.user_id, student.alert_lead_days chosen, post.id announcement_id, true saved,
    coalesce(item.own_deadline_at, post.deadline_at) deadline_at,
    case when item.own_deadline_at is null and post.deadline_moved_at >= item.saved_at
      then post.deadline_moved_at end moved_at
  from ${savedItems} item
  join ${announcements} post on post.id = item.announcement_id
  join ${users} student on student.id = item.user_id
  where student.alerts_enabled and not item.applied and not post.hidden
  union all
  select follow.user_id, student.alert_lead_days, post.id, false, post.deadline_at, null
  from ${subscriptions} follow
  join ${announcements} post on post.board_id = follow.board_id
  join ${users} student on student.id = follow.user_id
  where student.alerts_enabled and student.alert_scope = 'savedAndSubscribed' and not post.hidden
    and not exists (select from ${savedItems} item where item.user_id = follow.user_id and item.announcement_id = post.id)`;

const closingDay = koreanDayOf(sql`scoped.deadline_at`);

// The student's final reminder went out for an earlier date, or the deadline jumped over it.
const leadDaysAreSpent = sql`(
  select coalesce(
    (select ${koreanDayOf(sql`sent.sent_at`)} <> ${closingDay} - final.lead_day from ${sentAlerts} sent
      where (sent.user_id, sent.kind, sent.announcement_id, sent.occasion)
        = (scoped.user_id, 'reminder', scoped.announcement_id, final.lead_day::text)),
    final.lead_day > 0 and ${morningOf(sql`${closingDay} - final.lead_day`)} < scoped.moved_at)
  from (select min(days) lead_day from unnest(scoped.chosen) days) final)`;

/**
 * The plan: every reminder that today's saves, subscriptions and settings call for, whether sent or not. It is never
 * stored, so nothing has to be cancelled or moved. `leadDayOf` gives the lead days to consider for a closing day.
 */
export const reminders = (now: SQL, leadDayOf: (closingDay: SQL) => SQL): SQL => sql`
  select user_id, kind, announcement_id, lead_day, deadline_at, saved, rings_on,
    case kind when 'reminder' then lead_day::text else to_char(rings_on, 'YYYYMMDD') end occasion
  from (
    select scoped.*, lead_day, ${closingDay} - lead_day rings_on,
      case when saved and lead_day = 0 and ${leadDaysAreSpent} then 'lastDay'::alert_kind
        when lead_day = any(chosen) then 'reminder' end kind
    from (${deadlinesInScope}) scoped, lateral (select ${leadDayOf(closingDay)} lead_day) lead
    where deadline_at > ${now} and lead_day = any(${everyLeadDay})
  ) considered
  where kind is not null and (lead_day > 0 or deadline_at > ${morningOf(sql`rings_on`)})`;

/** The reminders of the Korean day that holds `now`. */
export const remindersOfDay = (now: Date): SQL => {
  const instant = sql`${now}::timestamptz`;
  return reminders(instant, (closingDay) => sql`${closingDay} - ${koreanDayOf(instant)}`);
};
