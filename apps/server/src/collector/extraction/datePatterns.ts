import type { WrittenDate } from './calendar';

// Every pattern reads squeezed text, and every repeat is bounded, so that time stays linear.

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const WEEKDAY_NAMES = ['일日sun', '월月mon', '화火tue', '수水wed', '목木thu', '금金fri', '토土sat'];

// An edit in the middle of a number leaves a space there, as in `3. 1 9(금)`.
const MONTH = '(?:1 ?[0-2]|(?:0 ?)?[1-9])';
const DAY = String.raw`(?:3[01]|[12]\d|[0-3] \d(?=일|\.?\()|0?[1-9])(?!\d)`;
const YEAR = String.raw`(?:2 ?0 ?\d ?\d|'?[0-3]\d(?![./]\d\d?-))`;
const ORDINAL = '(?:st|nd|rd|th)?';
const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)(?![a-z])';
const WEEKDAY_NAME = '(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?(?![a-z])';
const NOT_A_QUANTITY = String.raw`(?![%점배명개차회층호만억]|시간|학[년기점]|이[상하]|미만|/\d\.\d|\.\d\d?\.?\(|[a-z])`;

const DATE_FORMS = [
  String.raw`(?<year1>${YEAR})(?:[./-]|년도?\.?)(?<month1>${MONTH})(?:[.,/-]{1,2}|월\.?)(?<day1>${DAY})(?!월)(?:일(?!요일))?`,
  String.raw`(?<month2>${MONTH})(?:월\.?(?<day2>${DAY})(?:일|(?=\.?[(~]|까지))|[./](?<day3>${DAY})${NOT_A_QUANTITY}(?:일(?!요일))?)`,
  String.raw`(?:(?<weekday1>${WEEKDAY_NAME})[., ]{1,2})?(?:(?<name1>${MONTH_NAME})[. ]?(?<day4>${DAY})${ORDINAL}|(?<day5>${DAY})${ORDINAL} (?:of )?(?<name2>${MONTH_NAME}))(?:[., ]{1,2}(?<year2>20\d\d))?`,
];
const WEEKDAY = String.raw`\.?(?:,?[(\[](?<weekday2>[일월화수목금토日月火水木金土]|${WEEKDAY_NAME})(?:요일)?\.?(?:(?:[,/][가-힣]{1,6})?[)\]]|[,/]|(?=\d))|\([^()\d]{0,2}\)(?<!(?:마감|연장)\))|(?<weekday3>[일월화수목금토])(?:요일|(?=까지|오[전후]|[^가-힣]|$)))?\.?`;

// A day with no month is a date only next to a weekday or a word such as `오는`.
const NEAR_DATE = String.raw`(?:(?<![월./~-])(?=${DAY}일\([일월화수목금토])|(?<=이번달|오는|\(~))(?<day7>${DAY})일|(?<relative>오늘|금일|내일|명일)(?=[오전후낮밤자정시분\d:]{0,9}까지)`;

export const ANY_DATE = new RegExp(String.raw`(?<![\da-z])(?:${DATE_FORMS.join('|')}|${NEAR_DATE})${WEEKDAY}`, 'g');

/** The end of a range may be a bare day, as in `9. 22. ~ 24.` */
export const RANGE_END = new RegExp(
  String.raw`(?:${DATE_FORMS.join('|')}|(?<day6>${DAY})(?![:시월주]| ?[ap]\.?m|[, ]\d\d?\.?\()${ORDINAL}${NOT_A_QUANTITY}일?(?:,20\d\d)?)${WEEKDAY}`,
  'y',
);

export const RANGE_MARK = /부터~?|~{1,2}|[-?](?!>)| ?(?:to|through|until|till)(?![a-z]) ?/y;

/** Introduces a time in a remark after its date: `※ 접수시간: 평일 09:00~18:00`. */
const TIME_LABEL = String.raw`(?:[-,(/[※*]{0,2}(?:(?:접수|신청|제출|납부|마감)(?:가능)?시간|평일|마감당?일)[:은]?){1,2}`;

export const CLOCK = new RegExp(
  String.raw`(?:까지|[,(\[【<]{1,2}\d\d?일간[)\]】>]?)?(?:${TIME_LABEL})?[,(/[ ]{0,2}(?:(?:at|by) )?(?:(?:밤|낮)?(?<word>자정|정오|midnight|noon)|(?<before>오전|오후|낮|저녁|밤|[ap]m ?)?(?<hour>2[0-4]|(?:[01] ?)?\d)(?::(?<minute1>[0-5]\d)(?::\d\d)?[분시]?|시(?!간)(?:(?<minute2>[0-5]?\d)분|(?<half>반)(?!드시))?|(?= ?[ap]\.?m(?![a-z])))(?: ?(?<after>[ap])\.?m(?![a-z])\.?)?)(?:[ (]kst\)?)?`,
  'y',
);

/** English may put the time first: `by 5 pm on March 19`. */
export const CLOCK_BEFORE = new RegExp(`${CLOCK.source}(?: ?on |,)$`);

type Groups = Partial<Record<string, string>>;

const numberIn = (digits = ''): number => Number(digits.replace(/\D/g, ''));

export const writtenDate = (found: Groups): WrittenDate => {
  const year = found.year1 ?? found.year2;
  const month = found.month1 ?? found.month2;
  const monthName = (found.name1 ?? found.name2)?.slice(0, 3);
  const weekday = (found.weekday1 ?? found.weekday2 ?? found.weekday3)?.slice(0, 3);
  return {
    year: year ? 2000 + (numberIn(year) % 100) : undefined,
    month: monthName ? MONTH_NAMES.indexOf(monthName) + 1 : month ? numberIn(month) : undefined,
    day: numberIn(found.day1 ?? found.day2 ?? found.day3 ?? found.day4 ?? found.day5 ?? found.day6 ?? found.day7),
    weekday: weekday ? WEEKDAY_NAMES.findIndex((names) => names.includes(weekday)) : undefined,
  };
};

/** As `HH:mm`. Midnight closes the day that it is written on, so it is 23:59. */
export const parseTime = ({ word, before = '', after, hour, minute1, minute2, half }: Groups): string => {
  if (word) return word === '정오' || word === 'noon' ? '12:00' : '23:59';
  const stated = numberIn(hour);
  if (stated === 24 || (stated === 12 && (before === '밤' || after === 'a'))) return '23:59';
  const morning = after === 'a' || /오전|am/.test(before);
  // A bare hour from 1 to 6 is in the afternoon. A zero-padded one is on the 24-hour clock.
  const afternoon = after === 'p' || /오후|저녁|밤|pm/.test(before) || (!morning && /^[1-6]$/.test(hour!));
  const parts = [afternoon && stated < 12 ? stated + 12 : stated, minute1 ?? minute2 ?? (half ? 30 : 0)];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
};
