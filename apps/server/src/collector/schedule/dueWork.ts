import { and, desc, eq, isNotNull, lte, notInArray, sql } from 'drizzle-orm';
import { countBy, Mutex } from 'es-toolkit';

import { announcements } from '../../db/schema/announcements';
import { boardChecks, postReads } from '../../db/schema/collector';
import type { Collector } from '../collector';
import { checkBoard, loadCheck } from '../lists/checkBoard';
import { readPost } from '../posts/readPost';
import { loadTrackedPost } from '../posts/trackedPost';

/** A host that hangs can hold only this many of a worker's seats. */
const SEATS_PER_HOST = 4;
// More than all workers together are likely to hold.
const CANDIDATES = 100;

export const boardLock = (boardId: string): string => `board ${boardId}`;
export const postLock = (announcementId: number): string => `post ${announcementId}`;

type Chore = { lock: string; host: string; run: () => Promise<void> };

/** What is due now, the most pressing first. */
export type DueChores = (collector: Collector, exceptHosts: string[]) => Promise<Chore[]>;

// Another worker may have done a chore between the look and the lock, so each looks again.
const isDue = ({ dueAt }: { dueAt: Date | null }, { now }: Collector): boolean => dueAt !== null && dueAt <= now();

export const dueChecks: DueChores = async (collector, exceptHosts) => {
  const { boardId, host, dueAt, failures, phase } = boardChecks;
  const rows = await collector.db
    .select({ boardId, host })
    .from(boardChecks)
    .where(and(lte(dueAt, collector.now()), notInArray(host, exceptHosts)))
    .orderBy(sql`${failures} > 0`, dueAt, phase)
    .limit(CANDIDATES);
  return rows.map((row) => ({
    lock: boardLock(row.boardId),
    host: row.host,
    run: async () => {
      const check = await loadCheck(collector.db, row.boardId);
      if (isDue(check, collector)) await checkBoard(collector, check);
    },
  }));
};

export const dueReads =
  (boardId?: string): DueChores =>
  async (collector, exceptHosts) => {
    const rows = await collector.db
      .select({ id: announcements.id, host: boardChecks.host })
      .from(postReads)
      .innerJoin(announcements, eq(announcements.id, postReads.announcementId))
      .innerJoin(boardChecks, eq(boardChecks.boardId, announcements.boardId))
      .where(
        and(
          lte(postReads.dueAt, collector.now()),
          isNotNull(boardChecks.dueAt),
          eq(announcements.hidden, false),
          notInArray(boardChecks.host, exceptHosts),
          boardId ? eq(announcements.boardId, boardId) : undefined,
        ),
      )
      .orderBy(postReads.routine, desc(announcements.postedAt), desc(announcements.tieKey))
      .limit(CANDIDATES);
    return rows.map(({ id, host }) => ({
      lock: postLock(id),
      host,
      run: async () => {
        const post = await loadTrackedPost(collector.db, id);
        if (isDue(post.read, collector)) await readPost(collector, post);
      },
    }));
  };

/** Each call does the most pressing chore that nobody else is doing, and answers whether there was one. */
export const createChoreRunner = (
  collector: Collector,
  dueChores: DueChores,
): ((onClaim?: () => Promise<void>) => Promise<boolean>) => {
  const running = new Set<Chore>();
  const claims = new Mutex();

  const claim = async (): Promise<{ chore: Chore; release: () => Promise<void> } | null> => {
    const seats = countBy([...running], ({ host }) => host);
    const fullHosts = Object.keys(seats).filter((host) => seats[host]! >= SEATS_PER_HOST);
    const chores = await dueChores(collector, fullHosts);
    const lock = chores.length > 0 && (await collector.locks.takeFirst(chores.map((chore) => chore.lock)));
    if (!lock) return null;
    const chore = chores.find((candidate) => candidate.lock === lock.name)!;
    running.add(chore);
    return { chore, release: lock.release };
  };

  return async (onClaim) => {
    await claims.acquire();
    const claimed = await claim().finally(() => claims.release());
    if (!claimed) return false;
    try {
      await onClaim?.();
      await claimed.chore.run();
      return true;
    } finally {
      running.delete(claimed.chore);
      await claimed.release();
    }
  };
};
