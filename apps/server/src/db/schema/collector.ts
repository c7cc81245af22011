import type { KstDay } from '@kkachi/rules';
import { isNotNull } from 'drizzle-orm';
import { bigint, boolean, date, index, integer, jsonb, pgTable, real, text } from 'drizzle-orm/pg-core';

import type { CatalogueEntry } from '../../collector/catalogue/catalogueSchema';
import type { PostContent } from '../../collector/engines/engine';
import { instant } from '../columns';
import { announcements } from './announcements';
import { boards } from './boards';

/** The request headers that ask a site whether a page has changed. */
export type Validators = Record<string, string>;

/** How the top of a board looked when a walk last finished. */
export type Marker = {
  rows: string[];
  oldestOn: KstDay;
  /** Absent where pinned posts fill the first page, since news could then hide behind it. */
  firstPage?: { fingerprint: string; validators: Validators };
};

/** The collector's state of each active board. */
export const boardChecks = pgTable('board_checks', {
  boardId: text()
    .primaryKey()
    .references(() => boards.id),
  entry: jsonb().$type<CatalogueEntry>().notNull(),
  host: text().notNull(),
  site: text().notNull(),
  /** Where its slot falls in each round of checks, from 0 to 1. */
  phase: real().notNull(),
  /** Null while the board is inactive. */
  dueAt: instant(),
  /** Paging never goes behind this day. */
  horizon: date().notNull(),
  /** Null until a walk has finished at the board's present address. */
  marker: jsonb().$type<Marker>(),
  failures: integer().notNull().default(0),
  error: text(),
});
export type BoardCheck = typeof boardChecks.$inferSelect;

/** The collector's state of each announcement. */
export const postReads = pgTable(
  'post_reads',
  {
    announcementId: bigint({ mode: 'number' })
      .primaryKey()
      .references(() => announcements.id),
    dueAt: instant(),
    /** Due by age alone, with no sign of a change. */
    routine: boolean().notNull().default(false),
    triedAt: instant(),
    /** Of its list row. Null while the list lacks it. */
    rowFingerprint: text(),
    /** The post as its list carries it, where there is no page to read. */
    listedContent: jsonb().$type<PostContent>(),
    /** Null until it has been read at the board's present address. */
    contentFingerprint: text(),
    validators: jsonb().$type<Validators>().notNull().default({}),
    removalStrikes: integer().notNull().default(0),
    failures: integer().notNull().default(0),
    error: text(),
  },
  (table) => [index('post_reads_due').on(table.dueAt).where(isNotNull(table.dueAt))],
);
export type PostRead = typeof postReads.$inferSelect;

/** What all workers share about a site, or about one host that sets a crawl delay. */
export const sites = pgTable('sites', {
  name: text().primaryKey(),
  /** By the database's clock. */
  nextSlotAt: instant().notNull(),
  pausedUntil: instant(),
});

export const robotsFiles = pgTable('robots_files', {
  origin: text().primaryKey(),
  rules: text().notNull(),
  fetchedAt: instant().notNull(),
});

/** The latest round whose share of the daily re-read budget has been handed out. */
export const rereadRounds = pgTable('reread_rounds', { startedAt: instant().primaryKey() });

/** Posts that the operator took down, so that they stay down on whichever board lists them next. */
export const takedowns = pgTable('takedowns', { postKey: text().primaryKey() });
