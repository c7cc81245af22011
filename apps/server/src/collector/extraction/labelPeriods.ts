import type { Period } from './findPeriods';
import { findLabels, kindOfStep, type Label } from './labels';

// In characters of squeezed text.
export const BESIDE = 14;
export const REACH = 70;

const NEXT_CELL = /^[|~]{0,2}$/;
const STEP_AFTER = /^[:|][가-힣]{1,10}/;
const APPLYING_HEADING = /(?:신청|접수|제출|납부)(?:안내|방법|절차)?(?:가\.|[^가-힣:(])/;
const REMARK = /[※*]|단,/;

/** In a schedule that puts its dates first, the words after one name its step. */
const labelAfter = (text: string, { from, to }: Period): Label | undefined => {
  const words = /[:|]/.test(text[from - 1] ?? '') ? null : STEP_AFTER.exec(text.slice(to, to + BESIDE));
  const kind = words && kindOfStep(words[0]);
  return kind ? { kind, from, to: from } : undefined;
};

const underHeading = (text: string, label: Label, heading: Label | undefined, lead: string): Label => {
  if (label.kind !== 'unnamed') return label;
  if (heading && text[heading.to] !== ':' && label.from - heading.to <= BESIDE) return { ...label, kind: heading.kind };
  return APPLYING_HEADING.test(lead) ? { ...label, kind: 'task' } : label;
};

/** The label that governs each period: the nearest before it, or its column's heading in a table. */
export const labelPeriods = (text: string, periods: Period[]): (Label | undefined)[] => {
  const labels: (Label | undefined)[] = [];
  let columns: Label[] = [];

  while (labels.length < periods.length) {
    const index = labels.length;
    const period = periods[index]!;
    const leadStart = Math.max(periods[index - 1]?.to ?? 0, period.from - REACH);
    const lead = text.slice(leadStart, period.from);
    const found = findLabels(text, leadStart, period.from);
    const nearest = found.at(-1);

    // Dates side by side are a table's row, under as many headings.
    const headings = nearest ? (text[nearest.to] === ':' ? [] : found) : columns;
    const row = periods.slice(index, index + headings.length);
    const cells =
      row.findIndex((cell, place) => !row[place + 1] || !NEXT_CELL.test(text.slice(cell.to, row[place + 1]!.from))) + 1;
    if (nearest) columns = cells > 1 ? found.slice(-cells) : [];

    // Rounds and audiences are listed under one label.
    const carried = lead.length <= 2 * BESIDE && !REMARK.test(lead) ? (columns[0] ?? labels.at(-1)) : undefined;
    if (cells > 1)
      labels.push(...row.slice(0, cells).map(({ from }, place) => ({ kind: columns[place]!.kind, from, to: from })));
    else labels.push(labelAfter(text, period) ?? (nearest ? underHeading(text, nearest, found.at(-2), lead) : carried));
  }
  return labels;
};
