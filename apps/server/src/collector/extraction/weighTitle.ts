import type { DayNumber } from './calendar';
import type { Period } from './findPeriods';
import { APPLY } from './labels';
import { EVENT, EXTENSION, PROCEDURE } from './titleWords';
import { REPLACED_AFTER, weighBody, type WeighedPeriod, WEIGHT } from './weighBody';

const INVITATION = new RegExp(
  `${APPLY}|${PROCEDURE.source}|선발|채용|공채|(?:사업|장학|재)공고|지원|학자금|장학(?:생|금|사업)|apply|register|recruit|call for`,
);
const LABELLED = /(?:기간|기한|마감일?|deadline)[^가-힣]{0,3}$|(?:신청|접수):?$/;
const PAPERWORK = /(?:신청|접수)(?:안내)?\($|장학생(?:모집|선발)(?!결과)|공모전(?!.{0,6}(?:전시|결과))/;
const LATER_STEP = /시험|토익|발표|결과|수여식|면접|지급/;
const OPENING_HOURS =
  /휴[관실무강]|중단|중지|공사(?:안내|로|에)|점검|통제|정전|단수|운[영행]시간|(?:연장|단축)운영|개방|전시|closed|closure/;
// A Korean title ends in its subject, so a closure is looked for only this many characters before the date.
const SUBJECT_LENGTH = 8;

const getWeight = (title: string, period: Period, labelWeight: number, posted: DayNumber): number => {
  const prefix = title.slice(0, period.from);
  const isInvitation = INVITATION.test(prefix) && !OPENING_HOURS.test(prefix.slice(-SUBJECT_LENGTH));
  if (period.shape === 'limit') return isInvitation || !OPENING_HOURS.test(title) ? WEIGHT.stated : WEIGHT.unknown;
  if (period.shape === 'opening' || LABELLED.test(prefix)) return labelWeight;

  const mayBeEventDate = EVENT.test(title) || LATER_STEP.test(title);
  // An event that has begun takes no applications, so a range that has begun is the application period.
  const isApplicationDate =
    period.shape === 'range'
      ? period.firstDay < period.day && (!mayBeEventDate || PAPERWORK.test(prefix) || period.firstDay <= posted)
      : /[([]$/.test(prefix) && period.time === null && !mayBeEventDate;
  return isInvitation && isApplicationDate ? WEIGHT.likely : WEIGHT.unknown;
};

/** Titles omit the label: `장학생 모집(~8/3)`, `(9. 1. ~ 9. 30.)`, or just `(7/27)`. */
export const weighTitle = (title: string, periods: Period[], posted: DayNumber): WeighedPeriod[] => {
  const weighedByLabel = weighBody(title, periods, { title: '', posted });
  return periods.map((period, index) => {
    const next = periods[index + 1];
    const isReplaced = next !== undefined && REPLACED_AFTER.test(title.slice(period.to, next.from));
    const weight = isReplaced ? WEIGHT.unknown : getWeight(title, period, weighedByLabel[index]!.weight, posted);
    return { ...period, weight: weight > WEIGHT.unknown && EXTENSION.test(title) ? WEIGHT.extended : weight };
  });
};
