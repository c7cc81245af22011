import { kstTime } from '@kkachi/rules';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

export const MORNING = '09:00';

export const isQuietHour = (now: Date): boolean => kstTime(now) >= '22:00' || kstTime(now) < '08:00';

const KST = sql.raw(`interval '9 hours'`);

export const koreanDayOf = (instant: SQLWrapper): SQL => sql`(${instant} at time zone ${KST})::date`;

export const morningOf = (day: SQLWrapper): SQL => sql`((${day} + ${MORNING}::time) at time zone ${KST})`;
