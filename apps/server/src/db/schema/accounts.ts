import { ALERT_SCOPES, type LeadDay, PROVIDERS } from '@kkachi/api';
import { boolean, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { bytes, instant } from '../columns';

export const providerEnum = pgEnum('provider', PROVIDERS);
export const alertScopeEnum = pgEnum('alert_scope', ALERT_SCOPES);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: providerEnum().notNull(),
    authSubject: text().notNull(),
    nickname: text(),
    createdAt: instant().notNull(),
    alertsEnabled: boolean().notNull().default(true),
    alertLeadDays: integer().array().$type<LeadDay[]>().notNull().default([3, 1, 0]),
    alertScope: alertScopeEnum().notNull().default('saved'),
    timezone: text().notNull().default('Asia/Seoul'),
  },
  (table) => [unique('users_identity').on(table.provider, table.authSubject)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: bytes().notNull().unique('sessions_token_hash'),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
