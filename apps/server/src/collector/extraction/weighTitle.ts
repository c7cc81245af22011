import type { DayNumber } from './calendar';
import type { Period } from './findPeriods';
import { APPLY } from './labels';
import { EXTENSION, PROCEDURE, weighBody, type WeighedPeriod, WEIGHT } from './weighBody';

const INVITATION = new RegExp(
  `${APPLY}|${PROCEDURE.source}|선발|채용|공채|공고|지원|학자금|장학(?:생|금|사업)|apply|register|recruit|call for`,
);
const LABELLED = /(?:기간|기한|마감일?|deadline)[^가-힣]{0,3}$|(?:신청|접수):?$/;
const PAPERWORK = /(?:신청|접수)(?:안내)?\($|장학생(?:모집|선발)(?!결과)|공모전(?!.{0,6}(?:전시|결과))/;
/** Something that takes place or is over, whose date in a title says when. */
const HAPPENING =
  /특강|강연|설명회|세미나|워크[숍샵]|캠프|박람회|행사|축제|포럼|간담회|상담회|콘서트|견학|탐방|연수|시험|토익|발표|결과|수여식|면접|지급|workshop|seminar|lecture|fair/;
const OPENING_HOURS =
  /휴[관실무강]|중단|중지|공사(?:안내|로|에)|점검|통제|정전|단수|운[영행]시간|(?:연장|단축)운영|개방|전시|closed|closure/;

const weightOf = (title: string, period: Period, byLabel: number, posted: DayNumber): number => {
  const lead = title.slice(0, period.from);
  const invited = INVITATION.test(lead);
  if (period.shape === 'limit') return invited || !OPENING_HOURS.test(title) ? WEIGHT.stated : WEIGHT.unknown;
  if (period.shape === 'opening' || LABELLED.test(lead)) return byLabel;

  // Nobody recruits for an event that has begun, so a range that has is the time to apply.
  const applying =
    period.shape === 'range'
      ? period.firstDay < period.day && (!HAPPENING.test(title) || PAPERWORK.test(lead) || period.firstDay <= posted)
      : /[([]$/.test(lead) && !HAPPENING.test(title);
  return invited && applying ? WEIGHT.likely : WEIGHT.unknown;
};

/** Titles drop the label: `장학생 모집(~8/3)`, `(9. 1. ~ 9. 30.)`, or just `(7/27)`. */
export const weighTitle = (title: string, periods: Period[], posted: DayNumber): WeighedPeriod[] => {
  const byLabel = weighBody(title, periods, '');
  return periods.map((period, index) => {
    const weight = weightOf(title, period, byLabel[index]!.weight, posted);
    return { ...period, weight: weight > WEIGHT.unknown && EXTENSION.test(title) ? WEIGHT.extended : weight };
  });
};
