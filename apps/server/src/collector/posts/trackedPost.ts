import { eq, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database';
import { type AnnouncementRow, announcements } from '../../db/schema/announcements';
import { boardChecks, type PostRead, postReads } from '../../db/schema/collector';
import type { CatalogueEntry } from '../catalogue/catalogueSchema';

/** An announcement with what the collector knows of it and of its board. */
export type TrackedPost = { row: AnnouncementRow; read: PostRead; entry: CatalogueEntry };

export const loadTrackedPost = async (db: Queryable, announcementId: number): Promise<TrackedPost> => {
  const [post] = await db
    .select({ row: announcements, read: postReads, entry: boardChecks.entry })
    .from(announcements)
    .innerJoin(postReads, eq(postReads.announcementId, announcements.id))
    .innerJoin(boardChecks, eq(boardChecks.boardId, announcements.boardId))
    .where(eq(announcements.id, announcementId));
  if (!post) throw new Error(`Announcement ${announcementId} was not collected from a board.`);
  return post;
};

export type ReadOutcome = Partial<PostRead> & Pick<PostRead, 'dueAt' | 'triedAt'>;

export const recordRead = async (db: Queryable, { read }: TrackedPost, outcome: ReadOutcome): Promise<void> => {
  // A list row that changed during this read has asked for another.
  const dueAt: SQL = sql`case when ${postReads.rowFingerprint} is distinct from ${read.rowFingerprint}
    then ${postReads.dueAt} else ${outcome.dueAt?.toISOString() ?? null} end`;
  await db
    .update(postReads)
    .set({ routine: false, failures: 0, error: null, ...outcome, dueAt })
    .where(eq(postReads.announcementId, read.announcementId));
};
