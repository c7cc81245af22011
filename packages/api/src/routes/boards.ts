import { z } from 'zod';

import { boardIdSchema, instantSchema, listOf, type Route } from '../primitives';

export const BOARD_CATEGORIES = ['department', 'college', 'central', 'extracurricular'] as const;
export type BoardCategory = (typeof BOARD_CATEGORIES)[number];

export const boardSchema = z.object({
  id: boardIdSchema,
  name: z.string(),
  nameEn: z.string().nullable(),
  category: z.enum(BOARD_CATEGORIES),
  parentName: z.string().nullable(),
  parentNameEn: z.string().nullable(),
  sourceUrl: z.string(),
  active: z.boolean(),
  suggested: z.boolean(),
  graduate: z.boolean(),
  subscribed: z.boolean(),
  /** When the collector last read the board successfully. */
  lastCheckedAt: instantSchema.nullable(),
  lastPostedAt: instantSchema.nullable(),
  /** Active, yet not read successfully for three hours. */
  stale: z.boolean(),
});
export type Board = z.infer<typeof boardSchema>;

const params = z.object({ boardId: boardIdSchema });

export const boardRoutes = {
  'GET /boards': { summary: "Every board, in the catalogue's order.", reply: listOf(boardSchema) },
  'PUT /subscriptions/{boardId}': { summary: 'Follows a board.', params },
  'DELETE /subscriptions/{boardId}': { summary: 'Stops following a board.', params },
} satisfies Record<string, Route>;
