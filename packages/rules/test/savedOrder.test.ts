import { expect, test } from 'vitest';

import { getClosingTime, groupByDeadlineStatus } from '../src';

const TODAY = '2027-03-10';
const createItem = (deadlineAt, ownDeadlineAt = null) => ({ deadlineAt, ownDeadlineAt });

test('a deadline is open until its KST day ends, whatever its closing time', () => {
  const [today, yesterday] = [createItem('2027-03-09T15:00:00Z'), createItem('2027-03-09T14:59:59.999Z')];
  expect(groupByDeadlineStatus([yesterday, today], TODAY)).toEqual({ open: [today], closed: [yesterday], none: [] });
});

test('an own deadline decides the group and the order', () => {
  const stated = createItem('2027-03-15T09:00:00Z');
  const reopened = createItem('2027-03-01T09:00:00Z', '2027-03-20T09:00:00Z');
  const ownOnly = createItem(null, '2027-03-12T09:00:00Z');
  expect(groupByDeadlineStatus([reopened, stated, ownOnly], TODAY).open).toEqual([ownOnly, stated, reopened]);
});

test.each([
  ['2027-03-10T08:00:00Z', '17:00'],
  ['2027-03-10T23:59:00+09:00', '23:59'],
  ['2027-03-10T14:59:59.999Z', null],
])('the closing time of %s is %s', (deadlineAt, expected) => {
  expect(getClosingTime(deadlineAt)).toBe(expected);
});
