import { and, eq, inArray, isNotNull, notInArray, or, sql } from 'drizzle-orm';

import { announcements } from '../../db/schema/announcements';
import { postReads } from '../../db/schema/collector';
import { changeAnnouncements } from '../../feed/changeAnnouncements';
import type { Collector } from '../collector';
import type { ListedPost } from '../engines/engine';
import { hasOrdinaryRow } from './placement';

/**
 * Deals with the posts that a whole walk should have passed and did not. They lose their pins, and their own pages
 * are read, since only those can tell that a post was removed.
 */
export const noteAbsences = ({ db, now }: Collector, boardId: string, listed: ListedPost[]): Promise<void> =>
  changeAnnouncements(db, async (tx) => {
    const { id, sourceId, pinned, postedAt, tieKey } = announcements;
    const onBoard = eq(announcements.boardId, boardId);
    const unlisted = and(
      onBoard,
      notInArray(
        sourceId,
        listed.map((post) => post.sourceId),
      ),
    );
    const last = listed.findLast(hasOrdinaryRow);
    const lastPlace =
      last &&
      tx
        .select({ postedAt, tieKey })
        .from(announcements)
        .where(and(onBoard, eq(sourceId, last.sourceId)));
    const absent = tx
      .select({ id })
      .from(announcements)
      .where(and(unlisted, or(pinned, lastPlace && sql`(${postedAt}, ${tieKey}) > ${lastPlace}`)));

    await tx
      .update(postReads)
      .set({ rowFingerprint: null, dueAt: now(), routine: false })
      .where(and(inArray(postReads.announcementId, absent), isNotNull(postReads.rowFingerprint)));
    await tx.update(announcements).set({ pinned: false }).where(and(unlisted, pinned));
  });
