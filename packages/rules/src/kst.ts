import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A moment: a Date, an ISO string or epoch milliseconds. */
export type Instant = Date | string | number;
/** A calendar day in Korea, as `YYYY-MM-DD`. */
export type KstDay = string;

// Korea has no daylight saving, and dayjs's timezone plugin is reported wrong on Hermes.
const KST_OFFSET_HOURS = 9;

const wallClock = (instant: Instant): Dayjs => dayjs.utc(instant).add(KST_OFFSET_HOURS, 'hour');

export const kstDay = (instant: Instant): KstDay => wallClock(instant).format('YYYY-MM-DD');

/** The time of day in Korea, as `HH:mm`. */
export const kstTime = (instant: Instant): string => wallClock(instant).format('HH:mm');

/** The moment at which Korea's clocks show `time` (`HH:mm`, seconds optional) on `day`. */
export const kstInstant = (day: KstDay, time: string = '00:00'): Date =>
  dayjs.utc(`${day}T${time}`).subtract(KST_OFFSET_HOURS, 'hour').toDate();

export const endOfKstDay = (day: KstDay): Date => kstInstant(day, '23:59:59.999');

export const addDays = (day: KstDay, days: number): KstDay => dayjs.utc(day).add(days, 'day').format('YYYY-MM-DD');

export const daysBetween = (from: KstDay, to: KstDay): number => dayjs.utc(to).diff(dayjs.utc(from), 'day');

/** 0 is Sunday. */
export const weekdayOf = (day: KstDay): number => dayjs.utc(day).day();
