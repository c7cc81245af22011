import { z } from 'zod';

import { announcementIdSchema, boardIdSchema } from './primitives';
import { topicSchema } from './routes/announcements';

const postsHintSchema = z.object({
  type: z.literal('posts'),
  boardId: boardIdSchema,
  /** Enough to draw the "new" pill under any filter, with no request. */
  arrived: z.array(z.object({ id: announcementIdSchema, topics: z.array(topicSchema) })),
  /** Filled in, edited or taken down. */
  changed: z.array(announcementIdSchema),
});

/** Names the part of the student's own data that changed. */
const accountHintSchema = z.object({
  type: z.enum(['boards', 'reads', 'saved', 'memos', 'settings', 'alerts', 'watches', 'sessions']),
});

/** The `data` of each message on `GET /events`. Hints can be lost, so nothing may depend on one alone. */
export const hintSchema = z.discriminatedUnion('type', [postsHintSchema, accountHintSchema]);
export type Hint = z.infer<typeof hintSchema>;
export type PostsHint = z.infer<typeof postsHintSchema>;
export type AccountHint = z.infer<typeof accountHintSchema>;

/** The stream sends a `heartbeat` event on opening and then this often. */
export const HEARTBEAT_INTERVAL_MS = 25_000;
