import { type Attachment, DEADLINE_SOURCES, type Topic } from '@kkachi/api';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgEnum, pgSequence, pgTable, text, unique } from 'drizzle-orm/pg-core';

import { instant } from '../columns';
import { boards } from './boards';
import type { StoredPoster } from './images';

export const deadlineSourceEnum = pgEnum('deadline_source', DEADLINE_SOURCES);
export const revisionSequence = pgSequence('announcement_revisions');
const nextRevision = sql`nextval('announcement_revisions')`;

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
    searchGrams: text().array().notNull(),
  },
  (table) => [
    unique('announcements_source').on(table.boardId, table.sourceId),
    index('announcements_by_board').on(table.boardId, table.postedAt, table.tieKey, table.id),
    index('announcements_by_arrival').on(table.boardId, table.id),
    index('announcements_by_revision').on(table.revision),
    index('announcements_by_deadline').on(table.deadlineAt),
    index('announcements_by_repost').on(table.repostKey),
  ],
);

export type AnnouncementRow = typeof announcements.$inferSelect;
