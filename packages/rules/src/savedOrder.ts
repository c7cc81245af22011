import { type KstDay, kstInstant } from './kst';

type Deadlines = { deadlineAt: string | null; ownDeadlineAt: string | null };

export const DEADLINE_STATUSES = ['open', 'closed', 'none'] as const;
export type DeadlineStatus = (typeof DEADLINE_STATUSES)[number];

/** The student's own deadline overrides the announcement's. */
export const getEffectiveDeadline = ({ deadlineAt, ownDeadlineAt }: Deadlines): string | null =>
  ownDeadlineAt ?? deadlineAt;

/** Sorts `open` and `closed` by distance from `today`, nearest first. Ties and `none` keep the order of `items`. */
export const groupByDeadlineStatus = <Item extends Deadlines>(
  items: Item[],
  today: KstDay,
): Record<DeadlineStatus, Item[]> => {
  const startOfToday = kstInstant(today).getTime();
  const getOffsetMs = (item: Item): number => Date.parse(getEffectiveDeadline(item)!) - startOfToday;
  const withDeadline = items
    .filter((item) => getEffectiveDeadline(item) !== null)
    .sort((first, second) => Math.abs(getOffsetMs(first)) - Math.abs(getOffsetMs(second)));

  return {
    open: withDeadline.filter((item) => getOffsetMs(item) >= 0),
    closed: withDeadline.filter((item) => getOffsetMs(item) < 0),
    none: items.filter((item) => getEffectiveDeadline(item) === null),
  };
};
