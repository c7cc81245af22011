import { eq, type SQL } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { announcements } from '../db/schema/announcements';
import { savedItems } from '../db/schema/saved';
import { hintUsers } from '../events/publish';

/** Hints the students who saved an announcement matching `condition`. They may not follow its board. */
export const hintSavers = async (db: Queryable, condition: SQL): Promise<void> => {
  const savers = await db
    .selectDistinct({ userId: savedItems.userId })
    .from(savedItems)
    .innerJoin(announcements, eq(announcements.id, savedItems.announcementId))
    .where(condition);
  const userIds = savers.map(({ userId }) => userId);
  if (userIds.length > 0) await hintUsers(db, userIds, 'saved');
};
