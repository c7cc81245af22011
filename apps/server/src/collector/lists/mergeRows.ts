import { daysBetween, kstDay } from '@kkachi/rules';
import { eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Queryable } from '../../db/database';
import { announcements } from '../../db/schema/announcements';
import { type BoardCheck, type PostRead, postReads } from '../../db/schema/collector';
import { changeAnnouncements } from '../../feed/changeAnnouncements';
import type { Collector } from '../collector';
import type { ListedPost } from '../engines/engine';
import { deriveColumns } from '../extraction/deriveColumns';
import { fingerprint } from '../fingerprint';
import { takenDownAmong } from '../operating/takedowns';
import { findStored, type Stored } from './findStored';
import { hasOrdinaryRow, type Place, type Placer } from './placement';

// A feed can list thousands of posts, and a statement takes 65,535 parameters.
const ROWS_PER_INSERT = 500;
const NEWS_DAYS = 7;

type Arrival = Place & { post: ListedPost; backfilled: boolean };

/** Asks for a post's page to be read, because its row is new or has changed. */
const readRequest = ({ title, url, content }: ListedPost, now: Date): Partial<PostRead> => ({
  rowFingerprint: fingerprint([title, url, content]),
  listedContent: content ?? null,
  dueAt: now,
  routine: false,
  validators: {},
});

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
  const takenDown = await takenDownAmong(
    tx,
    arrivals.map(({ post }) => post.url),
  );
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
      hidden: takenDown.includes(post.url),
      firstSeenAt: now,
      updatedAt: postedAt,
    };
  });
  const ids = await tx.insert(announcements).values(rows).returning({ announcementId: announcements.id });
  await tx.insert(postReads).values(arrivals.map(({ post }, index) => ({ ...readRequest(post, now), ...ids[index]! })));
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
    const keys = await tx
      .select({ key: announcements.tieKey })
      .from(announcements)
      .where(eq(announcements.boardId, check.boardId));
    const places = placer({ posts, stored, keysInUse: keys.map(({ key }) => key), now });

    // Until a walk has finished at this address, only what has lately appeared on top of stored rows is news.
    const firstStored = posts.findIndex((post) => hasOrdinaryRow(post) && stored.get(post.sourceId)?.pinned === false);
    const isNews = ({ postedOn }: ListedPost, index: number): boolean =>
      check.marker ? postedOn >= check.horizon : index < firstStored && daysBetween(postedOn, kstDay(now)) <= NEWS_DAYS;

    const arrivals: Arrival[] = [];
    for (const [index, post] of posts.entries()) {
      const row = stored.get(post.sourceId);
      if (row) await updateStored(tx, row, post, now);
      else arrivals.unshift({ ...places[index]!, post, backfilled: !isNews(post, index) });
    }
    for (const batch of chunk(arrivals, ROWS_PER_INSERT)) await insertArrivals(tx, check, batch, now);
    return arrivals.length;
  });
