import { daysBetween, type Instant, type KstDay, kstDay } from './kst';

export type Urgency = 'closed' | 'urgent' | 'soon' | 'later';

/** Whole Korean days until the deadline: 0 all through its last day, whatever the closing time. */
export const daysLeft = (deadlineAt: Instant, today: KstDay): number => daysBetween(today, kstDay(deadlineAt));

export const urgencyOf = (days: number): Urgency => {
  if (days < 0) return 'closed';
  if (days <= 3) return 'urgent';
  return days <= 7 ? 'soon' : 'later';
};
