import type { Period } from './findPeriods';
import { BESIDE, labelPeriods, REACH } from './labelPeriods';
import { APPLY, type Label } from './labels';

/** How surely a period ends in the deadline. */
export const WEIGHT = { somethingElse: -1, unknown: 0, likely: 1, stated: 2, confirmed: 3, extended: 4 } as const;

/** `from` and `to` take in the words that gave it its weight. */
export type WeighedPeriod = Period & { weight: number };

export const EXTENSION = /연장(?!신청|운영|개방)|extended/;

const NEXT_ITEM = /[•■□○●◦◎▶▷◆◇▣※]|[가나다라마바사아요]\./;
const CALL_AFTER = new RegExp(
  `(?<!공문|공문으로)(?:${APPLY}|연락|회신|송부|발송|입금|입력|작성|완료|응답|업로드)(?!방법|대상|자격|서류|인원|분야|기간|기한|안내|링크|[처한된될됩자시:]|할?예정|[이가]?(?:중단|중지|불가|제한))|(?:지원|이수)(?:[하해바가]|부탁|요망)|보내|알려주|내주`,
);
const CALL_BEFORE =
  /(?<![a-z])(?:appl(?:y|ications?)|submit(?:ted)?|register|sign up|send|e-?mail|pay|paid|rsvp|complete|upload|hand in)(?![a-z])/;
/** "Scores earned by…" sets a condition, "except…" a pause and "is held…" an event. */
const CONDITION_AFTER =
  /^[에의(]?(?:취득|발급|유효|출생|졸업|재학|거주|근무|제외|휴[무관]|진행|개최|실시|운영|열[리립])/;
const SIGNED_AFTER = /^[가-힣.·]{0,16}[처원학팀단터관총]장(?![소학])/;
const DURING_AFTER = /^(?:기간[중내에동]|사이|동안|중에)/;
/** A title about paperwork, in whose notice a bare "period" is the time to do it. */
export const PROCEDURE = /신청|접수|제출|등록|납부|정정|철회|포기|평가|조사|설문|공모|applica|registration/;

const EXTENDED_BEFORE = /(?:연장(?:기간|기한|접수|모집)?|변경후|\(변경\)|변경:|extended)[^가-힣]{0,12}$/;
const EXTENDED_AFTER = /^(?:으?로|\(|\[)?(?:기간|기한)?연[장기](?!될|가능|할|불가|없|신청|운영)/;
const REPLACED_BEFORE = /(?:기존|당초|변경전|originally)(?:신청|접수|모집|제출|기간|기한|마감|일|[^가-힣]){0,6}$/;
const REPLACED_AFTER = /^\)?(?:[→⇒➔]|[-=]>|에서)~?$/;

type Clues = { label?: Label; beside: boolean; told: boolean; title: string };

const weightOf = ({ shape }: Period, { label, beside, told, title }: Clues): number => {
  const kind = label?.kind;
  if (shape === 'opening') return WEIGHT.unknown;
  if (kind === 'other' && beside) return WEIGHT.somethingElse;
  if (shape === 'single') return kind === 'apply' && beside ? WEIGHT.stated : WEIGHT.unknown;
  if (kind === 'task' && beside) return WEIGHT.likely;
  if (kind === 'apply' || told) return WEIGHT.stated;
  return kind === 'task' || (kind === 'unnamed' && PROCEDURE.test(title)) ? WEIGHT.likely : WEIGHT.unknown;
};

/** Between a label and a lone date there may be an audience or a round, but no value such as "any time". */
const standsBeside = (text: string, label: Label, period: Period): boolean =>
  period.from - label.to <= BESIDE &&
  (period.shape !== 'single' || !/[가-힣]{2}$|\d[./월]\d/.test(text.slice(label.to, period.from).replace('오는', '')));

export const weighBody = (text: string, periods: Period[], title: string): WeighedPeriod[] => {
  const labels = labelPeriods(text, periods);
  let replacesLast = false;

  return periods.map((period, index) => {
    const [label, next] = [labels[index], periods[index + 1]];
    const before = text.slice(Math.max(periods[index - 1]?.to ?? 0, period.from - REACH), period.from);
    const after = text.slice(period.to, Math.min(next?.from ?? Infinity, period.to + REACH));

    // Korean puts the verb after the date, and English before it.
    const leadsOn = text.slice(period.from, period.to).includes('까지') || DURING_AFTER.test(after);
    const call = leadsOn ? CALL_AFTER.exec(after.split(NEXT_ITEM)[0]!) : null;
    const sentence = period.shape === 'limit' && !leadsOn ? before.split(NEXT_ITEM).at(-1)! : '';
    const told =
      call !== null || text.endsWith('마감', period.to) || CALL_BEFORE.test(sentence) || CALL_AFTER.test(sentence);
    const beside = label !== undefined && (replacesLast || standsBeside(text, label, period));
    let weight = weightOf(period, { label, beside, told, title });

    // A date that runs straight into another has lost its tilde, or was struck through.
    const runsOn =
      /^~?$/.test(after) && labels[index + 1] === label && (period.shape === 'single' || EXTENSION.test(title));
    replacesLast = next !== undefined && (runsOn || REPLACED_BEFORE.test(before) || REPLACED_AFTER.test(after));
    const signsOff = period.shape === 'single' && /[가-힣]$/.test(before) && SIGNED_AFTER.test(after);
    if (replacesLast || signsOff || (!beside && CONDITION_AFTER.test(after))) weight = WEIGHT.unknown;
    if (weight > WEIGHT.unknown && (EXTENDED_BEFORE.test(before) || EXTENDED_AFTER.test(after)))
      weight = WEIGHT.extended;

    if (label && label.kind !== 'other' && period.from - label.from <= REACH)
      return { ...period, from: label.from, weight };
    return { ...period, to: period.to + (call ? call.index + call[0].length : 0), weight };
  });
};
