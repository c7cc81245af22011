import { and, eq, inArray, max, or } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Queryable } from '../../db/database';
import { announcements } from '../../db/schema/announcements';
import { type BoardCheck, postReads } from '../../db/schema/collector';
import { changeAnnouncements } from '../../feed/changeAnnouncements';
import type { Collector } from '../collector';
import type { ListedPost } from '../engines/engine';
import { deriveColumns } from '../extraction/deriveColumns';
import { fingerprint } from '../fingerprint';
import type { Place, Placer } from './placement';

// A feed can list thousands of posts, and a statement takes 65,535 parameters.
const ROWS_PER_INSERT = 500;

type Stored = Place & {
  id: number;
  sourceId: string;
  sourceUrl: string;
  pinned: boolean;
  rowFingerprint: string | null;
};
type Arrival = Place & { post: ListedPost; backfilled: boolean };

/** Asks for a post's page to be read, because its row is new or has changed. */
const readRequest = ({ title, url, content }: ListedPost, now: Date) => ({
  rowFingerprint: fingerprint([title, url, content]),
  listedContent: content ?? null,
  dueAt: now,
  routine: false,
  validators: {},
});

/** The stored announcements of these posts, by the id under which the board lists them now. */
const findStored = async (tx: Queryable, check: BoardCheck, posts: ListedPost[]): Promise<Map<string, Stored>> => {
  const { id, sourceId, sourceUrl, pinned, postedAt, tieKey } = announcements;
  const rows = await tx
    .select({ id, sourceId, sourceUrl, pinned, postedAt, tieKey, rowFingerprint: postReads.rowFingerprint })
    .from(announcements)
    .leftJoin(postReads, eq(postReads.announcementId, id))
    .where(
      and(
        eq(announcements.boardId, check.boardId),
        or(
          inArray(
            sourceId,
            posts.map((post) => post.sourceId),
          ),
        ),
      ),
    );
  return new Map(rows.map((row) => [row.sourceId, row]));
};

const updateStored = async (tx: Queryable, stored: Stored, post: ListedPost, now: Date): Promise<void> => {
  const { sourceId, url: sourceUrl, pinned } = post;
  if (stored.pinned !== pinned || stored.sourceUrl !== sourceUrl || stored.sourceId !== sourceId) {
    await tx.update(announcements).set({ sourceId, sourceUrl, pinned }).where(eq(announcements.id, stored.id));
  }
  const request = readRequest(post, now);
  if (request.rowFingerprint !== stored.rowFingerprint) {
    await tx.update(postReads).set(request).where(eq(postReads.announcementId, stored.id));
  }
};

const insertArrivals = async (tx: Queryable, { entry }: BoardCheck, arrivals: Arrival[], now: Date): Promise<void> => {
  const rows = arrivals.map(({ post, postedAt, tieKey, backfilled }) => {
    const content = { title: post.title, body: post.content?.body ?? '', bodyPending: true, posters: [], postedAt };
    return {
      ...content,
      ...deriveColumns({ ...content, boardName: entry.name }),
      boardId: entry.id,
      sourceId: post.sourceId,
      sourceUrl: post.url,
      pinned: post.pinned,
      postedTimeKnown: post.postedAt !== undefined,
      tieKey,
      backfilled,
      firstSeenAt: now,
      updatedAt: postedAt,
    };
  });
  const ids = await tx.insert(announcements).values(rows).returning({ announcementId: announcements.id });
  await tx.insert(postReads).values(arrivals.map(({ post }, index) => ({ ...ids[index]!, ...readRequest(post, now) })));
};

/** Stores one list page in one transaction, and answers with how many of its posts were new. */
export const mergeRows = (
  collector: Collector,
  check: BoardCheck,
  posts: ListedPost[],
  placer: Placer,
): Promise<number> =>
  changeAnnouncements(collector.db, async (tx) => {
    const now = collector.now();
    const stored = await findStored(tx, check, posts);
    const [highest] = await tx
      .select({ key: max(announcements.tieKey) })
      .from(announcements)
      .where(eq(announcements.boardId, check.boardId));
    const places = placer({ posts, stored, highestKey: highest?.key ?? 0, now });

    // While a first collection is unfinished, only what has since appeared on top of its rows is news.
    const firstStored = posts.findIndex((post) => !post.pinned && stored.has(post.sourceId));
    const arrivals: Arrival[] = [];
    for (const [index, post] of posts.entries()) {
      const row = stored.get(post.sourceId);
      const backfilled = post.postedOn < check.horizon || (check.marker === null && index > firstStored);
      if (row) await updateStored(tx, row, post, now);
      else arrivals.unshift({ ...places[index]!, post, backfilled });
    }
    for (const batch of chunk(arrivals, ROWS_PER_INSERT)) await insertArrivals(tx, check, batch, now);
    return arrivals.length;
  });
