import { gt, max, sql } from 'drizzle-orm';
import { chunk, groupBy, partition } from 'es-toolkit';

import type { Queryable } from '../db/database';
import { announcements, isNews } from '../db/schema/announcements';
import { type Envelope, publishHints } from '../events/publish';
import { ANNOUNCEMENTS_CHANGED, requestRun } from '../jobs/queue';
import { hintSavers } from '../saved/hintSavers';

// A notification holds 8,000 bytes at most.
const POSTS_PER_HINT = 50;

/**
 * The one way to write announcements. Writers take turns, so ids and revisions become visible in order and nobody who
 * asks "what came after this?" misses a row. Open apps and the alert matcher hear of whatever `write` touched.
 * Keep slow work, such as a request, outside it.
 */
export const changeAnnouncements = <Result>(
  db: Queryable,
  write: (tx: Queryable) => Promise<Result>,
): Promise<Result> =>
  db.transaction(async (tx) => {
    const { id, revision, boardId, topics } = announcements;
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('announcements'))`);
    const [before] = await tx.select({ id: max(id), revision: max(revision) }).from(announcements);

    const result = await write(tx);

    const touched = await tx
      .select({ id, boardId, topics, news: isNews(announcements) })
      .from(announcements)
      .where(gt(revision, before?.revision ?? 0));
    if (touched.length === 0) return result;

    const envelopes = Object.entries(groupBy(touched, (row) => row.boardId)).flatMap(([board, rows]) =>
      chunk(rows, POSTS_PER_HINT).map((batch): Envelope => {
        const [arrived, changed] = partition(batch, (row) => row.news && row.id > (before?.id ?? 0));
        return {
          hint: {
            type: 'posts',
            boardId: board,
            arrived: arrived.map((row) => ({ id: String(row.id), topics: row.topics })),
            changed: changed.map((row) => String(row.id)),
          },
        };
      }),
    );
    await publishHints(tx, envelopes);
    await hintSavers(tx, gt(revision, before?.revision ?? 0));
    await requestRun(tx, ANNOUNCEMENTS_CHANGED);
    return result;
  });
