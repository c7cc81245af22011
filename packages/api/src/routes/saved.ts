import { z } from 'zod';

import { announcementIdSchema, instantSchema, listOf, type Route } from '../primitives';
import { announcementSchema } from './announcements';

const params = z.object({ id: announcementIdSchema });

export const savedRoutes = {
  'GET /saved': {
    summary: 'Saved announcements: open deadlines from the nearest, then closed ones, then those with none.',
    reply: listOf(announcementSchema),
  },
  'PUT /saved/{id}': {
    summary: 'Saves an announcement. A field that is left out keeps its value.',
    params,
    body: z.object({ ownDeadlineAt: instantSchema.nullable(), applied: z.boolean() }).partial().default({}),
  },
  'DELETE /saved/{id}': { summary: 'Unsaves an announcement.', params },
} satisfies Record<string, Route>;
