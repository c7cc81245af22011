import { and, desc, eq, isNotNull, max, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { announcements } from '../../db/schema/announcements';
import { boards } from '../../db/schema/boards';
import { boardChecks, postReads } from '../../db/schema/collector';
import { later, MINUTE } from '../durations';

const OVERDUE_AFTER = 15 * MINUTE;
/** One unreadable post may be behind a login. This many of the latest point to a redesign. */
const UNREAD_IN_A_ROW = 3;

type BoardHealth = {
  id: string;
  state: 'ok' | 'failing' | 'waiting' | 'inactive';
  lastSuccessAt: Date | null;
  lastPostAt: Date | null;
  error: string | null;
};

export const readBoardHealth = async ({ db, now }: Context): Promise<BoardHealth[]> => {
  const onBoard = eq(announcements.boardId, boards.id);
  const lastPost = db
    .select({ at: max(announcements.postedAt) })
    .from(announcements)
    .where(onBoard);
  const latestReads = db
    .select({ error: postReads.error })
    .from(announcements)
    .innerJoin(postReads, eq(postReads.announcementId, announcements.id))
    .where(and(onBoard, isNotNull(postReads.triedAt)))
    .orderBy(desc(announcements.postedAt), desc(announcements.tieKey))
    .limit(UNREAD_IN_A_ROW);
  const rows = await db
    .select({
      id: boards.id,
      lastSuccessAt: boards.lastCheckedAt,
      lastPostAt: sql`${lastPost}`.mapWith(announcements.postedAt),
      dueAt: boardChecks.dueAt,
      listError: boardChecks.error,
      postErrors: sql<(string | null)[]>`array${latestReads}`,
    })
    .from(boards)
    .leftJoin(boardChecks, eq(boardChecks.boardId, boards.id))
    .orderBy(desc(boards.active), boards.position);

  return rows.map(({ dueAt, listError, postErrors, ...board }) => {
    if (!dueAt) return { ...board, state: 'inactive', error: null };
    const unreadable = postErrors.filter(Boolean).length === UNREAD_IN_A_ROW;
    const error =
      listError ??
      (later(dueAt, OVERDUE_AFTER) < now() ? 'Its check is overdue. Is a worker running?' : null) ??
      (unreadable ? `Its latest posts cannot be read: ${postErrors[0]}` : null);
    if (error) return { ...board, state: 'failing', error };
    return { ...board, state: board.lastSuccessAt ? 'ok' : 'waiting', error };
  });
};
