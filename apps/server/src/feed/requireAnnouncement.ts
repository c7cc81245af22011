import { ApiError } from '@kkachi/api';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { announcements } from '../db/schema/announcements';

/** Throws a 404 unless announcement `id` exists and meets `condition`. */
export const requireAnnouncement = async (db: Queryable, id: number, condition?: SQL): Promise<void> => {
  const rowCount = await db.$count(announcements, and(eq(announcements.id, id), condition));
  if (rowCount === 0) throw new ApiError(404, 'not_found', `There is no announcement ${id}`);
};
