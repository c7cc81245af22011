import { and, desc, eq, exists, gt, inArray, isNotNull, isNull, lt, lte, or, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { announcements } from '../../db/schema/announcements';
import { boardChecks, postReads, rereadRounds } from '../../db/schema/collector';
import { savedItems } from '../../db/schema/saved';
import { DAY, later, MINUTE } from '../durations';

const DAILY_BUDGET = 8640;
const ROUND = 10 * MINUTE;
const RECENTLY_SAVED = 30 * DAY;

export const rereadRoundOf = (now: Date): number => Math.floor(now.getTime() / ROUND) * ROUND;

/**
 * Spends one round's share of the daily budget on reading posts again, saved and still-open ones first. A post rests
 * for half its age and at least an hour, or for at most half a day while it is open or was recently saved.
 */
export const planRereads = ({ db, now }: Context): Promise<void> =>
  db.transaction(async (tx) => {
    const at = now();
    const startedAt = new Date(rereadRoundOf(at));
    const { rowCount } = await tx.insert(rereadRounds).values({ startedAt }).onConflictDoNothing();
    if (rowCount === 0) return;
    await tx.delete(rereadRounds).where(lt(rereadRounds.startedAt, startedAt));

    const saved = (condition?: SQL): SQL =>
      exists(
        tx
          .select()
          .from(savedItems)
          .where(and(eq(savedItems.announcementId, announcements.id), condition)),
      );
    const open = sql`(${gt(announcements.deadlineAt, at)}) is true`;
    const { triedAt } = postReads;
    const rested = or(
      sql`${triedAt} + greatest((${triedAt} - ${announcements.postedAt}) / 2, '1 hour') <= ${at.toISOString()}`,
      and(lte(triedAt, later(at, -DAY / 2)), or(open, saved(gt(savedItems.savedAt, later(at, -RECENTLY_SAVED))))),
    );
    const healthyBoard = and(isNotNull(boardChecks.dueAt), isNull(boardChecks.error), isNotNull(boardChecks.marker));

    const chosen = tx
      .select({ id: announcements.id })
      .from(postReads)
      .innerJoin(announcements, eq(announcements.id, postReads.announcementId))
      .innerJoin(boardChecks, eq(boardChecks.boardId, announcements.boardId))
      .where(and(isNull(postReads.dueAt), eq(announcements.hidden, false), healthyBoard, rested))
      .orderBy(desc(or(open, saved())!), desc(announcements.postedAt), desc(announcements.tieKey))
      .limit((DAILY_BUDGET * ROUND) / DAY);
    await tx.update(postReads).set({ dueAt: at, routine: true }).where(inArray(postReads.announcementId, chosen));
  });
