import { bigint, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { announcements } from './announcements';

export const readMarks = pgTable(
  'read_marks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    announcementId: bigint({ mode: 'number' })
      .notNull()
      .references(() => announcements.id),
  },
  (table) => [primaryKey({ columns: [table.userId, table.announcementId] })],
);
