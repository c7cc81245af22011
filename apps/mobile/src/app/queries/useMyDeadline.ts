import type { Announcement } from '@kkachi/api';

/** The student's own deadline where they set one, and otherwise the notice's. */
export const useMyDeadline = (announcement: Announcement): string | null =>
  announcement.ownDeadlineAt ?? announcement.deadlineAt;
