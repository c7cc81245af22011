import type { boardRoutes } from '@kkachi/api';
import { and, eq, getTableColumns, gt, isNotNull, max, not, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Context } from '../context';
import { announcements } from '../db/schema/announcements';
import { boards, subscriptions } from '../db/schema/boards';
import { studentId } from '../db/statement';
import { hintUsers } from '../events/publish';
import type { Handlers } from '../http/handlers';
import { latestArrival } from '../reads/isUnread';
import { requireBoard } from './requireBoard';

const HOUR_MS = 3_600_000;
const STALE_AFTER_MS = 3 * HOUR_MS;
const UNREAD_ON_FOLLOWING_MS = 24 * HOUR_MS;

export const boardHandlers = ({ db, now }: Context): Handlers<typeof boardRoutes> => {
  const lastPostedAt = db
    .select({ at: max(announcements.postedAt) })
    .from(announcements)
    .where(and(eq(announcements.boardId, boards.id), not(announcements.hidden)));
  const listBoards = db
    .select({
      ...omit(getTableColumns(boards), ['position']),
      subscribed: isNotNull(subscriptions.boardId).mapWith(Boolean),
      lastPostedAt: sql`${lastPostedAt}`.mapWith(announcements.postedAt),
    })
    .from(boards)
    .leftJoin(subscriptions, and(eq(subscriptions.userId, studentId), eq(subscriptions.boardId, boards.id)))
    .orderBy(boards.position, boards.id)
    .prepare('boards');

  /** Leaves only the board's last day unread, so that following it does not bury the student. */
  const firstReadThrough = (boardId: string) => {
    const lastDay = db
      .select({ id: announcements.id })
      .from(announcements)
      .where(
        and(
          eq(announcements.boardId, boardId),
          not(announcements.hidden),
          gt(announcements.postedAt, new Date(now().getTime() - UNREAD_ON_FOLLOWING_MS)),
        ),
      );
    // Through an array, or min() would walk the primary key from the oldest row.
    return sql`coalesce((select min(id) - 1 from unnest(array(${lastDay})) id), ${latestArrival})`;
  };

  return {
    'GET /boards': async ({ userId }) => {
      const staleBefore = now().getTime() - STALE_AFTER_MS;
      const rows = await listBoards.execute({ userId });
      return {
        items: rows.map(({ createdAt, ...board }) => ({
          ...board,
          lastCheckedAt: board.lastCheckedAt?.toISOString() ?? null,
          lastPostedAt: board.lastPostedAt?.toISOString() ?? null,
          stale: board.active && (board.lastCheckedAt ?? createdAt).getTime() <= staleBefore,
        })),
      };
    },

    'PUT /subscriptions/{boardId}': async ({ userId, params: { boardId } }) => {
      await requireBoard(db, boardId);
      await db
        .insert(subscriptions)
        .values({ userId, boardId, createdAt: now(), readThrough: firstReadThrough(boardId) })
        .onConflictDoNothing();
      await hintUsers(db, [userId], 'boards');
    },

    'DELETE /subscriptions/{boardId}': async ({ userId, params: { boardId } }) => {
      await requireBoard(db, boardId);
      await db.delete(subscriptions).where(and(eq(subscriptions.userId, userId), eq(subscriptions.boardId, boardId)));
      await hintUsers(db, [userId], 'boards');
    },
  };
};
