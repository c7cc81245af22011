import { addDays, daysBetween, type KstDay, weekdayOf } from '@kkachi/rules';
import { chunk } from 'es-toolkit';

const DAYS_PER_WEEK = 7;

/** A calendar month in Korea, as `YYYY-MM`. */
export type KstMonth = string;

export const getMonth = (day: KstDay): KstMonth => day.slice(0, 'YYYY-MM'.length);

export const getFirstDay = (month: KstMonth): KstDay => `${month}-01`;

export const getPreviousMonth = (month: KstMonth): KstMonth => getMonth(addDays(getFirstDay(month), -1));

export const getNextMonth = (month: KstMonth): KstMonth => getMonth(addDays(getFirstDay(month), 31));

const listDays = (month: KstMonth): KstDay[] => {
  const dayCount = daysBetween(getFirstDay(month), getFirstDay(getNextMonth(month)));
  return Array.from({ length: dayCount }, (_, index) => addDays(getFirstDay(month), index));
};

/** Rows from Sunday to Saturday. A cell outside `month` is null. */
export const listWeeks = (month: KstMonth): (KstDay | null)[][] => {
  const days = listDays(month);
  const leadingCells = Array<null>(weekdayOf(days[0]!)).fill(null);
  const trailingCells = Array<null>(DAYS_PER_WEEK - 1 - weekdayOf(days.at(-1)!)).fill(null);
  return chunk([...leadingCells, ...days, ...trailingCells], DAYS_PER_WEEK);
};
