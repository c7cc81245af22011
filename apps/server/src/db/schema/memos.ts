import { bigint, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../columns';
import { users } from './accounts';
import { announcements } from './announcements';

export const memos = pgTable(
  'memos',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    announcementId: bigint({ mode: 'number' })
      .notNull()
      .references(() => announcements.id),
    /** Empty once deleted. The row stays, so that an older edit cannot bring the memo back. */
    text: text().notNull(),
    updatedAt: instant().notNull(),
    /** Identifies the latest edits whose timestamp was clamped, newest first, so that a retry cannot win again. */
    clampedEditHashes: text().array().notNull().default([]),
  },
  (table) => [unique('memos_pair').on(table.userId, table.announcementId)],
);
