import type { Queryable } from '../db/database';
import { posterReadings } from '../db/schema/posterReadings';

/** Keeps a downloaded image until its turn comes, so that its source is never asked for it twice. */
export const queueForReading = async (db: Queryable, imageId: string, image: Buffer): Promise<void> => {
  await db.insert(posterReadings).values({ imageId, unread: image }).onConflictDoNothing();
};
