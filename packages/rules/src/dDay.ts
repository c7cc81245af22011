import { daysBetween, endOfKstDay, type Instant, type KstDay, kstDay, kstTime } from './kst';

export type Urgency = 'closed' | 'urgent' | 'soon' | 'later';

/** Whole Korean days until the deadline: 0 all through its last day, whatever the closing time. */
export const daysLeft = (deadlineAt: Instant, today: KstDay): number => daysBetween(today, kstDay(deadlineAt));

export const urgencyOf = (days: number): Urgency => {
  if (days < 0) return 'closed';
  if (days <= 3) return 'urgent';
  return days <= 7 ? 'soon' : 'later';
};

/** `HH:mm` in KST, or null for a date-only deadline, which is stored as the last millisecond of its day. */
export const getClosingTime = (deadlineAt: string): string | null =>
  Date.parse(deadlineAt) === endOfKstDay(kstDay(deadlineAt)).getTime() ? null : kstTime(deadlineAt);
