import { kstTime } from '@kkachi/rules';

import { later, MINUTE } from '../durations';

const DAYTIME = { from: '08:00', to: '20:00' };
const DAY_ROUND = 4 * MINUTE;
const NIGHT_ROUND = 30 * MINUTE;
const LONGEST_BACK_OFF = 56 * MINUTE;

const roundAt = (time: number): number =>
  kstTime(time) >= DAYTIME.from && kstTime(time) < DAYTIME.to ? DAY_ROUND : NIGHT_ROUND;

/** Rounds divide the hour, and a board has one slot in each, so that checks spread evenly and never drift. */
export const nextSlot = (after: Date, phase: number): Date => {
  const slotOf = (start: number): Date => new Date(start + Math.floor(phase * roundAt(start)));
  const round = roundAt(after.getTime());
  const start = Math.floor(after.getTime() / round) * round;
  return slotOf(start) > after ? slotOf(start) : slotOf(start + round);
};

/** One failure costs no slot. Each further one doubles the wait, up to an hour. */
export const backedOff = (now: Date, failures: number): Date =>
  later(now, Math.min((2 ** (failures - 1) - 1) * DAY_ROUND, LONGEST_BACK_OFF));
