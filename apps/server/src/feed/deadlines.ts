import type { ParsedRequest, RawReplyOf } from '@kkachi/api';
import { addDays, endOfKstDay, kstDay } from '@kkachi/rules';

import type { Context } from '../context';
import { createAnnouncementLoader } from './announcementList';
import { createOpenDeadlineReader, type Deadline } from './openDeadlines';
import { readPosition, writePosition } from './position';

type ListDeadlines = (
  userId: string,
  query: ParsedRequest<'GET /deadlines'>['query'],
) => Promise<RawReplyOf<'GET /deadlines'>>;
type SortKey = Pick<Deadline, 'closesAt' | 'id'>;

const compareDeadlines = (a: SortKey, b: SortKey): number => a.closesAt - b.closesAt || a.id - b.id;

const encodeCursor = ({ closesAt, id }: SortKey): string =>
  writePosition({ time: new Date(closesAt).toISOString(), tieKey: 0, id });

const decodeCursor = (cursor: string): SortKey => {
  const { time, id } = readPosition(cursor);
  return { closesAt: Date.parse(time), id };
};

/** Keeps one copy of each notice: the one with the highest priority, and then the lowest id. */
const removeReposts = (deadlines: Deadline[], getPriority: (deadline: Deadline) => number): Deadline[] => {
  const priorities = new Map<number, number>();
  for (const deadline of deadlines) if (deadline.copyIds.length > 0) priorities.set(deadline.id, getPriority(deadline));
  const isPreferred = (copyId: number, id: number): boolean =>
    priorities.has(copyId) && (priorities.get(copyId)! - priorities.get(id)! || id - copyId) > 0;
  return deadlines.filter(({ id, copyIds }) => !copyIds.some((copyId) => isPreferred(copyId, id)));
};

export const createDeadlines = (context: Context): ListDeadlines => {
  const loadAnnouncements = createAnnouncementLoader(context);
  const readOpenDeadlines = createOpenDeadlineReader(context.db);

  return async (userId, { cursor, limit, scope, topics }) => {
    const cursorKey = cursor ? decodeCursor(cursor) : undefined;
    const today = kstDay(context.now());
    const { deadlines, subscribedBoardIds, savedIds } = await readOpenDeadlines(userId, today);

    const matchesQuery = (deadline: Deadline): boolean =>
      (scope === 'all' || subscribedBoardIds.has(deadline.boardId)) &&
      (topics.length === 0 || deadline.topics.some((topic) => topics.includes(topic)));
    const getPriority = ({ id, boardId }: Deadline): number =>
      savedIds.has(id) ? 2 : Number(subscribedBoardIds.has(boardId));
    const matches = removeReposts(deadlines.filter(matchesQuery), getPriority).sort(compareDeadlines);

    const remaining = cursorKey ? matches.filter((deadline) => compareDeadlines(deadline, cursorKey) > 0) : matches;
    const pageIds = remaining.slice(0, limit).map(({ id }) => id);
    const endOfWeek = endOfKstDay(addDays(today, 7)).getTime();
    return {
      items: await loadAnnouncements(userId, pageIds),
      nextCursor: remaining.length > limit ? encodeCursor(remaining[limit - 1]!) : null,
      closingThisWeek: matches.findLastIndex(({ closesAt }) => closesAt <= endOfWeek) + 1,
    };
  };
};
