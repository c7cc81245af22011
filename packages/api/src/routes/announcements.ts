import { QUERY_MAX_LENGTH } from '@kkachi/rules';
import { z } from 'zod';

import { announcementIdSchema, boardIdSchema, instantSchema, listOf, type Route, textSchema } from '../primitives';
import { posterSchema } from './posters';

export const PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;

export const TOPICS = ['scholarship', 'employment', 'internship', 'exchange', 'event', 'academic', 'other'] as const;
export const topicSchema = z.enum(TOPICS);
export type Topic = z.infer<typeof topicSchema>;

export const DEADLINE_SOURCES = ['text', 'poster', 'operator'] as const;

const attachmentSchema = z.object({
  name: z.string(),
  url: z.string(),
  /** The file needs the site's cookie or Referer, so it opens only from the original page. */
  needsOriginal: z.boolean(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const announcementSchema = z.object({
  id: announcementIdSchema,
  /** Never changes. The feed runs by it, descending as plain text, and it serves as a `cursor`. */
  sortKey: z.string(),
  /** Of two copies of one announcement, the higher revision is the later. */
  revision: z.int(),
  boardId: boardIdSchema,
  boardName: z.string(),
  boardNameEn: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  /** Only the list row has been read so far. */
  bodyPending: z.boolean(),
  postedAt: instantSchema,
  /** False where the board states only a date. */
  postedTimeKnown: z.boolean(),
  updatedAt: instantSchema,
  edited: z.boolean(),
  pinned: z.boolean(),
  sourceUrl: z.string(),
  sourceGone: z.boolean(),
  /** The closing time, or the end of the Korean day when none is stated. */
  deadlineAt: instantSchema.nullable(),
  deadlineTimeKnown: z.boolean(),
  /** The line that the deadline was read from. */
  deadlineEvidence: z.string().nullable(),
  deadlineSource: z.enum(DEADLINE_SOURCES).nullable(),
  /** The deadline before it last moved. */
  previousDeadlineAt: instantSchema.nullable(),
  topics: z.array(topicSchema),
  posterUrls: z.array(z.string()),
  posters: z.array(posterSchema),
  attachmentUrls: z.array(z.string()),
  attachments: z.array(attachmentSchema),
  read: z.boolean(),
  saved: z.boolean(),
  applied: z.boolean(),
  /** The student's own deadline, which wins over `deadlineAt` for them alone. */
  ownDeadlineAt: instantSchema.nullable(),
});
export type Announcement = z.infer<typeof announcementSchema>;

const pageSchema = listOf(announcementSchema).extend({ nextCursor: z.string().nullable() });
export type AnnouncementPage = z.infer<typeof pageSchema>;

const wordSchema = z.string().trim().toLowerCase();

const scopeSchema = z.enum(['subscribed', 'all']);
export type Scope = z.infer<typeof scopeSchema>;

const listQuerySchema = z.object({
  cursor: textSchema.max(100).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
  topics: wordSchema
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(topicSchema))
    .default([]),
  scope: wordSchema.pipe(scopeSchema).default('subscribed'),
});

const params = z.object({ id: announcementIdSchema });

export const announcementRoutes = {
  'GET /announcements': {
    summary: 'The feed, newest first, or a search of it when `q` is given. Any one of `topics` matches.',
    query: listQuerySchema.extend({
      q: textSchema.normalize().trim().max(QUERY_MAX_LENGTH).optional(),
      board: boardIdSchema.optional(),
      unread: z.stringbool().default(false),
    }),
    reply: pageSchema,
  },
  'GET /announcements/{id}': {
    summary: 'One announcement, of any board. 404 once it is taken down.',
    params,
    reply: announcementSchema,
  },
  'GET /announcements/{id}/copies': {
    summary: 'The same notice on other boards.',
    params,
    reply: listOf(announcementSchema.pick({ id: true, boardId: true, boardName: true, boardNameEn: true })),
  },
  'GET /changes': {
    summary:
      'What arrived, changed or was taken down after revision `since`, among followed boards and saved or memoed ' +
      'announcements. Without `since`, or past 100 changes, `complete` is false and `items` is empty: start again.',
    query: z.object({ since: z.coerce.number().int().min(0).optional() }),
    reply: listOf(announcementSchema).extend({
      hiddenIds: z.array(announcementIdSchema),
      revision: z.int(),
      complete: z.boolean(),
    }),
  },
  'GET /deadlines': {
    summary: 'Open deadlines, nearest first, with reposts counted once. `closingThisWeek` counts D-day to D-7.',
    query: listQuerySchema,
    reply: pageSchema.extend({ closingThisWeek: z.int() }),
  },
} satisfies Record<string, Route>;
