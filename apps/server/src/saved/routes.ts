import { ApiError, MAX_SAVED_ITEMS, type savedRoutes } from '@kkachi/api';
import { groupByDeadlineStatus, kstDay } from '@kkachi/rules';
import { and, count, desc, eq, ne, not } from 'drizzle-orm';

import { lockUser } from '../accounts/lockUser';
import type { Context } from '../context';
import type { Queryable } from '../db/database';
import { announcements } from '../db/schema/announcements';
import { savedItems } from '../db/schema/saved';
import { studentId } from '../db/statement';
import { hintUsers } from '../events/publish';
import { prepareAnnouncementList } from '../feed/announcementList';
import { requireAnnouncement } from '../feed/requireAnnouncement';
import type { Handlers } from '../http/handlers';

/** Hidden announcements do not count, because the student cannot see them to unsave them. */
const requireCapacity = async (tx: Queryable, userId: string, announcementId: number): Promise<void> => {
  await lockUser(tx, userId);
  const [others] = await tx
    .select({ count: count() })
    .from(savedItems)
    .innerJoin(announcements, eq(announcements.id, savedItems.announcementId))
    .where(
      and(eq(savedItems.userId, userId), ne(savedItems.announcementId, announcementId), not(announcements.hidden)),
    );
  if (others!.count >= MAX_SAVED_ITEMS) {
    throw new ApiError(409, 'too_many_saved', `An account can save at most ${MAX_SAVED_ITEMS} announcements`);
  }
};

export const savedHandlers = (context: Context): Handlers<typeof savedRoutes> => {
  const { db, now } = context;
  const listSaved = prepareAnnouncementList(
    context,
    'saved',
    db
      .select({ id: savedItems.announcementId })
      .from(savedItems)
      .where(eq(savedItems.userId, studentId))
      .orderBy(desc(savedItems.savedAt), desc(savedItems.announcementId)),
  );

  return {
    'GET /saved': async ({ userId }) => {
      const { open, closed, none } = groupByDeadlineStatus(await listSaved({ userId }), kstDay(now()));
      return { items: [...open, ...closed, ...none] };
    },

    'PUT /saved/{id}': ({ userId, params, body }) =>
      db.transaction(async (tx) => {
        const announcementId = Number(params.id);
        await requireAnnouncement(tx, announcementId, not(announcements.hidden));
        await requireCapacity(tx, userId, announcementId);

        // Drizzle skips undefined values, so an omitted field keeps its stored value.
        const ownDeadlineAt =
          typeof body.ownDeadlineAt === 'string' ? new Date(body.ownDeadlineAt) : body.ownDeadlineAt;
        const columns = { userId, announcementId, ownDeadlineAt, applied: body.applied };
        await tx
          .insert(savedItems)
          .values({ ...columns, savedAt: now() })
          .onConflictDoUpdate({ target: [savedItems.userId, savedItems.announcementId], set: columns });
        await hintUsers(tx, [userId], 'saved');
      }),

    'DELETE /saved/{id}': async ({ userId, params }) => {
      await db
        .delete(savedItems)
        .where(and(eq(savedItems.userId, userId), eq(savedItems.announcementId, Number(params.id))));
      await hintUsers(db, [userId], 'saved');
    },
  };
};
