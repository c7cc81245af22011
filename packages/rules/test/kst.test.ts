import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { daysLeft, endOfKstDay, kstDay, kstInstant, kstTime, urgencyOf, weekdayOf } from '../src';

dayjs.extend(timezone);
afterEach(() => void vi.unstubAllEnvs());

const HOUR = 3_600_000;
const anyMoment = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
const nearAClockChange = fc
  .tuple(
    fc.constantFrom('2027-03-14', '2027-03-28', '2027-04-04', '2027-10-31', '2027-11-07'),
    fc.integer({ min: -24, max: 24 }),
  )
  .map(([day, hours]) => Date.parse(day) + hours * HOUR);
const moments = fc.sample(fc.oneof(anyMoment, nearAClockChange), { seed: 20270107, numRuns: 300 });

describe.each([
  ['Asia/Seoul', -540],
  ['America/Los_Angeles', 480],
  ['Europe/Berlin', -60],
  ['Australia/Lord_Howe', -660],
  ['Pacific/Kiritimati', -840],
])('on a device in %s', (zone, januaryOffset) => {
  test("days, times and countdowns equal those of dayjs's timezone plugin", () => {
    vi.stubEnv('TZ', 'UTC');
    const expected = moments.map((moment, index) => {
      const [seoul, today] = [moment, moments.at(index - 1)].map((each) => dayjs(each).tz('Asia/Seoul'));
      const midnight = seoul.startOf('day');
      return [
        seoul.format('YYYY-MM-DD HH:mm'),
        seoul.day(),
        midnight.valueOf(),
        midnight.diff(today.startOf('day'), 'day'),
      ];
    });

    vi.stubEnv('TZ', zone);
    expect(new Date(2027, 0, 7).getTimezoneOffset()).toBe(januaryOffset);
    const actual = moments.map((moment, index) => {
      const day = kstDay(moment);
      return [
        `${day} ${kstTime(moment)}`,
        weekdayOf(day),
        kstInstant(day).getTime(),
        daysLeft(moment, kstDay(moments.at(index - 1))),
      ];
    });
    expect(actual).toEqual(expected);
  }, 60_000);
});

test('a deadline is D-day all through its last day, even after its closing time', () => {
  const deadline = kstInstant('2027-01-07', '10:00');
  expect(daysLeft(deadline, kstDay(endOfKstDay('2027-01-07')))).toBe(0);
  expect(daysLeft(deadline, kstDay(endOfKstDay('2027-01-07').getTime() + 1))).toBe(-1);
});

test('urgency changes after D-3 and after D-7', () => {
  expect([-1, 0, 3, 4, 7, 8].map(urgencyOf)).toEqual(['closed', 'urgent', 'urgent', 'soon', 'soon', 'later']);
});
