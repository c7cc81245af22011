import { findNextDeadlineDay, getDefaultDay, groupByDeadlineDay } from '../../src/entities/deadlineCalendar';
import { getNextMonth, getPreviousMonth, listWeeks } from '../../src/entities/kstMonth';
import { createOwnDeadline } from '../../src/entities/savedItems';

const createItem = (deadlineAt, ownDeadlineAt = null) => ({ deadlineAt, ownDeadlineAt });

test.each([
  ['2026-12', '2027-01'],
  ['2027-01', '2027-02'],
  ['2027-02', '2027-03'],
])('%s is followed by %s', (month, nextMonth) => {
  expect(getNextMonth(month)).toBe(nextMonth);
  expect(getPreviousMonth(nextMonth)).toBe(month);
});

test.each([
  { month: '2026-02', weekCount: 4, firstIndex: 0, dayCount: 28 },
  { month: '2028-02', weekCount: 5, firstIndex: 2, dayCount: 29 },
  { month: '2027-01', weekCount: 6, firstIndex: 5, dayCount: 31 },
])('the grid of $month has $weekCount full weeks', ({ month, weekCount, firstIndex, dayCount }) => {
  const weeks = listWeeks(month);
  expect(weeks.map((week) => week.length)).toEqual(Array(weekCount).fill(7));
  expect(weeks[0].indexOf(`${month}-01`)).toBe(firstIndex);
  expect(weeks.flat().filter(Boolean)).toHaveLength(dayCount);
});

test('items are grouped by KST day, earliest closing time first', () => {
  const [evening, midnight] = [createItem('2027-03-20T09:00:00Z'), createItem('2027-03-19T15:00:00Z')];
  expect(groupByDeadlineDay([evening, createItem(null), midnight])).toEqual({ '2027-03-20': [midnight, evening] });
});

test('an item with an own deadline appears on that day only', () => {
  const item = createItem('2027-03-20T09:00:00Z', '2027-03-18T09:00:00Z');
  expect(groupByDeadlineDay([item])).toEqual({ '2027-03-18': [item] });
});

describe('with deadlines on March 5, April 9 and April 20', () => {
  const itemsByDay = groupByDeadlineDay(['04-20', '03-05', '04-09'].map((day) => createItem(`2027-${day}T09:00:00Z`)));

  test.each([
    ['2027-03', '2027-03-10'],
    ['2027-04', '2027-04-09'],
    ['2027-05', '2027-05-01'],
  ])('on March 10, paging to %s selects %s', (month, expected) => {
    expect(getDefaultDay(month, itemsByDay, '2027-03-10')).toBe(expected);
  });

  test.each([
    ['2027-03-10', '2027-04-09'],
    ['2027-04-20', undefined],
  ])('the next deadline after %s is %s', (day, expected) => {
    expect(findNextDeadlineDay(itemsByDay, day)).toBe(expected);
  });
});

test('an own deadline is the end of its KST day', () => {
  expect(createOwnDeadline('2027-03-18', '2027-03-20T08:00:00.000Z')).toBe('2027-03-18T14:59:59.999Z');
});

test("an own deadline on the announcement's last day keeps its closing time", () => {
  expect(createOwnDeadline('2027-03-20', '2027-03-20T08:00:00.000Z')).toBe('2027-03-20T08:00:00.000Z');
});
