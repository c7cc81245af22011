import { and, eq, notExists, sql } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { announcements } from '../db/schema/announcements';
import { images, type StoredPoster } from '../db/schema/images';

/** Deletes the images of `removedPosters` that no announcement references. The image routes would keep serving them. */
export const deleteUnusedImages = async (tx: Queryable, removedPosters: StoredPoster[]): Promise<void> => {
  for (const { imageId } of removedPosters) {
    const referencesImage = sql`${announcements.posters} @> ${JSON.stringify([{ imageId }])}`;
    await tx
      .delete(images)
      .where(and(eq(images.id, imageId), notExists(tx.select().from(announcements).where(referencesImage))));
  }
};
