import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { deviceTokens, sentAlerts } from '../db/schema/alerts';
import { type Envelope, HINT_CHANNEL, USERS_PER_ENVELOPE } from '../events/publish';
import { koreanDayOf } from './alertHours';

const HINT: Envelope['hint'] = { type: 'alerts' };

/** An announcement has one reminder a morning at most, so a phone can tell it whatever the deadline has done since. */
export const reminderId = (announcementId: SQLWrapper, day: SQLWrapper): SQL =>
  sql`concat('reminder-', ${announcementId}, '-', to_char(${day}, 'YYYYMMDD'))`;

/** The id that phones know a row of the ledger by. */
export const sentAlertId: SQL = sql`(case when ${sentAlerts.kind} in ('reminder', 'lastDay')
  then ${reminderId(sentAlerts.announcementId, koreanDayOf(sentAlerts.sentAt))}
  else concat_ws('-', ${sentAlerts.kind}, ${sentAlerts.announcementId}, nullif(${sentAlerts.occasion}, '')) end)`;

/** Sends an `alerts` hint to each `user_id` in `students`, without reading the ids out of the database. */
export const hintAlerts = (students: SQL): SQL => sql`
  select count(pg_notify(${HINT_CHANNEL}, envelope::text)) from (
    select json_build_object('userIds', array_agg(user_id), 'hint', ${JSON.stringify(HINT)}::json) envelope
    from (select user_id, row_number() over () row_index from ${students} students group by user_id) numbered
    group by row_index / ${USERS_PER_ENVELOPE}) envelopes`;

/**
 * Enters `alerts` (user_id, kind, announcement_id, occasion) in the ledger and in the outbox of each of that student's
 * devices, in one statement. Alerts that are already in the ledger are skipped, and so are devices that registered
 * after `registeredBy`.
 */
export const buildSendStatement = (alerts: SQL, now: Date, registeredBy?: Date): SQL => sql`
  with sent as (
    insert into ${sentAlerts} (user_id, kind, announcement_id, occasion, sent_at, outboxes)
    select user_id, kind, announcement_id, occasion, ${now}, coalesce(devices.ids, '{}')
    from (${alerts}) alerts
    left join (
      select user_id, array_agg(id) ids from ${deviceTokens}
      where registered_at <= ${registeredBy ?? 'infinity'} group by user_id) devices using (user_id)
    order by user_id, kind, announcement_id
    on conflict do nothing
    returning user_id)
  ${hintAlerts(sql`sent`)}`;

export const sendAlerts = async (db: Queryable, alerts: SQL, now: Date, registeredBy?: Date): Promise<void> => {
  await db.execute(buildSendStatement(alerts, now, registeredBy));
};
