import { DEVICE_PLATFORMS, KEYWORD_SCOPES } from '@kkachi/api';
import {
  bigint,
  boolean,
  date,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../columns';
import { sessions, users } from './accounts';
import { subscriptions } from './boards';

export const devicePlatformEnum = pgEnum('device_platform', DEVICE_PLATFORMS);
export const alertKindEnum = pgEnum('alert_kind', ['reminder', 'lastDay', 'moved', 'post']);
export const keywordScopeEnum = pgEnum('keyword_scope', KEYWORD_SCOPES);

const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A row lasts as long as its session, so signing out revokes it. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    sessionId: uuid()
      .notNull()
      .unique('device_tokens_session')
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** An installation id that the app makes. */
    token: text().notNull().unique('device_tokens_token'),
    platform: devicePlatformEnum().notNull(),
    registeredAt: instant().notNull(),
    lastSeen: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The ledger. Its key is what makes every alert go out once. */
export const sentAlerts = pgTable(
  'sent_alerts',
  {
    userId: owner(),
    kind: alertKindEnum().notNull(),
    /** No foreign key: announcements are never deleted, and a morning would check it for every row. */
    announcementId: bigint({ mode: 'number' }).notNull(),
    /** A reminder's lead day, the new deadline for `lastDay` and `moved`, and empty for a post. */
    occasion: text().notNull(),
    sentAt: instant().notNull(),
    /** The devices in whose outbox it still lies. */
    outboxes: uuid().array().notNull(),
  },
  (table) => [
    primaryKey({ name: 'sent_alerts_once', columns: [table.userId, table.kind, table.announcementId, table.occasion] }),
  ],
);

/** The Korean days whose reminders have gone out. */
export const sentMornings = pgTable('sent_mornings', { day: date().primaryKey() });

/** One row: how far changes to announcements have been turned into alerts. */
export const newsProgress = pgTable('news_progress', {
  id: boolean().primaryKey().default(true),
  revision: bigint({ mode: 'number' }).notNull().default(0),
  awaitingBody: bigint({ mode: 'number' }).array().notNull().default([]),
});

export const boardBells = pgTable(
  'board_bells',
  { userId: owner(), boardId: text().notNull(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.boardId] }),
    index().on(table.boardId),
    foreignKey({
      name: 'board_bells_subscription',
      columns: [table.userId, table.boardId],
      foreignColumns: [subscriptions.userId, subscriptions.boardId],
    }).onDelete('cascade'),
  ],
);

export const keywords = pgTable(
  'keywords',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    text: text().notNull(),
    terms: text().array().notNull(),
    scope: keywordScopeEnum().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [unique('keywords_terms').on(table.userId, table.terms)],
);
