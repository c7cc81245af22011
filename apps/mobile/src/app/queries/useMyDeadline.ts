import type { Announcement } from '@kkachi/api';
import { getEffectiveDeadline } from '@kkachi/rules';

import { useSaveState } from '../stores/useSaveState';

/** The student's own deadline where they set one, and otherwise the notice's. */
export const useMyDeadline = (announcement: Announcement): string | null => {
  const { ownDeadlineAt } = useSaveState(announcement);
  return getEffectiveDeadline({ ownDeadlineAt, deadlineAt: announcement.deadlineAt });
};
