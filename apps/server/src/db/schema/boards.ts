import { BOARD_CATEGORIES } from '@kkachi/api';
import { bigint, boolean, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../columns';
import { users } from './accounts';

export const boardCategoryEnum = pgEnum('board_category', BOARD_CATEGORIES);

export const boards = pgTable('boards', {
  id: text().primaryKey(),
  /** Its place in the catalogue. */
  position: integer().notNull().default(0),
  name: text().notNull(),
  nameEn: text(),
  category: boardCategoryEnum().notNull(),
  parentName: text(),
  parentNameEn: text(),
  sourceUrl: text().notNull(),
  active: boolean().notNull().default(true),
  suggested: boolean().notNull().default(false),
  graduate: boolean().notNull().default(false),
  createdAt: instant().notNull(),
  /** The last successful check. */
  lastCheckedAt: instant(),
});

export const subscriptions = pgTable(
  'subscriptions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    boardId: text()
      .notNull()
      .references(() => boards.id),
    createdAt: instant().notNull(),
    /** Announcements with an id up to this one are read. */
    readThrough: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [unique('subscriptions_pair').on(table.userId, table.boardId), index().on(table.boardId, table.userId)],
);
