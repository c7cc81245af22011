import type { KstDay } from '@kkachi/rules';

import type { StoredPoster } from '../../db/schema/images';
import { type Deadline, readDeadline } from './readDeadline';

const NAMES_AN_END = /마감|기한|deadline|due/i;
const CUSTOMARY_MINUTES = /:(?:[0-5]0|59)$/;

/** The deadline in one reading of a poster, unless it shows signs of having been misread. */
export const plausibleDeadline = (text: string, postedOn: KstDay): Deadline | null => {
  const deadline = readDeadline({ title: '', body: text, postedOn });
  if (!deadline || deadline.weekdayAgrees === false) return null;
  // A lone date under "application period" is most likely a start whose end was illegible.
  if (deadline.shape === 'single' && !NAMES_AN_END.test(deadline.evidence)) return null;
  return CUSTOMARY_MINUTES.test(deadline.time ?? '') ? deadline : { ...deadline, time: null };
};

/** A poster's deadline counts only when its weekday, or a second reading, bears the date out. */
export const surePosterDeadline = (
  { text, confirmedDay }: Pick<StoredPoster, 'text' | 'confirmedDay'>,
  postedOn: KstDay,
): Deadline | null => {
  const deadline = text ? plausibleDeadline(text, postedOn) : null;
  return deadline && (deadline.weekdayAgrees || deadline.day === confirmedDay) ? deadline : null;
};
