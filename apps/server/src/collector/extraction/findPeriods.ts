import { type DayNumber, fallsOn, resolveDate } from './calendar';
import { ANY_DATE, CLOCK, CLOCK_BEFORE, parseTime, RANGE_END, RANGE_MARK, writtenDate } from './datePatterns';

/** A date or a range of dates, between `from` and `to` in squeezed text. */
export type Period = {
  from: number;
  to: number;
  firstDay: DayNumber;
  /** The last day. */
  day: DayNumber;
  time: string | null;
  /** `limit` is `~ 3. 9.` or `3. 9.까지`, and `opening` is `3. 2. ~` with no date to end it. */
  shape: 'single' | 'range' | 'limit' | 'opening';
  /** Null when no weekday is written. */
  weekdayAgrees: boolean | null;
};

const LEAD_LENGTH = 32;
const LIMIT_BEFORE =
  /(?:~\(?|(?<![a-z])(?:by|until|till|through|later than|or before|due)(?: on | |(?: [\d:]{1,5} ?[apm.]{0,4}| noon| midnight)(?: ?on |,)))$/;
const LIMIT_AFTER =
  /\)?(?:까지|\(?(?:접수|신청|모집|서류)?마감(?![일:]|\d{1,4}[./년월]\d)|이내|이?전까지|한(?![가-힣])|限)/y;
const OPENING_AFTER = /\)?부터|이후|기준|현재|시작|오픈/y;

const matchAt = (pattern: RegExp, text: string, index: number): RegExpExecArray | null => {
  pattern.lastIndex = index;
  return pattern.exec(text);
};

const endOf = (match: RegExpExecArray): number => match.index + match[0].length;

/** Reads one date and its time. For a time range such as `10:00~17:00`, `time` is the end. */
const readMoment = (text: string, date: RegExpExecArray, near: DayNumber): Period | null => {
  const { relative } = date.groups!;
  const written = writtenDate(date.groups!);
  const day = relative ? near + Number(/내일|명일/.test(relative)) : resolveDate(written, near);
  if (day === undefined) return null;

  const firstClock = matchAt(CLOCK, text, endOf(date));
  const mark = matchAt(RANGE_MARK, text, endOf(firstClock ?? date));
  const lastClock = mark && matchAt(CLOCK, text, endOf(mark));
  const clock = lastClock ?? firstClock;
  return {
    from: date.index,
    to: endOf(clock ?? date),
    firstDay: day,
    day,
    time: clock && parseTime(clock.groups!),
    shape: (lastClock && !firstClock) || firstClock?.[0].startsWith('까지') ? 'limit' : 'single',
    weekdayAgrees: written.weekday === undefined ? null : fallsOn(day, written.weekday),
  };
};

const readPeriod = (text: string, first: Period): Period => {
  const mark = matchAt(RANGE_MARK, text, first.to);
  const end = mark && matchAt(RANGE_END, text, endOf(mark));
  const last = end && readMoment(text, end, first.day);
  // A dash with no date after it is only the next line's bullet.
  if (!last && ((mark && (end || !'-?'.includes(mark[0]))) || matchAt(OPENING_AFTER, text, first.to))) {
    return { ...first, shape: 'opening' };
  }

  const limit = matchAt(LIMIT_AFTER, text, (last ?? first).to);
  const to = limit ? endOf(limit) : (last ?? first).to;
  if (last) return { ...last, from: first.from, to, firstDay: first.day, shape: 'range' };

  const lead = text.slice(Math.max(0, first.from - LEAD_LENGTH), first.from);
  if (!limit && !LIMIT_BEFORE.test(lead)) return first;
  const clock = CLOCK_BEFORE.exec(lead);
  return { ...first, to, shape: 'limit', time: first.time ?? (clock && !limit ? parseTime(clock.groups!) : null) };
};

export const findPeriods = (text: string, posted: DayNumber): Period[] => {
  const periods: Period[] = [];
  let date = matchAt(ANY_DATE, text, 0);
  while (date) {
    const first = readMoment(text, date, posted);
    const period = first && readPeriod(text, first);
    if (period) periods.push(period);
    date = matchAt(ANY_DATE, text, period?.to ?? endOf(date));
  }
  return periods;
};
