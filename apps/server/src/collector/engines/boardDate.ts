import { addDays, type KstDay, kstDay, kstInstant } from '@kkachi/rules';

import type { ListedPost } from './engine';

type BoardDate = Pick<ListedPost, 'postedOn' | 'postedAt'>;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
/** How far a site's clock may run ahead of ours. */
const CLOCK_SKEW_MS = 10 * MINUTE_MS;
const LONGEST_DATE = 200;

const FULL_DAY = /(?<![\d./-])((?:19|20)?\d\d) ?[-./년] ?(\d\d?) ?[-./월] ?(\d\d?)(?![\d:])/;
const PACKED_DAY = /^(20\d\d)(\d\d)(\d\d)(?!\d)/;
const YEARLESS_DAY = /^\D*(\d\d?) ?[-./월] ?(\d\d?)(?!\d| ?[-./] ?\d+(?![\d:]))/;
const ENGLISH_DAY = /\b(\d\d? )?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.?( \d\d?)?,? \d{4}/i;
const CLOCK = /(오전|오후)? ?(?<![\d:])([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d))? ?([ap]m)?/i;
const ZONE = /:\d\d(\.\d+)? ?(Z|UTC?|GMT|[ECMP][SD]T|(GMT)?[+-]\d\d:?\d\d)$/;
const AGO = /^(?:방금|(\d\d?) ?(분|시간) ?전)/;

const twoDigits = (value: string | number = 0): string => String(value).padStart(2, '0');

const calendarDay = (year: number, month?: string, day?: string): KstDay | null => {
  const written = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return addDays(written, 0) === written ? written : null;
};

const readClock = (text: string): string | null => {
  const [found, korean, hour, minute, second, english] = CLOCK.exec(text) ?? [];
  if (!found) return null;
  const half = korean ?? english;
  const hours = half ? (Number(hour) % 12) + (/오후|pm/i.test(half) ? 12 : 0) : hour;
  return [hours, minute, second].map((part) => twoDigits(part)).join(':');
};

/** What the text leaves out is filled in so that the post is as recent as it can be without being in the future. */
const readDay = (text: string, clock: string | null, now: Date): KstDay | null => {
  const [, year, month, day] = FULL_DAY.exec(text) ?? PACKED_DAY.exec(text) ?? [];
  if (year) return calendarDay(Number(year.padStart(4, '20')), month, day);

  const english = Date.parse(ENGLISH_DAY.exec(text)?.[0].concat(' UTC') ?? '');
  if (english) return kstDay(english);

  const latest = new Date(now.getTime() + CLOCK_SKEW_MS);
  const lastDay = kstDay(latest);
  const yearless = YEARLESS_DAY.exec(text);
  if (yearless) {
    const days = [0, 1].map((yearsBack) => calendarDay(parseInt(lastDay) - yearsBack, yearless[1], yearless[2]));
    return days.find((candidate) => candidate && candidate <= lastDay) ?? null;
  }

  const ago = AGO.exec(text);
  if (ago) return kstDay(now.getTime() - Number(ago[1] ?? 0) * (ago[2] === '분' ? MINUTE_MS : HOUR_MS));
  if (/^(오늘|어제)/.test(text)) return addDays(kstDay(now), text.startsWith('어제') ? -1 : 0);
  if (!clock || /\d/.test(text.replace(CLOCK, ''))) return null;
  return addDays(lastDay, kstInstant(lastDay, clock) > latest ? -1 : 0);
};

/** When a post went up, as a board or a feed writes it. A date with no zone is Korean time. */
export const readBoardDate = (written: string, now: Date): BoardDate | null => {
  const text = written.normalize('NFKC').replace(/\s+/g, ' ').trim().slice(0, LONGEST_DATE);
  const zoned = ZONE.test(text) && Date.parse(text);
  if (zoned) return /^(19|20)\d\d-/.test(kstDay(zoned)) ? { postedOn: kstDay(zoned), postedAt: new Date(zoned) } : null;

  const clock = readClock(text);
  const postedOn = readDay(text, clock, now);
  if (!postedOn) return null;
  // Feeds write midnight for a post that has only a date.
  return clock && clock !== '00:00:00' ? { postedOn, postedAt: kstInstant(postedOn, clock) } : { postedOn };
};
