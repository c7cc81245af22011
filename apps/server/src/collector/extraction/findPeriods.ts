import { type DayNumber, fallsOn, resolveDate } from './calendar';
import { ANY_DATE, CLOCK, RANGE_END, RANGE_MARK, writtenDate, writtenTime } from './datePatterns';

/** A date or a range of dates in squeezed text, known by its last day. */
export type Period = {
  from: number;
  to: number;
  day: DayNumber;
  time: string | null;
  /** `limit` is `~ 3. 9.` or `3. 9.까지`, and `opening` is `3. 2. ~` with no date to end it. */
  shape: 'single' | 'range' | 'limit' | 'opening';
  /** Null when no weekday is written. */
  weekdayAgrees: boolean | null;
};

const LIMIT_BEFORE = /(?:~\(?|(?<![a-z])(?:by|until|till|through|later than|or before|due|due on) )$/;
const LIMIT_AFTER = /\)?(?:까지|\(?마감(?![일:])|이내|이?전까지|한(?![가-힣])|限)/y;
const OPENING_AFTER = /이후|기준|현재|자(?![가-힣])|시작|오픈/y;

const matchAt = (pattern: RegExp, text: string, index: number): RegExpExecArray | null => {
  pattern.lastIndex = index;
  return pattern.exec(text);
};

const endOf = (match: RegExpExecArray): number => match.index + match[0].length;

/** A date with its time. Of hours such as `10:00~17:00` it keeps the last. */
const readMoment = (text: string, date: RegExpExecArray, near: DayNumber): Period | null => {
  const written = writtenDate(date.groups!);
  const day = resolveDate(written, near);
  if (day === undefined) return null;

  const firstClock = matchAt(CLOCK, text, endOf(date));
  const mark = firstClock && matchAt(RANGE_MARK, text, endOf(firstClock));
  const lastClock = mark && matchAt(CLOCK, text, endOf(mark));
  const clock = lastClock ?? firstClock;
  return {
    from: date.index,
    to: endOf(clock ?? date),
    day,
    time: clock && writtenTime(clock.groups!),
    shape: lastClock ? 'range' : clock?.[0].startsWith('까지') ? 'limit' : 'single',
    weekdayAgrees: written.weekday === undefined ? null : fallsOn(day, written.weekday),
  };
};

const readPeriod = (text: string, first: Period): Period => {
  const mark = matchAt(RANGE_MARK, text, first.to);
  const end = mark && matchAt(RANGE_END, text, endOf(mark));
  const last = end && readMoment(text, end, first.day);
  // A dash with no date after it is only the next line's bullet.
  if (!last && ((mark && (end || mark[0] !== '-')) || matchAt(OPENING_AFTER, text, first.to))) {
    return { ...first, shape: 'opening' };
  }

  const period: Period = last ? { ...last, from: first.from, shape: 'range' } : first;
  const limit = matchAt(LIMIT_AFTER, text, period.to);
  const limited = limit || LIMIT_BEFORE.test(text.slice(Math.max(0, first.from - 12), first.from));
  return { ...period, to: limit ? endOf(limit) : period.to, shape: limited && !last ? 'limit' : period.shape };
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
