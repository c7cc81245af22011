import { endOfKstDay, kstInstant } from '@kkachi/rules';

import type { AnnouncementRow } from '../../db/schema/announcements';
import type { Deadline } from './readDeadline';

export type DeadlineColumns = Pick<
  AnnouncementRow,
  'deadlineAt' | 'deadlineTimeKnown' | 'deadlineEvidence' | 'deadlineSource'
>;
export type MoveColumns = Pick<AnnouncementRow, 'previousDeadlineAt' | 'deadlineMovedAt'>;

export const NO_DEADLINE: DeadlineColumns = {
  deadlineAt: null,
  deadlineTimeKnown: false,
  deadlineEvidence: null,
  deadlineSource: null,
};

export const deadlineColumns = (
  { day, time, evidence }: Pick<Deadline, 'day' | 'time'> & { evidence?: string },
  deadlineSource: AnnouncementRow['deadlineSource'],
): DeadlineColumns => ({
  deadlineAt: time ? kstInstant(day, time) : endOfKstDay(day),
  deadlineTimeKnown: time !== null,
  deadlineEvidence: evidence ?? null,
  deadlineSource,
});

/** A deadline that appears or goes away has not moved. Nor has one that is only read anew, which has no `movedAt`. */
export const moveColumns = (
  stored: AnnouncementRow | undefined,
  deadlineAt: Date | null,
  movedAt?: Date,
): MoveColumns => {
  if (stored && stored.deadlineAt?.getTime() === deadlineAt?.getTime()) {
    return { previousDeadlineAt: stored.previousDeadlineAt, deadlineMovedAt: stored.deadlineMovedAt };
  }
  return stored?.deadlineAt && deadlineAt && movedAt
    ? { previousDeadlineAt: stored.deadlineAt, deadlineMovedAt: movedAt }
    : { previousDeadlineAt: null, deadlineMovedAt: null };
};
