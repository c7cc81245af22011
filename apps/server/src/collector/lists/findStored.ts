import { kstDay } from '@kkachi/rules';
import { and, eq, inArray, or } from 'drizzle-orm';

import type { Queryable } from '../../db/database';
import { type AnnouncementRow, announcements } from '../../db/schema/announcements';
import { type BoardCheck, type PostRead, postReads } from '../../db/schema/collector';
import type { ListedPost } from '../engines/engine';

export type Stored = Pick<
  AnnouncementRow,
  'id' | 'sourceId' | 'sourceUrl' | 'title' | 'pinned' | 'postedAt' | 'tieKey'
> &
  Pick<PostRead, 'rowFingerprint'>;

/**
 * The stored announcements of these posts, by the id under which the board lists them now. A board that moved may
 * have renumbered its posts, so one from its former address must agree in two of id, title and day.
 */
export const findStored = async (
  tx: Queryable,
  check: BoardCheck,
  posts: ListedPost[],
): Promise<Map<string, Stored>> => {
  const { id, boardId, sourceId, sourceUrl, title, pinned, postedAt, tieKey } = announcements;
  const listedIds = posts.map((post) => post.sourceId);
  const byTitle = check.marker
    ? undefined
    : inArray(
        title,
        posts.map((post) => post.title),
      );
  const rows = await tx
    .select({ id, sourceId, sourceUrl, title, pinned, postedAt, tieKey, rowFingerprint: postReads.rowFingerprint })
    .from(announcements)
    .leftJoin(postReads, eq(postReads.announcementId, id))
    .where(and(eq(boardId, check.boardId), or(inArray(sourceId, listedIds), byTitle)));

  const former = new Set(rows.filter((row) => !check.marker && !row.rowFingerprint));
  const stored = new Map(
    rows.filter((row) => !former.has(row) && listedIds.includes(row.sourceId)).map((row) => [row.sourceId, row]),
  );
  const agreement = (row: Stored, post: ListedPost): number =>
    +(row.sourceId === post.sourceId) + +(row.title === post.title) + +(kstDay(row.postedAt) === post.postedOn);

  for (const needed of [3, 2]) {
    for (const post of posts.filter((post) => !stored.has(post.sourceId))) {
      const row = [...former].find((row) => agreement(row, post) === needed);
      if (row && former.delete(row)) stored.set(post.sourceId, row);
    }
  }

  // A number that now belongs to another post is given up.
  for (const row of rows.filter((row) => listedIds.includes(row.sourceId) && stored.get(row.sourceId) !== row)) {
    await tx
      .update(announcements)
      .set({ sourceId: `former ${row.id}` })
      .where(eq(id, row.id));
  }
  return stored;
};
