import type { DayNumber } from './calendar';
import type { Period } from './findPeriods';
import { BESIDE, labelPeriods, REACH } from './labelPeriods';
import { APPLY, type Label } from './labels';
import { EVENT, EXTENSION, PROCEDURE, REQUIRED_TRAINING } from './titleWords';

/** How surely a period ends in the deadline. */
export const WEIGHT = { somethingElse: -1, unknown: 0, likely: 1, stated: 2, confirmed: 3, extended: 4 } as const;

/** `from` and `to` take in the words that gave it its weight. */
export type WeighedPeriod = Period & { weight: number };

/** `title` is squeezed. */
type NoticeContext = { title: string; posted: DayNumber };

const MAX_RECRUITING_DAYS = 45;
const MIN_SELF_PACED_DAYS = 14;

const NEXT_ITEM = /[•■□○●◦◎▶▷◆◇▣※]|[가나다라마바사아요]\./;
const CALL_AFTER = new RegExp(
  `(?<!공문|공문으로)(?:${APPLY}|연락|회신|송부|발송|입금|입력|작성|완료|응답|업로드|이수)(?!방법|대상|자격|서류|인원|분야|기간|기한|안내|링크|[처한된될됩자시:]|할?예정|[이가]?(?:중단|중지|불가|제한))|(?:지원|참여|수강)(?:[하해바가]|부탁|요망)|보내|알려주|내주|받습니`,
);
const CALL_BEFORE =
  /(?<![a-z])(?:appl(?:y|ications?)|submit(?:ted)?|register|sign up|send|e-?mail|pay|paid|rsvp|complete|upload|hand in)(?![a-z])/;
/** "Scores earned by…" sets a condition, "except…" a pause and "is held…" an event. */
const CONDITION_AFTER =
  /^[에의(]?(?:취득|발급|유효|출생|졸업|재학|거주|근무|제외|휴[무관]|중[단지]|점검|진행|개최|실시|운영|열[리립])/;
const SIGNED_AFTER = /^[가-힣.·]{0,16}[처원학팀단터관총]장(?![소학])/;
const DURING_AFTER = /^(?:기간[중내에동]|사이|동안|중에)/;
const APPLYING_AFTER = /^\(?(?:서류|원서|참가|온라인)?(?:신청|접수)(?:가능|$|[^가-힣:|(])/;

const EXTENDED_BEFORE = /(?:연장(?:기간|기한|접수|모집)?|변경후|\(변경\)|변경:|extended)[^가-힣]{0,12}$/;
const EXTENDED_AFTER = /^(?:으?로|\(|\[)?(?:기간|기한)?연[장기](?!될|가능|할|불가|없|신청|운영)/;
const REPLACED_BEFORE = /(?:기존|당초|변경전|originally)(?:신청|접수|모집|제출|기간|기한|마감|일|[^가-힣]){0,6}$/;
export const REPLACED_AFTER = /^\)?(?:[→⇒➔]|[-=]>|에서)~?$/;

type Signals = {
  label?: Label;
  isLabelAdjacent: boolean;
  /** The sentence tells the student to act by this date. */
  hasInstruction: boolean;
  /** A word for applying directly follows the date, or precedes a date that has no label. */
  mentionsApplying: boolean;
};

/** Whether a period labelled only `기간` is the time to act, judged by the notice's title. */
const isImpliedByTitle = ({ shape, firstDay, day }: Period, { title, posted }: NoticeContext): boolean => {
  if (PROCEDURE.test(title) && !EVENT.test(title)) return true;
  const isAlreadyOpen = shape === 'limit' || firstDay <= posted;
  return /모집|신청|이벤트/.test(title) && isAlreadyOpen && day - posted <= MAX_RECRUITING_DAYS;
};

const getWeight = (period: Period, signals: Signals, notice: NoticeContext): number => {
  const { label, isLabelAdjacent, hasInstruction, mentionsApplying } = signals;
  const kind = label?.kind;
  if (period.shape === 'opening') return WEIGHT.unknown;
  if (kind === 'other' && isLabelAdjacent) {
    const isSelfPaced = period.day - period.firstDay >= MIN_SELF_PACED_DAYS && REQUIRED_TRAINING.test(notice.title);
    return isSelfPaced || (period.shape === 'limit' && mentionsApplying) ? WEIGHT.likely : WEIGHT.somethingElse;
  }
  if (period.shape === 'single') return kind === 'apply' && isLabelAdjacent ? WEIGHT.stated : WEIGHT.unknown;
  if (kind === 'task' && isLabelAdjacent) return WEIGHT.likely;
  if (kind === 'apply' || hasInstruction) return WEIGHT.stated;
  if (kind === 'unnamed') return isImpliedByTitle(period, notice) ? WEIGHT.likely : WEIGHT.unknown;
  return kind === 'task' || (!label && mentionsApplying) ? WEIGHT.likely : WEIGHT.unknown;
};

/** An audience or a round may separate `label` from a single date, but a value such as "any time" may not. */
const isAdjacent = (text: string, label: Label, period: Period): boolean => {
  if (period.from - label.to > BESIDE) return false;
  const gap = text.slice(label.to, period.from).replace(/(?:오는|학년|[가-힣][학입부]생)$/, '');
  return period.shape !== 'single' || !/[가-힣]{2}$|\d[./월]\d/.test(gap);
};

export const weighBody = (text: string, periods: Period[], notice: NoticeContext): WeighedPeriod[] => {
  const labels = labelPeriods(text, periods);
  let isReplaced = false;

  return periods.map((period, index) => {
    const [label, next] = [labels[index], periods[index + 1]];
    const before = text.slice(Math.max(periods[index - 1]?.to ?? 0, period.from - REACH), period.from);
    const after = text.slice(period.to, Math.min(next?.from ?? Infinity, period.to + REACH));

    // Korean puts the verb after the date, and English before it.
    const verbFollows = text.slice(period.from, period.to).includes('까지') || DURING_AFTER.test(after);
    const call = verbFollows ? CALL_AFTER.exec(after.split(NEXT_ITEM)[0]!) : null;
    const itemStart = before.split(NEXT_ITEM).at(-1)!;
    const verbPrecedes =
      period.shape === 'limit' && !verbFollows && (CALL_BEFORE.test(itemStart) || CALL_AFTER.test(itemStart));
    const isLabelAdjacent = label !== undefined && (isReplaced || isAdjacent(text, label, period));
    // Between two labelled dates, the word is the second one's label.
    const isFollowedByApplying = APPLYING_AFTER.test(after) && !(label && next && next.from - period.to <= BESIDE);
    const signals: Signals = {
      label,
      isLabelAdjacent,
      hasInstruction:
        call !== null || verbPrecedes || (!label && isFollowedByApplying) || text.endsWith('마감', period.to),
      mentionsApplying: isFollowedByApplying || (!label && CALL_AFTER.test(itemStart.slice(-BESIDE))),
    };
    let weight = getWeight(period, signals, notice);

    // A date directly followed by another has lost its tilde, or was struck through.
    const adjoinsNext =
      /^~?$/.test(after) && labels[index + 1] === label && (period.shape === 'single' || EXTENSION.test(notice.title));
    isReplaced = next !== undefined && (adjoinsNext || REPLACED_BEFORE.test(before) || REPLACED_AFTER.test(after));
    const isSignatureDate = period.shape === 'single' && /[가-힣]$/.test(before) && SIGNED_AFTER.test(after);
    if (isReplaced || isSignatureDate || (!isLabelAdjacent && CONDITION_AFTER.test(after))) weight = WEIGHT.unknown;
    if (weight > WEIGHT.unknown && (EXTENDED_BEFORE.test(before) || EXTENDED_AFTER.test(after)))
      weight = WEIGHT.extended;

    if (label && label.kind !== 'other' && period.from - label.from <= REACH)
      return { ...period, from: label.from, weight };
    return { ...period, to: period.to + (call ? call.index + call[0].length : 0), weight };
  });
};
