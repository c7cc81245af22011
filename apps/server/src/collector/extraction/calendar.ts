import type { KstDay } from '@kkachi/rules';

/** Days since 1970. A notice holds dozens of dates, and whole numbers keep comparing them cheap. */
export type DayNumber = number;

export type WrittenDate = { year?: number; month?: number; day: number; weekday?: number };

const DAY_MS = 86_400_000;
// How far a date with no year may reach across New Year from the day of posting.
const DAYS_INTO_NEXT_YEAR = 150;
const DAYS_INTO_LAST_YEAR = 75;

export const dayNumberOf = (day: KstDay): DayNumber => Date.parse(day) / DAY_MS;

export const kstDayOf = (day: DayNumber): KstDay => new Date(day * DAY_MS).toISOString().slice(0, 10);

export const fallsOn = (day: DayNumber, weekday: number | undefined): boolean =>
  new Date(day * DAY_MS).getUTCDay() === weekday;

const existingDay = (year: number, month: number, day: number): DayNumber | undefined => {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCDate() === day ? date.getTime() / DAY_MS : undefined;
};

/** Fills in what a date leaves out from `near`: the start of its range, or else the day of posting. */
export const resolveDate = ({ year, month, day, weekday }: WrittenDate, near: DayNumber): DayNumber | undefined => {
  const anchor = new Date(near * DAY_MS);
  const nearYear = anchor.getUTCFullYear();
  if (month === undefined) {
    return existingDay(nearYear, anchor.getUTCMonth() + (day < anchor.getUTCDate() ? 2 : 1), day);
  }

  const [last, same, next] = [-1, 0, 1].map((step) => existingDay(nearYear + step, month, day));
  const likely = [
    next !== undefined && next - near <= DAYS_INTO_NEXT_YEAR ? next : undefined,
    last !== undefined && near - last <= DAYS_INTO_LAST_YEAR ? last : undefined,
    same,
  ].filter((candidate) => candidate !== undefined);
  // A reused notice often keeps last year's number, and then the weekday tells which year was meant.
  const candidates = year === undefined ? likely : [existingDay(year, month, day), likely[0]];
  return candidates.find((candidate) => candidate !== undefined && fallsOn(candidate, weekday)) ?? candidates[0];
};
