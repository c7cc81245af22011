import type { KstDay } from '@kkachi/rules';

import type { StoredPoster } from '../../db/schema/images';
import { type Deadline, readDeadline } from './readDeadline';

const NAMES_AN_END = /마감|기한|deadline|due/i;
const CUSTOMARY_MINUTES = /:(?:[0-5]0|59)$/;
/** OCR reads the graphics at either end of a line as punctuation. */
const EDGE_PUNCTUATION = /^[^\p{L}\p{N}([~]{1,8} | [^\p{L}\p{N})\]]{1,8}$/gu;

/** The deadline in one reading of a poster, unless it shows signs of having been misread. */
export const readPlausibleDeadline = (text: string, postedOn: KstDay): Deadline | null => {
  const deadline = readDeadline({ title: '', body: text, postedOn });
  if (!deadline || deadline.weekdayAgrees === false) return null;
  // A lone date under "application period" is most likely a start whose end was illegible.
  if (deadline.shape === 'single' && !NAMES_AN_END.test(deadline.evidence)) return null;
  const time = CUSTOMARY_MINUTES.test(deadline.time ?? '') ? deadline.time : null;
  return { ...deadline, time, evidence: deadline.evidence.replace(EDGE_PUNCTUATION, '') };
};

/** A poster's deadline counts only when its weekday, or a second reading, bears the date out. */
export const surePosterDeadline = (
  { text, confirmedDay }: Pick<StoredPoster, 'text' | 'confirmedDay'>,
  postedOn: KstDay,
): Deadline | null => {
  const deadline = text ? readPlausibleDeadline(text, postedOn) : null;
  return deadline && (deadline.weekdayAgrees || deadline.day === confirmedDay) ? deadline : null;
};
