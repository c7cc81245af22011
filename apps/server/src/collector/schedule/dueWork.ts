import { and, desc, eq, isNotNull, lte, notInArray, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { announcements } from '../../db/schema/announcements';
import { boardChecks, postReads } from '../../db/schema/collector';
import type { Collector } from '../collector';
import { checkBoard, loadCheck } from '../lists/checkBoard';
import { readPost } from '../posts/readPost';
import { loadTrackedPost } from '../posts/trackedPost';

// More than all workers together are likely to hold.
const CANDIDATES = 100;

export const boardLock = (boardId: string): string => `board ${boardId}`;
export const postLock = (announcementId: number): string => `post ${announcementId}`;

export type Chore = { lock: string; host: string; site: string; run: (collector: Collector) => Promise<void> };

type Places = { hosts: string[]; sites: string[] };

/** What is due now, the most pressing first. */
export type DueChores = (context: Context, except?: Places) => Promise<Chore[]>;

const outside = (places?: Places): SQL | undefined =>
  places && and(notInArray(boardChecks.host, places.hosts), notInArray(boardChecks.site, places.sites));

// Another worker may have done a chore between the look and the lock, so each looks again.
const isDue = ({ dueAt }: { dueAt: Date | null }, { now }: Collector): boolean => dueAt !== null && dueAt <= now();

export const dueChecks: DueChores = async ({ db, now }, except) => {
  const { boardId, host, site, dueAt, failures, phase } = boardChecks;
  const rows = await db
    .select({ boardId, host, site })
    .from(boardChecks)
    .where(and(lte(dueAt, now()), outside(except)))
    .orderBy(sql`${failures} > 0`, dueAt, phase)
    .limit(CANDIDATES);
  return rows.map((row) => ({
    lock: boardLock(row.boardId),
    host: row.host,
    site: row.site,
    run: async (collector) => {
      const check = await loadCheck(db, row.boardId);
      if (isDue(check, collector)) await checkBoard(collector, check);
    },
  }));
};

export const dueReads =
  (boardId?: string): DueChores =>
  async ({ db, now }, except) => {
    const rows = await db
      .select({ id: announcements.id, host: boardChecks.host, site: boardChecks.site })
      .from(postReads)
      .innerJoin(announcements, eq(announcements.id, postReads.announcementId))
      .innerJoin(boardChecks, eq(boardChecks.boardId, announcements.boardId))
      .where(
        and(
          lte(postReads.dueAt, now()),
          isNotNull(boardChecks.dueAt),
          eq(announcements.hidden, false),
          outside(except),
          boardId ? eq(announcements.boardId, boardId) : undefined,
        ),
      )
      .orderBy(postReads.routine, desc(announcements.postedAt), desc(announcements.tieKey))
      .limit(CANDIDATES);
    return rows.map(({ id, host, site }) => ({
      lock: postLock(id),
      host,
      site,
      run: async (collector) => {
        const post = await loadTrackedPost(db, id);
        if (isDue(post.read, collector)) await readPost(collector, post);
      },
    }));
  };
