const ADDRESS_OR_CANDIDATE = /(?:https?:\/\/|www\.)[!-~]+|(?<![\dA-Z])(19[89]\d|20[0-3]\d)(\d{4,6}|-\d{5})(?!\d)/g;
const CONTEXT = 32;

const CALLED_STUDENT_NUMBER = /(학\s?번|student\s?(id|no|number))[은는이]?[\s:：.()[\]=]*$/i;
const OTHER_NUMBER_BEFORE = [
  /(?<!\d)(\d{2,6}-|0\d{1,2}[ ).] ?)$/, // the rest of a phone or account number
  /[₩￦$€]\s?$|(KRW|USD) $/,
  /(계좌|은행|전화|연락처|팩스|tel|fax|금액|예산|공고|고시|문서|과제|특허|코드|isbn|회의 ?id)(\s?번호)?[\s:：.)]*$/i,
];
const OTHER_NUMBER_AFTER = [
  /^-\d{2,6}(?!\d)/,
  /^[\w.-]*@[a-z\d]/i,
  // 원 after a space can also start a name.
  /^(원|호| [원호](정|[을이은의에]|입니다|까지)?(?![가-힣])| ?(달러|won|krw|usd)(?![a-z]))/i,
];
/** What follows the year in a date (0131), a date and hour (013118), a span of years (2027) or a round amount. */
const NOT_A_SERIAL = /^((0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])([01]\d|2[0-3])?|20[23]\d|\d*0000)$/;

const isStudentNumber = (before: string, serial: string, after: string): boolean =>
  CALLED_STUDENT_NUMBER.test(before) ||
  !(
    NOT_A_SERIAL.test(serial) ||
    OTHER_NUMBER_BEFORE.some((sign) => sign.test(before)) ||
    OTHER_NUMBER_AFTER.some((sign) => sign.test(after))
  );

/** A student number is a year of entry and a serial, of five digits at Konkuk. The year stays: `2021*****`. */
export const maskStudentNumbers = (text: string): string =>
  text.replace(ADDRESS_OR_CANDIDATE, (found, year: string | undefined, serial: string, start: number) => {
    if (!year) return found;
    const end = start + found.length;
    const before = text.slice(Math.max(0, start - CONTEXT), start).replace(/.*\n/s, '');
    return isStudentNumber(before, serial, text.slice(end, end + CONTEXT)) ? year + serial.replace(/\d/g, '*') : found;
  });
