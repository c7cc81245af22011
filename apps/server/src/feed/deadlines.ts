import type { ParsedRequest, RawReplyOf, Topic } from '@kkachi/api';
import { addDays, endOfKstDay, kstDay, kstInstant } from '@kkachi/rules';
import { and, eq, gte, max, not, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Context } from '../context';
import { announcements } from '../db/schema/announcements';
import { subscriptions } from '../db/schema/boards';
import { savedItems } from '../db/schema/saved';
import { studentId } from '../db/statement';
import { createAnnouncementLoader } from './announcementList';
import { copyIds } from './copies';
import { readPosition, writePosition } from './position';

type Deadlines = (
  userId: string,
  query: ParsedRequest<'GET /deadlines'>['query'],
) => Promise<RawReplyOf<'GET /deadlines'>>;
type Deadline = { id: number; boardId: string; topics: Topic[]; closesAt: number; copyIds: number[] };

const nearestFirst = (one: Pick<Deadline, 'closesAt' | 'id'>, other: Pick<Deadline, 'closesAt' | 'id'>): number =>
  one.closesAt - other.closesAt || one.id - other.id;

/** Of a notice's copies, keeps the one that is worth most to the student, and of equals the first to arrive. */
const withoutReposts = (deadlines: Deadline[], worthOf: (deadline: Deadline) => number): Deadline[] => {
  const worth = new Map<number, number>();
  for (const deadline of deadlines) if (deadline.copyIds.length > 0) worth.set(deadline.id, worthOf(deadline));
  const beats = (copy: number, id: number): boolean => ((worth.get(copy) ?? -1) - worth.get(id)! || id - copy) > 0;
  return deadlines.filter(({ id, copyIds }) => !copyIds.some((copy) => beats(copy, id)));
};

export const createDeadlines = (context: Context): Deadlines => {
  const { db, now } = context;
  const load = createAnnouncementLoader(context);
  const { id, boardId, topics, deadlineAt, revision, hidden } = announcements;
  const fields = { id, boardId, topics, copyIds: sql`${copyIds}`.mapWith((ids: string[]) => ids.map(Number)) };
  const ownOrStated = sql`coalesce(${savedItems.ownDeadlineAt}, ${deadlineAt})`;
  const inMilliseconds = (time: unknown) => sql`extract(epoch from ${time}) * 1000`.mapWith(Number);

  // The same for every student until an announcement changes or the day does.
  const stated = new LRUCache<string, Deadline[], Date>({
    max: 2,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: from }) =>
      db
        .select({ ...fields, closesAt: inMilliseconds(deadlineAt) })
        .from(announcements)
        .where(and(gte(deadlineAt, from), not(hidden)))
        .orderBy(deadlineAt, id),
  });
  const findStanding = db
    .select({
      revision: max(revision),
      boardIds: sql<
        string[]
      >`array(${db.select({ id: subscriptions.boardId }).from(subscriptions).where(eq(subscriptions.userId, studentId))})`,
    })
    .from(announcements)
    .prepare('deadline_standing');
  const findSaved = db
    .select({ ...fields, closesAt: inMilliseconds(ownOrStated) })
    .from(savedItems)
    .innerJoin(announcements, eq(id, savedItems.announcementId))
    .where(
      and(
        eq(savedItems.userId, studentId),
        not(hidden),
        sql`greatest(${savedItems.ownDeadlineAt}, ${deadlineAt}) >= ${sql.placeholder('from')}`,
      ),
    )
    .prepare('saved_deadlines');

  return async (userId, query) => {
    const cursor = query.cursor ? readPosition(query.cursor) : undefined;
    const today = kstDay(now());
    const from = kstInstant(today);
    const [[standing], saved] = await Promise.all([
      findStanding.execute({ userId }),
      findSaved.execute({ userId, from }),
    ]);
    const everyones = await stated.forceFetch(`${today} ${standing!.revision}`, { context: from });

    const followed = new Set(standing!.boardIds);
    const savedIds = new Set(saved.map((item) => item.id));
    const wanted = (item: Deadline): boolean =>
      (query.scope === 'all' || followed.has(item.boardId)) &&
      (query.topics.length === 0 || item.topics.some((topic) => query.topics.includes(topic)));
    const open = withoutReposts(
      everyones
        .filter((item) => wanted(item) && !savedIds.has(item.id))
        .concat(saved.filter((item) => wanted(item) && item.closesAt >= from.getTime()))
        .sort(nearestFirst),
      (item) => (savedIds.has(item.id) ? 2 : Number(followed.has(item.boardId))),
    );

    const after = cursor && { closesAt: Date.parse(cursor.time), id: cursor.id };
    const rest = after ? open.filter((item) => nearestFirst(item, after) > 0) : open;
    const page = rest.slice(0, query.limit);
    const last = rest.length > page.length ? page.at(-1) : undefined;
    const weekEnd = endOfKstDay(addDays(today, 7)).getTime();
    return {
      items: await load(
        userId,
        page.map((item) => item.id),
      ),
      nextCursor: last ? writePosition({ time: new Date(last.closesAt).toISOString(), tieKey: 0, id: last.id }) : null,
      closingThisWeek: open.findLastIndex((item) => item.closesAt <= weekEnd) + 1,
    };
  };
};
