import { and, eq, isNotNull } from 'drizzle-orm';

import type { Queryable } from '../../db/database';
import { boards } from '../../db/schema/boards';
import { type BoardCheck, boardChecks } from '../../db/schema/collector';
import type { Collector } from '../collector';
import type { ListedPost } from '../engines/engine';
import { describeError, SitePaused } from '../fetcher/fetchErrors';
import { backedOff, nextSlot } from '../schedule/slots';
import { mergeRows } from './mergeRows';
import { noteAbsences } from './noteAbsences';
import { createPlacer } from './placement';
import { walkBoard } from './walkBoard';

export type CheckResult = { added: number; error: string | null };

export const loadCheck = async (db: Queryable, boardId: string): Promise<BoardCheck> => {
  const [check] = await db.select().from(boardChecks).where(eq(boardChecks.boardId, boardId));
  if (!check) throw new Error(`The catalogue has no board "${boardId}".`);
  return check;
};

/** Writes nothing if the catalogue changed the board while it was being checked. */
const updateCheck = async (db: Queryable, check: BoardCheck, fields: Partial<BoardCheck>): Promise<void> => {
  const { boardId, entry, dueAt } = boardChecks;
  await db
    .update(boardChecks)
    .set(fields)
    .where(and(eq(boardId, check.boardId), eq(entry, check.entry), isNotNull(dueAt)));
};

/** Stores what is new on a board's list and books its next check. The caller holds the board's lock. */
export const checkBoard = async (collector: Collector, check: BoardCheck): Promise<CheckResult> => {
  const { db, now, logger } = collector;
  const { boardId, phase } = check;
  const placer = createPlacer();
  const listed: ListedPost[] = [];
  let added = 0;
  try {
    const marker = await walkBoard(collector, check, async (posts) => {
      listed.push(...posts);
      added += await mergeRows(collector, check, posts, placer);
    });
    if (marker) await noteAbsences(collector, boardId, listed);
    await db.update(boards).set({ lastCheckedAt: now() }).where(eq(boards.id, boardId));
    await updateCheck(db, check, {
      ...(marker && { marker }),
      dueAt: nextSlot(now(), phase),
      failures: 0,
      error: null,
    });
    if (check.error) logger.info({ boardId }, 'a board recovered');
    return { added, error: null };
  } catch (cause) {
    collector.stopped.throwIfAborted();
    const error = describeError(cause);
    const failures = check.failures + 1;
    const notBefore = cause instanceof SitePaused ? cause.until : backedOff(now(), failures);
    await updateCheck(db, check, { dueAt: nextSlot(notBefore, phase), failures, error });
    logger.warn({ boardId, failures, error }, 'a board is failing');
    return { added, error };
  }
};
