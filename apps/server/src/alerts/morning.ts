import { addDays, kstDay, kstInstant, kstTime } from '@kkachi/rules';
import { lt, sql } from 'drizzle-orm';

import type { Context } from '../context';
import type { Queryable } from '../db/database';
import { sentAlerts, sentMornings } from '../db/schema/alerts';
import { MORNING } from './alertHours';
import { sendAlerts } from './ledger';
import { remindersOfDay } from './reminders';

// Longer than a repost trails its original, and than a deadline stays closed before it is extended.
const LEDGER_DAYS = 60;

/** Sends those of today's reminders that have not gone out, whatever the hour. */
export const sendMorningAlerts = (
  { db, now }: { db: Queryable; now: Context['now'] },
  registeredBy?: Date,
): Promise<void> =>
  db.transaction(async (tx) => {
    // Keeps a whole morning's sort off the disk.
    await tx.execute(sql`set local work_mem = '64MB'`);
    const time = now();
    await sendAlerts(tx, remindersOfDay(time), time, registeredBy);
  });

/**
 * Does the morning's work once a day, from 09:00 on. The day is claimed in the transaction that sends it: a second
 * worker waits and then finds it done, and a killed one leaves it unclaimed.
 */
export const sendMorningIfDue = async ({ db, now }: Context): Promise<void> => {
  const time = now();
  if (kstTime(time) < MORNING) return;
  const day = kstDay(time);

  const sent = await db.transaction(async (tx) => {
    const [claim] = await tx.insert(sentMornings).values({ day }).onConflictDoNothing().returning();
    // A late run skips devices registered since 09:00: their triggers may have fired under the previous session.
    if (claim) await sendMorningAlerts({ db: tx, now: () => time }, kstInstant(day, MORNING));
    return claim !== undefined;
  });
  if (!sent) return;

  const oldestKept = addDays(day, -LEDGER_DAYS);
  await db.delete(sentAlerts).where(lt(sentAlerts.sentAt, kstInstant(oldestKept)));
  await db.delete(sentMornings).where(lt(sentMornings.day, oldestKept));
};
