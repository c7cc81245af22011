import type { Period } from './findPeriods';
import { CALL_TO_ACT, findLabels, HAPPENING, INVITATION, type Label, NOTHING_TO_DO, PROCEDURE } from './labels';

/** How surely a period ends in the deadline. */
export const WEIGHT = { somethingElse: -1, unknown: 0, likely: 1, stated: 2, confirmed: 3, extended: 4 } as const;

/** `from` and `to` take in the words that gave it its weight. */
export type WeighedPeriod = Period & { weight: number };

// In characters of squeezed text.
const BESIDE = 14;
const REACH = 70;

const NEXT_ITEM = /[•■□○●◦◎▶▷◆◇▣※]|[가나다라마바사아요]\./;
const EXTENDED_BEFORE =
  /(?:연장|변경후|\(변경\)|extended)[^가-힣]{0,12}$|연장(?:된)?(?:신청|접수|모집|제출)?(?:기간|기한|마감)/;
const EXTENDED_AFTER = /^(?:으?로|\(|\[)?(?:기간|기한)?연장(?!될|가능|할|불가|없|신청|운영)/;
const REPLACED_BEFORE = /(?:기존|당초|변경전|originally)(?:신청|접수|모집|제출|기간|기한|마감|일|[^가-힣]){0,6}$/;
const ARROW = /^\)?(?:→|⇒|➔|[-=]>|에서)~?$/;

/** The label that governs each period: the nearest before it, or its column's heading in a table. */
const labelPeriods = (text: string, periods: Period[]): (Label | undefined)[] => {
  const touchesLast = (index: number): boolean =>
    index < periods.length && /^[|~]{0,2}$/.test(text.slice(periods[index - 1]!.to, periods[index]!.from));

  const labels: (Label | undefined)[] = [];
  while (labels.length < periods.length) {
    const index = labels.length;
    const { from } = periods[index]!;
    const lastEnd = periods[index - 1]?.to ?? 0;
    const found = findLabels(text, Math.max(lastEnd, from - REACH), from);
    const nearest = found.at(-1);

    let cells = 1;
    while (cells < found.length && text[nearest!.to] !== ':' && touchesLast(index + cells)) cells++;
    const heading = found.at(-2);
    if (cells > 1) labels.push(...found.slice(-cells));
    else if (nearest?.kind === 'unnamed' && heading && nearest.from - heading.to <= BESIDE) labels.push(heading);
    // Rounds and audiences are listed under one label.
    else labels.push(nearest ?? (from - lastEnd <= 2 * BESIDE ? labels.at(-1) : undefined));
  }
  return labels;
};

const weighByWords = (period: Period, label: Label | undefined, told: boolean, title: string): number => {
  const beside = label !== undefined && period.from - label.to <= BESIDE;
  const closes = period.shape !== 'single';
  if (period.shape === 'opening') return WEIGHT.unknown;
  if (label?.kind === 'other' && beside) return WEIGHT.somethingElse;
  if (label?.kind === 'task' && beside) return WEIGHT.likely;
  if (told || (label?.kind === 'apply' && (beside || closes))) return WEIGHT.stated;
  if (closes && (label?.kind === 'task' || (label?.kind === 'unnamed' && PROCEDURE.test(title)))) return WEIGHT.likely;
  return WEIGHT.unknown;
};

export const weighBody = (text: string, periods: Period[], title: string): WeighedPeriod[] => {
  const labels = labelPeriods(text, periods);
  return periods.map((period, index) => {
    const label = labels[index];
    const next = periods[index + 1];
    const before = text.slice(Math.max(periods[index - 1]?.to ?? 0, period.from - REACH), period.from);
    const after = text.slice(period.to, Math.min(next?.from ?? Infinity, period.to + REACH));

    // Korean puts the verb after the date, and English before it.
    const korean = text.slice(period.from, period.to).includes('까지');
    const call = korean ? CALL_TO_ACT.exec(after.split(NEXT_ITEM)[0]!) : null;
    const told =
      call !== null ||
      text.endsWith('마감', period.to) ||
      (period.shape === 'limit' && CALL_TO_ACT.test(before.split(NEXT_ITEM).at(-1)!));

    let weight = weighByWords(period, label, told, title);
    const replaced = next && (REPLACED_BEFORE.test(before) || ARROW.test(after));
    const lostItsTilde = next && after === '' && period.shape === 'single' && labels[index + 1] === label;
    if (replaced || lostItsTilde) weight = WEIGHT.unknown;
    else if (weight > WEIGHT.unknown && (EXTENDED_BEFORE.test(before) || EXTENDED_AFTER.test(after))) {
      weight = WEIGHT.extended;
    }

    const labelled = label && label.kind !== 'other' && period.from - label.from <= REACH;
    const to = period.to + (call && !labelled ? call.index + call[0].length : 0);
    return { ...period, from: labelled ? label.from : period.from, to, weight };
  });
};

/** Titles drop the label: `장학생 모집(~8/3)`, `(9. 1. ~ 9. 30.)`, or just `(7/27)`. */
export const weighTitle = (title: string, periods: Period[]): WeighedPeriod[] =>
  weighBody(title, periods, '').map((period, index) => {
    const invited = INVITATION.test(title.slice(0, periods[index]!.from));
    const takesPlace = HAPPENING.test(title) || /발표|결과|수여식|면접|지급/.test(title);
    let { weight } = period;
    if (period.shape === 'limit' && (invited || !NOTHING_TO_DO.test(title))) weight = Math.max(weight, WEIGHT.stated);
    else if (period.shape === 'opening' || takesPlace)
      weight = /기간|기한|마감|deadline/.test(title) ? weight : WEIGHT.unknown;
    else if (invited) weight = WEIGHT.likely;
    return {
      ...period,
      weight:
        weight > WEIGHT.unknown && /연장|extended/.test(title) && index === periods.length - 1
          ? WEIGHT.extended
          : weight,
    };
  });
