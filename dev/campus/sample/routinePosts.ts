import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { addDays, daysBetween, type KstDay } from '@kkachi/rules';
import { range } from 'es-toolkit';

import type { CampusPost } from '../campus';
import { sampleBoards } from './boards';
import { composeNotice } from './composeNotice';

/** Each board posts every line of its file once per cycle. */
const CYCLE_DAYS = 63;
/** The part of the first cycle that precedes `firstDay`. It fits within the collector's 60-day backfill. */
const HISTORY_DAYS = 56;
const GOLDEN_RATIO_CONJUGATE = 0.618;

const readNoticeLines = (boardId: string): string[] =>
  readFileSync(join(import.meta.dirname, 'notices', `${boardId}.txt`), 'utf8')
    .trim()
    .split(/\r?\n/);

const prefixCycleNumber = (title: string, cycle: number): string => {
  if (cycle === 1) return title;
  return /[가-힣]/.test(title) ? `[${cycle}차] ${title}` : `[Round ${cycle}] ${title}`;
};

/**
 * Maps a line's `position` in its file (0 to 1) to its first posting day, as an offset from `firstDay`. A file runs
 * backwards from the day before, and its last lines wrap around to the following week.
 */
const getFirstDayOffset = (position: number): number => {
  const ageInDays = 1 + Math.floor(position * CYCLE_DAYS);
  return ageInDays > HISTORY_DAYS ? CYCLE_DAYS - ageInDays : -ageInDays;
};

/** Deterministic for a given `firstDay`: a later `today` only appends posts. */
export const createRoutinePosts = (firstDay: KstDay, today: KstDay): CampusPost[] => {
  const cycleCount = Math.floor((daysBetween(firstDay, today) + HISTORY_DAYS) / CYCLE_DAYS) + 1;
  return sampleBoards.flatMap((board, boardIndex) => {
    const lines = board.active === false ? [] : readNoticeLines(board.id);
    // Keeps boards with equal line counts from posting on the same days.
    const phase = (boardIndex * GOLDEN_RATIO_CONJUGATE) % 1;
    return range(1, cycleCount + 1).flatMap((cycle) =>
      lines.flatMap((line, lineIndex) => {
        const postedOn = addDays(
          firstDay,
          getFirstDayOffset((lineIndex + phase) / lines.length) + (cycle - 1) * CYCLE_DAYS,
        );
        if (postedOn > today) return [];
        const post = composeNotice(line, board, cycle * 100_000 + boardIndex * 1000 + lineIndex, postedOn);
        return { ...post, title: prefixCycleNumber(post.title, cycle) };
      }),
    );
  });
};
