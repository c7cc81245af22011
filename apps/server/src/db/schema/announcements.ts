import { type Attachment, DEADLINE_SOURCES, type Topic } from '@kkachi/api';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgEnum, pgSequence, pgTable, text, unique } from 'drizzle-orm/pg-core';

import { instant } from '../columns';
import { boards } from './boards';
import type { StoredPoster } from './images';

export const deadlineSourceEnum = pgEnum('deadline_source', DEADLINE_SOURCES);
export const revisionSequence = pgSequence('announcement_revisions');
const nextRevision = sql`nextval('announcement_revisions')`;

/** The search index files each announcement under one period of each of these lengths, in days. */
export const PERIOD_LENGTHS = [1, 3, 9, 27, 81, 243] as const;

/** Numbers the period that holds `time`. Periods of one length count up by one, and no two lengths share a number. */
export const periodNumber = (time: SQLWrapper, days: SQLWrapper): SQL =>
  sql`(${days} * 4000000 + (date_part('day', ${time} - '0001-01-01Z'::timestamptz))::int / ${days})`;

export const periodsOf = (time: SQLWrapper): SQL =>
  sql`(array[${sql.join(
    PERIOD_LENGTHS.map((days) => periodNumber(time, sql.raw(String(days)))),
    sql`, `,
  )}])`;

/** Whether a row can be unread. A first collection's older posts cannot; a post that was merely found late can. */
export const isNews = (row: Record<'hidden' | 'backfilled' | 'firstSeenAt' | 'postedAt', SQLWrapper>): SQL<boolean> =>
  sql`(not ${row.hidden} and (not ${row.backfilled} or ${row.firstSeenAt} - ${row.postedAt} < interval '1 day'))`;

/** Holds only what students see or search, since every update is news to their phones. Write it in `changeAnnouncements`. */
export const announcements = pgTable(
  'announcements',
  {
    /** Counts up in order of arrival. */
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    revision: bigint({ mode: 'number' })
      .notNull()
      .default(nextRevision)
      .$onUpdate(() => nextRevision),
    boardId: text()
      .notNull()
      .references(() => boards.id),
    sourceId: text().notNull(),
    sourceUrl: text().notNull(),
    title: text().notNull(),
    body: text().notNull().default(''),
    bodyPending: boolean().notNull().default(false),
    posters: jsonb().$type<StoredPoster[]>().notNull().default([]),
    attachments: jsonb().$type<Attachment[]>().notNull().default([]),
    pinned: boolean().notNull().default(false),

    postedAt: instant().notNull(),
    postedTimeKnown: boolean().notNull().default(false),
    /** Among equal `postedAt`, the higher stands first, as on its board. Never negative, and never changed. */
    tieKey: bigint({ mode: 'number' }).notNull().default(0),
    firstSeenAt: instant().notNull(),
    /** Found by its board's first collection, so it is not news. */
    backfilled: boolean().notNull().default(false),
    updatedAt: instant().notNull(),
    edited: boolean().notNull().default(false),
    sourceGone: boolean().notNull().default(false),
    /** Taken down by the operator. */
    hidden: boolean().notNull().default(false),

    deadlineAt: instant(),
    deadlineTimeKnown: boolean().notNull().default(false),
    deadlineEvidence: text(),
    deadlineSource: deadlineSourceEnum(),
    previousDeadlineAt: instant(),
    deadlineMovedAt: instant(),
    topics: text().array().$type<Topic[]>().notNull(),
    topicsCorrected: boolean().notNull().default(false),
    /** Announcements on different boards that share this are copies of one notice. */
    repostKey: text(),
    searchText: text().notNull(),
    searchGrams: integer().array().notNull(),
  },
  (table) => {
    const shown = sql`not ${table.hidden}`;
    return [
      unique('announcements_source').on(table.boardId, table.sourceId),
      index('announcements_by_board').on(table.boardId, table.postedAt, table.tieKey, table.id).where(shown),
      index('announcements_by_time').on(table.postedAt, table.tieKey, table.id),
      index('announcements_by_arrival')
        .on(table.boardId, table.id, table.postedAt, table.tieKey, table.repostKey)
        .where(isNews(table)),
      index('announcements_by_revision').on(table.revision),
      index('announcements_by_board_revision').on(table.boardId, table.revision),
      index('announcements_by_board_deadline').on(table.boardId, table.deadlineAt),
      index('announcements_by_deadline').on(table.deadlineAt),
      index('announcements_by_repost').on(table.repostKey, table.postedAt, table.boardId, table.id),
      index('announcements_with_unread_posters')
        .on(table.id)
        .where(sql`${table.posters} @> '[{"text": null}]'`),
      // A list of pending entries would be read from end to end by every search.
      index('announcements_search')
        .using('gin', table.searchGrams, table.topics, sql`(array[${table.boardId}])`, periodsOf(table.postedAt))
        .with({ fastupdate: 'off' }),
    ];
  },
);

export type AnnouncementRow = typeof announcements.$inferSelect;
