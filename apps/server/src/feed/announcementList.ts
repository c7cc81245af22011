import { and, eq, not, sql, type SQLWrapper } from 'drizzle-orm';

import type { Context } from '../context';
import { announcements } from '../db/schema/announcements';
import { boards, subscriptions } from '../db/schema/boards';
import { savedItems } from '../db/schema/saved';
import { argument, studentId } from '../db/statement';
import { isUnread } from '../reads/isUnread';
import { type ApiAnnouncement, contentReaderOf } from './announcementContent';

/** Takes the student, and a value for each placeholder in the query. */
export type AnnouncementList = (values: { userId: string } & Record<string, unknown>) => Promise<ApiAnnouncement[]>;

/**
 * The one way to read announcements as a student sees them. `selectIds` is any query for one column of ids; they keep
 * its order, and hidden ones are left out. `name` must be unique among prepared statements.
 */
export const prepareAnnouncementList = (context: Context, name: string, selectIds: SQLWrapper): AnnouncementList => {
  const readContents = contentReaderOf(context);
  const statement = context.db
    .select({
      id: announcements.id,
      revision: announcements.revision,
      boardName: boards.name,
      boardNameEn: boards.nameEn,
      unread: isUnread,
      applied: savedItems.applied,
      ownDeadlineAt: savedItems.ownDeadlineAt,
    })
    .from(announcements)
    .innerJoin(
      sql`unnest(array(${selectIds})) with ordinality listed (id, place)`,
      eq(announcements.id, sql`listed.id`),
    )
    .innerJoin(boards, eq(boards.id, announcements.boardId))
    .leftJoin(subscriptions, and(eq(subscriptions.userId, studentId), eq(subscriptions.boardId, announcements.boardId)))
    .leftJoin(savedItems, and(eq(savedItems.userId, studentId), eq(savedItems.announcementId, announcements.id)))
    .where(not(announcements.hidden))
    .orderBy(sql`listed.place`)
    .prepare(name);

  return async (values) => {
    const rows = await statement.execute(values);
    const contents = await readContents(rows);
    return rows.map((row, index) =>
      contents[index]!.with({
        boardName: row.boardName,
        boardNameEn: row.boardNameEn,
        read: !row.unread,
        saved: row.applied !== null,
        applied: row.applied ?? false,
        ownDeadlineAt: row.ownDeadlineAt?.toISOString() ?? null,
      }),
    );
  };
};

/** The same for ids that are already in hand. */
export const createAnnouncementLoader = (
  context: Context,
): ((userId: string, ids: (number | string)[]) => Promise<ApiAnnouncement[]>) => {
  const list = prepareAnnouncementList(
    context,
    'announcements_by_id',
    sql`select unnest(${argument('ids', 'bigint[]')})`,
  );
  return async (userId, ids) => (ids.length > 0 ? list({ userId, ids }) : []);
};
