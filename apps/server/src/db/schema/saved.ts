import { bigint, boolean, index, pgTable, unique, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../columns';
import { users } from './accounts';
import { announcements } from './announcements';

export const savedItems = pgTable(
  'saved_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    announcementId: bigint({ mode: 'number' })
      .notNull()
      .references(() => announcements.id),
    savedAt: instant().notNull(),
    /** The end of the Korean day when the student gave no time. */
    ownDeadlineAt: instant(),
    applied: boolean().notNull().default(false),
  },
  (table) => [
    unique('saved_items_pair').on(table.userId, table.announcementId),
    index().on(table.announcementId, table.userId),
  ],
);
