import type { Announcement } from '@kkachi/api';
import { getEffectiveDeadline, type KstDay, kstDay } from '@kkachi/rules';
import { groupBy, sortBy } from 'es-toolkit';

import { getFirstDay, getMonth, type KstMonth } from './kstMonth';

/** Keys are in ascending order, and so are the closing times within a day. */
export type ItemsByDay = Record<KstDay, Announcement[]>;

export const groupByDeadlineDay = (items: Announcement[]): ItemsByDay => {
  const withDeadline = items.filter((item) => getEffectiveDeadline(item) !== null);
  const getDeadlineMs = (item: Announcement): number => Date.parse(getEffectiveDeadline(item)!);
  return groupBy(sortBy(withDeadline, [getDeadlineMs]), (item) => kstDay(getDeadlineMs(item)));
};

/** The day to select on entering `month`: today, else its first deadline, else its first day. */
export const getDefaultDay = (month: KstMonth, itemsByDay: ItemsByDay, today: KstDay): KstDay =>
  [today, ...Object.keys(itemsByDay)].find((day) => getMonth(day) === month) ?? getFirstDay(month);

/** The first day after `selectedDay` that has a deadline. */
export const findNextDeadlineDay = (itemsByDay: ItemsByDay, selectedDay: KstDay): KstDay | undefined =>
  Object.keys(itemsByDay).find((day) => day > selectedDay);
