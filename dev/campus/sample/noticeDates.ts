import { addDays, type KstDay, weekdayOf } from '@kkachi/rules';

type DateParts = { year: number; month: number; date: number; weekday: string };

/** Formats the day `dayOffset` days after the posting day. */
type DateFormatter = (dayOffset: number) => string;

/** The dates and calendar terms that a notice may mention, relative to its posting day. */
export type NoticeDates = {
  /** 2027. 1. 8.(금) */
  formatFull: DateFormatter;
  /** 1. 8.(금) */
  formatShort: DateFormatter;
  /** 1월 8일(금) */
  formatKorean: DateFormatter;
  /** 1/8 */
  formatSlashed: DateFormatter;
  /** January 8, 2027 */
  formatEnglish: DateFormatter;
} & Record<'year' | 'month' | 'term' | 'vacation' | 'break', string>;

// Offices announce a term about two months before it starts.
const TERM_LEAD_DAYS = 60;

const englishFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'long', timeZone: 'UTC' });

const splitDay = (day: KstDay): DateParts => {
  const [year, month, date] = day.split('-').map(Number) as [number, number, number];
  return { year, month, date, weekday: '일월화수목금토'[weekdayOf(day)]! };
};

export const createNoticeDates = (postedOn: KstDay): NoticeDates => {
  const createFormatter =
    (formatParts: (parts: DateParts) => string): DateFormatter =>
    (dayOffset) =>
      formatParts(splitDay(addDays(postedOn, dayOffset)));
  const posted = splitDay(postedOn);
  const upcoming = splitDay(addDays(postedOn, TERM_LEAD_DAYS));
  const isNearSummer = posted.month >= 3 && posted.month <= 8;
  return {
    formatFull: createFormatter(({ year, month, date, weekday }) => `${year}. ${month}. ${date}.(${weekday})`),
    formatShort: createFormatter(({ month, date, weekday }) => `${month}. ${date}.(${weekday})`),
    formatKorean: createFormatter(({ month, date, weekday }) => `${month}월 ${date}일(${weekday})`),
    formatSlashed: createFormatter(({ month, date }) => `${month}/${date}`),
    formatEnglish: (dayOffset) => englishFormat.format(new Date(addDays(postedOn, dayOffset))),
    year: String(posted.year),
    month: String(posted.month),
    term: `${upcoming.year}학년도 ${upcoming.month <= 6 ? 1 : 2}학기`,
    vacation: isNearSummer ? '하계' : '동계',
    break: isNearSummer ? '여름방학' : '겨울방학',
  };
};
