import type { KstDay } from '@kkachi/rules';
import { maxBy, minBy } from 'es-toolkit';

import { dayNumberOf, kstDayOf } from './calendar';
import { findPeriods, type Period } from './findPeriods';
import { quote, squeeze } from './squeeze';
import { weighBody, type WeighedPeriod, WEIGHT } from './weighBody';
import { weighTitle } from './weighTitle';

export type Deadline = Pick<Period, 'shape' | 'weekdayAgrees'> & {
  day: KstDay;
  /** `HH:mm`, where one is stated. */
  time: string | null;
  /** The line that it was read from. */
  evidence: string;
};

const MAX_DAYS_AHEAD = 366;
const TITLE_MAX_LENGTH = 300;

const daysOf = (periods: WeighedPeriod[]): Set<number> => new Set(periods.map((period) => period.day));

/** The last day on which a student can act, or null when the notice names none or leaves it in doubt. */
export const readDeadline = (notice: { title: string; body: string; postedOn: KstDay }): Deadline | null => {
  const posted = dayNumberOf(notice.postedOn);
  const [title, body] = [notice.title.normalize().slice(0, TITLE_MAX_LENGTH), notice.body.normalize()];
  const [titleText, bodyText] = [squeeze(title), squeeze(body)];
  const isCandidate = ({ weight, day, weekdayAgrees }: WeighedPeriod): boolean =>
    weight > WEIGHT.unknown && day >= posted && (day <= posted + MAX_DAYS_AHEAD || weekdayAgrees === true);

  const bodyPeriods = weighBody(bodyText, findPeriods(bodyText, posted), { title: titleText, posted });
  const inBody = bodyPeriods.filter(isCandidate);
  const bodyDays = daysOf(inBody);
  const otherDays = daysOf(bodyPeriods.filter((period) => period.weight === WEIGHT.somethingElse));
  const inTitle = weighTitle(titleText, findPeriods(titleText, posted), posted)
    // The body settles what a date in the title means: it bears the date out, or shows it to be the event's.
    .map((period) =>
      bodyDays.has(period.day) && period.shape !== 'opening'
        ? { ...period, weight: Math.max(period.weight, WEIGHT.confirmed) }
        : period,
    )
    .filter(isCandidate)
    .filter((period) => period.weight > WEIGHT.likely || !otherDays.has(period.day));

  const candidates = [...inBody, ...inTitle];
  const topWeight = maxBy(candidates, (period) => period.weight)?.weight;
  const surest = candidates.filter((period) => period.weight === topWeight);
  // The last extension stands. Of rounds, steps or dates that conflict, the first to close is the one not to miss.
  const day = (topWeight === WEIGHT.extended ? maxBy : minBy)(surest, (period) => period.day)?.day;
  if (day === undefined) return null;

  const mentions = candidates.filter((period) => period.day === day);
  const chosen =
    minBy(mentions, ({ time }) => (time === null ? Infinity : Number(time.replace(':', '')))) ?? mentions[0]!;
  const [text, squeezed] = inTitle.includes(chosen) ? [title, titleText] : [body, bodyText];
  return {
    day: kstDayOf(day),
    time: chosen.time,
    evidence: quote(text, squeezed, chosen.from, chosen.to),
    shape: chosen.shape,
    weekdayAgrees: chosen.weekdayAgrees,
  };
};
