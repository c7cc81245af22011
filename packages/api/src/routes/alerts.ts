import { QUERY_MAX_LENGTH, searchTerms } from '@kkachi/rules';
import { z } from 'zod';

import { announcementIdSchema, boardIdSchema, instantSchema, type Route, textSchema } from '../primitives';
import { leadDaySchema } from './accounts';
import { announcementSchema } from './announcements';

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;
export const KEYWORD_SCOPES = ['subscribed', 'all'] as const;
export const MAX_KEYWORDS = 20;
/** Android is safe up to this many triggers, and iOS keeps 64. */
export const MAX_PLANNED_ALERTS = 50;
export const MAX_DUE_ALERTS = 300;

const anyAlertSchema = announcementSchema.pick({ title: true, boardName: true, boardNameEn: true }).extend({
  /** The same in the plan and in the outbox. */
  id: z.string(),
  announcementId: announcementIdSchema,
  /** Alerts that share this came together, and sound once. */
  ringsAt: instantSchema,
});

const alertSchema = z.discriminatedUnion('kind', [
  anyAlertSchema.extend({ kind: z.enum(['reminder', 'lastDay']), leadDay: leadDaySchema, deadlineAt: instantSchema }),
  anyAlertSchema.extend({ kind: z.literal('moved'), deadlineAt: instantSchema, previousDeadlineAt: instantSchema }),
  anyAlertSchema.extend({ kind: z.literal('post'), keyword: z.string().nullable() }),
]);
export type Alert = z.infer<typeof alertSchema>;

/** A keyword's identity: two spellings with the same terms match the same posts. */
export const keywordTerms = (text: string): string[] => searchTerms(text).sort();

export const keywordChoiceSchema = z.object({
  text: textSchema
    .normalize()
    .trim()
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .max(QUERY_MAX_LENGTH)
    .refine((text) => keywordTerms(text).length > 0, 'must hold a letter or a digit'),
  scope: z.enum(KEYWORD_SCOPES).default('subscribed'),
});

const keywordSchema = z.object({ id: z.uuid(), text: z.string(), scope: z.enum(KEYWORD_SCOPES) });
export type Keyword = z.infer<typeof keywordSchema>;

export const watchesSchema = z.object({ bells: z.array(boardIdSchema), keywords: z.array(keywordSchema) });
export type Watches = z.infer<typeof watchesSchema>;

const bellParams = z.object({ boardId: boardIdSchema });

export const alertRoutes = {
  'PUT /device': {
    summary: "Gives this session's installation an outbox. An earlier account on that installation loses its own.",
    body: z.object({ token: textSchema.min(1).max(200), platform: z.enum(DEVICE_PLATFORMS) }),
  },
  'GET /alerts': {
    summary:
      "`due` is this device's outbox. `planned` is the next 50 reminders, saved announcements first. " +
      '`quiet` is true from 22:00 until 08:00 KST.',
    reply: z.object({
      now: instantSchema,
      quiet: z.boolean(),
      due: z.array(alertSchema),
      planned: z.array(alertSchema),
    }),
  },
  'POST /alerts/receipts': {
    summary: 'Takes alerts that this device has shown out of its outbox.',
    body: z.object({ ids: z.array(textSchema.max(100)).max(MAX_DUE_ALERTS) }),
  },
  'GET /watches': { summary: 'The boards whose bell is on, and the keywords.', reply: watchesSchema },
  'PUT /bells/{boardId}': { summary: 'Alerts on each new post of a followed board.', params: bellParams },
  'DELETE /bells/{boardId}': { summary: "Turns a board's bell off.", params: bellParams },
  'PUT /keywords': {
    summary: 'Adds a keyword, or changes the one that has the same terms. 409 past 20 keywords.',
    body: keywordChoiceSchema,
    reply: keywordSchema,
  },
  'DELETE /keywords/{id}': { summary: 'Removes a keyword.', params: keywordSchema.pick({ id: true }) },
} satisfies Record<string, Route>;
