import { MEMO_MAX_LENGTH, memoLength } from '@kkachi/rules';
import { z } from 'zod';

import { announcementIdSchema, instantSchema, listOf, type Route, textSchema, userIdSchema } from '../primitives';
import { announcementSchema } from './announcements';

export const memoSchema = z.object({
  id: z.uuid(),
  userId: userIdSchema,
  announcementId: announcementIdSchema,
  /** Empty in a tombstone, which records a deletion. */
  text: z.string(),
  updatedAt: instantSchema,
});
export type Memo = z.infer<typeof memoSchema>;

const memoTextSchema = textSchema.refine(
  (text) => memoLength(text) <= MEMO_MAX_LENGTH,
  `must be at most ${MEMO_MAX_LENGTH} characters`,
);

export const memoRoutes = {
  'GET /memos': {
    summary: "The student's memos, the tombstones of deleted ones, and the server's time for stamping edits.",
    reply: listOf(memoSchema).extend({ tombstones: z.array(memoSchema), serverTime: instantSchema }),
  },
  'GET /memos/announcements': {
    summary: 'The announcements that have a memo, for reading offline.',
    reply: listOf(announcementSchema),
  },
  'PUT /memos/{announcementId}': {
    summary:
      `Writes a memo of up to ${MEMO_MAX_LENGTH} code points, or deletes it when \`text\` is blank, and answers with ` +
      "the version that won. The latest `updatedAt` wins, and one in the future is clamped to the server's time.",
    params: z.object({ announcementId: announcementIdSchema }),
    body: z.object({ text: memoTextSchema, updatedAt: instantSchema }),
    reply: memoSchema,
  },
} satisfies Record<string, Route>;
