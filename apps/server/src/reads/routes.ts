import { type readRoutes, UNREAD_IDS_PER_BOARD } from '@kkachi/api';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { Context } from '../context';
import { announcements } from '../db/schema/announcements';
import { subscriptions } from '../db/schema/boards';
import { readMarks } from '../db/schema/reads';
import { studentId } from '../db/statement';
import { hintUsers } from '../events/publish';
import type { Handlers } from '../http/handlers';
import { arrivedUnread, latestArrival, neverOpened } from './isUnread';

const unreadByBoard = sql<{ boardId: string; readThrough: number; unreadIds: string[] }[]>`(
  select coalesce(json_agg(json_build_object(
    'boardId', ${subscriptions.boardId},
    'readThrough', ${subscriptions.readThrough},
    'unreadIds', array(
      select ${announcements.id}::text from ${announcements}
      where ${announcements.boardId} = ${subscriptions.boardId} and ${arrivedUnread} and ${neverOpened}
      order by ${announcements.id} desc limit ${sql.raw(String(UNREAD_IDS_PER_BOARD))})
  ) order by ${subscriptions.boardId}), '[]')
  from ${subscriptions} where ${subscriptions.userId} = ${studentId})`;

export const readHandlers = ({ db }: Context): Handlers<typeof readRoutes> => {
  // One statement, so that marking all read up to `latestArrival` covers exactly what was listed.
  const findUnread = db
    .select({ items: sql<typeof unreadByBoard._.type>`items`, latestArrival: sql`latest`.mapWith(Number) })
    .from(sql`(select ${unreadByBoard} items, ${latestArrival} latest) unread`)
    .prepare('unread');

  return {
    'GET /unread': async ({ userId }) => (await findUnread.execute({ userId }))[0]!,

    'PUT /reads': async ({ userId, body }) => {
      const known = db
        .select({ userId: sql`${userId}::uuid`.as('user_id'), announcementId: announcements.id })
        .from(announcements)
        .where(inArray(announcements.id, body.ids.map(Number)))
        .orderBy(announcements.id);
      await db.insert(readMarks).select(known).onConflictDoNothing();
      await hintUsers(db, [userId], 'reads');
    },

    'PUT /reads/through': ({ userId, body }) =>
      db.transaction(async (tx) => {
        // In one order, so that two devices cannot deadlock. A board's own steps keep theirs.
        for (const { boardId, readThrough, undoing } of sortBy(body.items, ['boardId'])) {
          // A mark beyond the latest arrival would swallow posts that are yet to come.
          const position = sql`least(${readThrough}, ${latestArrival})`;
          const applies =
            undoing === undefined
              ? sql`${subscriptions.readThrough} < ${position}`
              : eq(subscriptions.readThrough, undoing);
          await tx
            .update(subscriptions)
            .set({ readThrough: position })
            .where(and(eq(subscriptions.userId, userId), eq(subscriptions.boardId, boardId), applies));
        }
        await hintUsers(tx, [userId], 'reads');
      }),
  };
};
