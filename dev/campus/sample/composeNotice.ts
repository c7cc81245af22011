import { hash } from 'node:crypto';

import { addDays, type KstDay, weekdayOf } from '@kkachi/rules';
import { compact } from 'es-toolkit';

import type { CampusBoard, CampusPost } from '../campus';
import { paragraphs } from '../pages';
import { renderLink, renderTable } from './markup';
import { createNoticeDates } from './noticeDates';
import { ENGLISH_TEMPLATE, KOREAN_TEMPLATES } from './noticeTemplates';
import { pickCyclic } from './pickCyclic';

const OFFICE_NAMES: Record<string, string> = {
  academic: '학사팀',
  scholarship: '장학복지팀',
  student: '학생지원팀',
  career: '취업지원센터',
  exchange: '국제교류팀',
  general: '총무팀',
};
const DEADLINE_OFFSETS = [5, 8, 10, 12, 14, 17, 21, 28, 45];
const DEFAULT_START_TIMES = ['14:00', '15:00', '16:30'];
const START_TIMES_BY_TITLE = [
  { pattern: /견학|답사|캠프|탐방|Breakfast|trip/, time: '08:30' },
  { pattern: /점심/, time: '12:00' },
  { pattern: /밤|야간|저녁|영화|party/, time: '19:30' },
];
const DAYS_TO_MONDAY_BY_WEEKDAY: Record<number, number> = { 6: 2, 0: 1 };

/**
 * Expands one line of a file in `notices/`: `kind | title | introduction | label: value | …`.
 * Kind `apply` has a deadline, `event` a date, `signup` both, `works` a period that is not a deadline, and `notice` none.
 */
export const composeNotice = (line: string, board: CampusBoard, id: number, postedOn: KstDay): CampusPost => {
  const [kind, title, introduction, ...customFields] = line.split(' | ') as [string, string, string, ...string[]];
  // Hashing the title varies the notices and keeps each one identical across runs.
  const [templateSeed, deadlineSeed, timeSeed, attachmentSeed] = hash('sha256', title, 'buffer');
  const template = /[가-힣]/.test(board.name) ? pickCyclic(KOREAN_TEMPLATES, templateSeed!) : ENGLISH_TEMPLATE;
  const { labels, formatBullet, formatDay, formatPeriod } = template;
  const dates = createNoticeDates(postedOn);
  const skipWeekend = (dayOffset: number): number =>
    dayOffset + (DAYS_TO_MONDAY_BY_WEEKDAY[weekdayOf(addDays(postedOn, dayOffset))] ?? 0);
  const deadlineOffset = skipWeekend(pickCyclic(DEADLINE_OFFSETS, deadlineSeed!));
  const startTime =
    START_TIMES_BY_TITLE.find(({ pattern }) => pattern.test(title))?.time ?? pickCyclic(DEFAULT_START_TIMES, timeSeed!);
  const officeName = OFFICE_NAMES[board.id] ?? board.name;
  const hasDeadline = kind === 'apply' || kind === 'signup';
  const hasEventDate = kind === 'event' || kind === 'signup';

  const fields = compact([
    hasEventDate && `${labels.event}: ${formatDay(dates, skipWeekend(deadlineOffset + 3))} ${startTime}`,
    kind === 'works' && `${labels.works}: ${formatDay(dates, 4)} ~ ${formatDay(dates, 5)}`,
    ...customFields,
    hasDeadline && `${labels[kind]}: ${formatPeriod(dates, deadlineOffset)}`,
    `${labels.contact}: ${officeName} 02-000-0000, ${board.id}@example.com`,
  ]);
  const blocks = compact([
    paragraphs(compact([template.formatGreeting?.(officeName), introduction]).join('\n')),
    formatBullet
      ? paragraphs(fields.map((field, index) => `${formatBullet(index)} ${field}`).join('\n'))
      : renderTable(fields.map((field) => field.split(': '))),
    hasDeadline && paragraphs(template.howToApply) + renderLink(`${board.id}/apply`),
    template.closing && paragraphs(template.closing),
  ]);
  const documentName = kind === 'apply' ? 'form' : 'guide';
  const placeholders: Record<string, unknown> = { ...dates, due: `~${dates.formatSlashed(deadlineOffset)}` };

  return {
    id,
    boardId: board.id,
    title: title.replace(/\{(\w+)\}/g, (_match, name: string) => String(placeholders[name])),
    html: blocks.join(paragraphs('')),
    postedOn,
    pinned: false,
    images: [],
    files: attachmentSeed! % 3 === 0 ? [{ name: template.files[documentName], asset: `${documentName}.pdf` }] : [],
  };
};
