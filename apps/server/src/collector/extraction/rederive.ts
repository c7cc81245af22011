import { eq, getTableColumns, gt, inArray, type SQL } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import type { Queryable } from '../../db/database';
import { type AnnouncementRow, announcements } from '../../db/schema/announcements';
import { boards } from '../../db/schema/boards';
import { changeAnnouncements } from '../../feed/changeAnnouncements';
import { deriveColumns } from './deriveColumns';

type StoredNotice = AnnouncementRow & { boardName: string };

const BATCH_SIZE = 200;

export const selectNotices = (db: Queryable, where: SQL): Promise<StoredNotice[]> =>
  db
    .select({ ...getTableColumns(announcements), boardName: boards.name })
    .from(announcements)
    .innerJoin(boards, eq(boards.id, announcements.boardId))
    .where(where)
    .orderBy(announcements.id)
    .limit(BATCH_SIZE);

/** What today's rules make of a stored notice. */
export const rederive = (notice: StoredNotice): ReturnType<typeof deriveColumns> =>
  deriveColumns(notice, { stored: notice });

const isStale = (notice: StoredNotice): boolean => !isEqual({ ...notice, ...rederive(notice) }, notice);

/** Writes only the rows that come out differently, since every write is news to phones. */
export const rederiveAll = async (db: Queryable): Promise<{ read: number; changed: number }> => {
  const totals = { read: 0, changed: 0 };
  const batchAfter = (id: number): Promise<StoredNotice[]> => selectNotices(db, gt(announcements.id, id));

  for (let batch = await batchAfter(0); batch.length > 0; batch = await batchAfter(batch.at(-1)!.id)) {
    const staleIds = batch.filter(isStale).map(({ id }) => id);
    totals.read += batch.length;
    totals.changed += staleIds.length;
    if (staleIds.length === 0) continue;
    await changeAnnouncements(db, async (tx) => {
      // Read again, since the collector may have written in the meantime.
      for (const notice of await selectNotices(tx, inArray(announcements.id, staleIds))) {
        await tx.update(announcements).set(rederive(notice)).where(eq(announcements.id, notice.id));
      }
    });
  }
  return totals;
};
