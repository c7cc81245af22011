import { z } from 'zod';

import { announcementIdSchema, boardIdSchema, listOf, type Route } from '../primitives';

/** A board with this many unread ids may have more, and the app shows "99+". */
export const UNREAD_IDS_PER_BOARD = 100;
export const MAX_READ_BATCH = 500;

/** A position in the order of arrival: an announcement id as a number, or 0 before any. */
const arrivalSchema = z.int().min(0);

export const unreadSchema = listOf(
  z.object({
    boardId: boardIdSchema,
    /** Everything that arrived up to here is read. */
    readThrough: arrivalSchema,
    /** Latest arrival first. */
    unreadIds: z.array(announcementIdSchema),
  }),
).extend({ latestArrival: arrivalSchema });
export type Unread = z.infer<typeof unreadSchema>;

export const readThroughSchema = z.object({
  boardId: boardIdSchema,
  readThrough: arrivalSchema,
  /** An undo: lets the mark move back, but only from this position. */
  undoing: arrivalSchema.optional(),
});
export type ReadThrough = z.infer<typeof readThroughSchema>;

export const readRoutes = {
  'GET /unread': { summary: 'The unread announcements of each followed board.', reply: unreadSchema },
  'PUT /reads': {
    summary: 'Marks announcements read, with their reposts. Unknown ids are passed over.',
    body: z.object({ ids: z.array(announcementIdSchema).max(MAX_READ_BATCH) }),
  },
  'PUT /reads/through': {
    summary: 'Marks boards read up to a position in the order of arrival, or undoes that.',
    body: z.object({ items: z.array(readThroughSchema).max(MAX_READ_BATCH) }),
  },
} satisfies Record<string, Route>;
