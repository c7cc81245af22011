import { and, eq } from 'drizzle-orm';
import { range } from 'es-toolkit';

import type { Context } from '../context';
import { announcements } from '../db/schema/announcements';
import { type Collector, withCollector } from './collector';
import { checkBoard, type CheckResult, loadCheck } from './lists/checkBoard';
import { readPost } from './posts/readPost';
import { loadTrackedPost } from './posts/trackedPost';
import { createChoreRunner } from './schedule/choreRunner';
import { boardLock, dueReads, postLock } from './schedule/dueWork';

const READERS = 4;

/** Checks a board's list whether or not it is due, after any worker that is at it. */
export const checkList = (collector: Collector, boardId: string): Promise<CheckResult> =>
  collector.locks.holding(boardLock(boardId), async () => {
    const check = await loadCheck(collector.db, boardId);
    if (!check.dueAt) throw new Error(`The board "${boardId}" is not active in the catalogue.`);
    return checkBoard(collector, check);
  });

/** Reads every post that is due, of one board or of all, and waits for those that a worker is reading. */
export const readDuePosts = async (collector: Collector, boardId?: string, onRead?: () => void): Promise<void> => {
  const due = dueReads(boardId);
  const runNext = createChoreRunner(due);
  for (;;) {
    await Promise.all(
      range(READERS).map(async () => {
        while (await runNext(collector)) onRead?.();
      }),
    );
    const [taken] = await due(collector);
    if (!taken) return;
    await collector.locks.holding(taken.lock, () => taken.run(collector));
  }
};

/** Checks one board and fills in its new and changed posts. Safe beside running workers. */
export const checkBoardNow = (context: Context, boardId: string): Promise<CheckResult> =>
  withCollector(context, async (collector) => {
    const result = await checkList(collector, boardId);
    await readDuePosts(collector, boardId);
    return result;
  });

/** Reads one stored post again, and answers with what went wrong. Safe beside running workers. */
export const readPostNow = (context: Context, boardId: string, sourceId: string): Promise<string | null> =>
  withCollector(context, async (collector) => {
    const [row] = await context.db
      .select({ id: announcements.id })
      .from(announcements)
      .where(and(eq(announcements.boardId, boardId), eq(announcements.sourceId, sourceId)));
    if (!row) throw new Error(`The board "${boardId}" has no stored post ${sourceId}.`);
    return collector.locks.holding(postLock(row.id), async () =>
      readPost(collector, await loadTrackedPost(context.db, row.id)),
    );
  });
