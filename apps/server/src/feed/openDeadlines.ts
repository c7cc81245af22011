import type { Topic } from '@kkachi/api';
import { type KstDay, kstInstant } from '@kkachi/rules';
import { and, eq, gte, max, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Database } from '../db/database';
import { announcements } from '../db/schema/announcements';
import { subscriptions } from '../db/schema/boards';
import { savedItems } from '../db/schema/saved';
import { studentId } from '../db/statement';
import { copyIds } from './copies';

export type Deadline = { id: number; boardId: string; topics: Topic[]; closesAt: number; copyIds: number[] };

/** `deadlines` covers every board, with the student's own deadline in place of the stated one. */
type OpenDeadlines = { deadlines: Deadline[]; subscribedBoardIds: Set<string>; savedIds: Set<number> };

const { id, boardId, topics, deadlineAt, revision, hidden } = announcements;
const COLUMNS = { id, boardId, topics, copyIds: sql`${copyIds}`.mapWith((ids: string[]) => ids.map(Number)) };

const toEpochMs = (time: SQLWrapper): SQL<number> => sql`extract(epoch from ${time}) * 1000`.mapWith(Number);

export const createOpenDeadlineReader = (db: Database): ((userId: string, today: KstDay) => Promise<OpenDeadlines>) => {
  // Stated deadlines are the same for every student until the revision or the day changes.
  const statedCache = new LRUCache<string, Deadline[], Date>({
    max: 2,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: startOfDay }) =>
      db
        .select({ ...COLUMNS, closesAt: toEpochMs(deadlineAt) })
        .from(announcements)
        .where(and(gte(deadlineAt, startOfDay), not(hidden)))
        .orderBy(deadlineAt, id),
  });
  const selectBoardIds = db
    .select({ id: subscriptions.boardId })
    .from(subscriptions)
    .where(eq(subscriptions.userId, studentId));
  const selectState = db
    .select({ revision: max(revision), boardIds: sql<string[]>`array(${selectBoardIds})` })
    .from(announcements)
    .prepare('deadline_state');
  const selectSaved = db
    .select({ ...COLUMNS, closesAt: toEpochMs(sql`coalesce(${savedItems.ownDeadlineAt}, ${deadlineAt})`) })
    .from(savedItems)
    .innerJoin(announcements, eq(id, savedItems.announcementId))
    .where(
      and(
        eq(savedItems.userId, studentId),
        not(hidden),
        sql`greatest(${savedItems.ownDeadlineAt}, ${deadlineAt}) >= ${sql.placeholder('startOfDay')}`,
      ),
    )
    .prepare('saved_deadlines');

  return async (userId, today) => {
    const startOfDay = kstInstant(today);
    const [[state], saved] = await Promise.all([
      selectState.execute({ userId }),
      selectSaved.execute({ userId, startOfDay }),
    ]);
    const stated = await statedCache.forceFetch(`${today} ${state!.revision}`, { context: startOfDay });

    const savedIds = new Set(saved.map((deadline) => deadline.id));
    const deadlines = stated
      .filter((deadline) => !savedIds.has(deadline.id))
      .concat(saved.filter(({ closesAt }) => closesAt >= startOfDay.getTime()));
    return { deadlines, subscribedBoardIds: new Set(state!.boardIds), savedIds };
  };
};
