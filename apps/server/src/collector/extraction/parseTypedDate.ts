import { kstDay, kstTime } from '@kkachi/rules';

import { dayNumberOf, kstDayOf } from './calendar';
import { findPeriods } from './findPeriods';
import type { Deadline } from './readDeadline';
import { squeeze } from './squeeze';

const ISO_MOMENT = /^(\d{4}-\d\d-\d\d)[t ](\d\d:\d\d)(?::\d\d(?:\.\d{1,9})?)?(z|[+-]\d\d(?::?\d\d)?)?$/;
const COMPACT = /^(20\d\d)(\d\d)(\d\d)(?!\d)/;

/** A date with its year, and perhaps a time, spelled in any way that a notice may spell it or as ISO 8601. */
export const parseTypedDate = (typed: string): Pick<Deadline, 'day' | 'time'> => {
  const squeezed = squeeze(typed.normalize());
  const zone = ISO_MOMENT.exec(squeezed)?.[3];
  const text = squeezed.replace(ISO_MOMENT, '$1 $2').replace(COMPACT, '$1-$2-$3');
  const refuse = (why: string): Error => new Error(`"${typed}" ${why}. Write it as 2027-03-20 or "2027-03-20 17:00".`);

  const year = /(?<!\d)20\d\d(?!\d)/.exec(text)?.[0];
  if (!year) throw refuse('is not a date with a four-digit year');
  const [period] = findPeriods(text, dayNumberOf(`${year}-07-01`));
  if (period?.from !== 0 || period.to < text.length || period.shape === 'range') throw refuse('is not a date');
  if (period.weekdayAgrees === false) throw refuse('does not fall on that weekday');

  const day = kstDayOf(period.day);
  if (!zone) return { day, time: period.time };
  const instant = Date.parse(`${day}T${period.time}${zone === 'z' ? 'Z' : zone.padEnd(5, '0')}`);
  if (Number.isNaN(instant)) throw refuse('has no such time zone');
  return { day: kstDay(instant), time: kstTime(instant) };
};
