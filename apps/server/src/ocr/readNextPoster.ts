import { kstDay } from '@kkachi/rules';
import { and, desc, eq, sql } from 'drizzle-orm';

import { rederive, selectNotices } from '../collector/extraction/rederive';
import type { Context } from '../context';
import { announcements } from '../db/schema/announcements';
import { posterReadings } from '../db/schema/posterReadings';
import { changeAnnouncements } from '../feed/changeAnnouncements';
import type { PosterReader } from './posterReader';
import type { Reading } from './settleReading';

const LITTLE_TEXT_BYTES = 600;
const NOTHING_READ: Reading = { text: '', confirmedDay: null };

const readingOf = async (
  { db, logger }: Context,
  reader: PosterReader,
  imageId: string,
  postedAt: Date,
): Promise<Reading> => {
  const isThisImage = eq(posterReadings.imageId, imageId);
  const [stored] = await db.select().from(posterReadings).where(isThisImage);
  if (!stored) return NOTHING_READ;
  if (!stored.unread) return { text: stored.text, confirmedDay: stored.confirmedDay };

  const outcome = await reader.read(stored.unread, kstDay(postedAt));
  if ('failure' in outcome) logger.warn({ imageId, ...outcome }, 'a poster could not be read');
  const reading = 'failure' in outcome ? NOTHING_READ : outcome;
  await db
    .update(posterReadings)
    .set({ ...reading, unread: null })
    .where(isThisImage);
  return reading;
};

/** Reads one poster, of the newest notice that has little else to show. False when none is left. */
export const readNextPoster = async (context: Context, reader: PosterReader): Promise<boolean> => {
  const { id, posters, postedAt, body, hidden } = announcements;
  const [next] = await context.db
    .select({ id, posters, postedAt })
    .from(announcements)
    .where(and(sql`${posters} @> '[{"text": null}]'`, eq(hidden, false)))
    .orderBy(sql`octet_length(${body}) > ${LITTLE_TEXT_BYTES}`, desc(postedAt), desc(id))
    .limit(1);
  if (!next) return false;

  const { imageId } = next.posters.find((poster) => poster.text === null)!;
  const reading = await readingOf(context, reader, imageId, next.postedAt);
  await changeAnnouncements(context.db, async (tx) => {
    // The notice may have been edited while its poster was being read.
    for (const notice of await selectNotices(tx, eq(id, next.id))) {
      const read = notice.posters.map((poster) => (poster.imageId === imageId ? { ...poster, ...reading } : poster));
      await tx
        .update(announcements)
        .set({ posters: read, ...rederive({ ...notice, posters: read }) })
        .where(eq(id, notice.id));
    }
  });
  return true;
};
