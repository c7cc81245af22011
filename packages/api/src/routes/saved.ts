import { z } from 'zod';

import { announcementIdSchema, instantSchema, listOf, type Route } from '../primitives';
import { announcementSchema } from './announcements';

/** Every device stores the whole list, bodies included. */
export const MAX_SAVED_ITEMS = 1_000;

const params = z.object({ id: announcementIdSchema });

const ownDeadlineSchema = instantSchema.regex(/^2\d{3}-/, 'must be in the years 2000 to 2999');

export const savedRoutes = {
  'GET /saved': {
    summary: 'Saved announcements: open deadlines from the nearest, then closed ones, then those with none.',
    reply: listOf(announcementSchema),
  },
  'PUT /saved/{id}': {
    summary: `Saves an announcement. A field that is left out keeps its value. 409 beyond ${MAX_SAVED_ITEMS} saved.`,
    params,
    body: z.object({ ownDeadlineAt: ownDeadlineSchema.nullable(), applied: z.boolean() }).partial().default({}),
  },
  'DELETE /saved/{id}': { summary: 'Unsaves an announcement, and clears its `ownDeadlineAt` and `applied`.', params },
} satisfies Record<string, Route>;
