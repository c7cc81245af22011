import { z } from 'zod';

import { instantSchema, type Route, textSchema, userIdSchema } from '../primitives';

export const PROVIDERS = ['kakao', 'naver', 'google', 'apple'] as const;
export const providerSchema = z.enum(PROVIDERS);
export type Provider = z.infer<typeof providerSchema>;

export const LEAD_DAYS = [7, 3, 1, 0] as const;
export const leadDaySchema = z.literal(LEAD_DAYS);
export type LeadDay = z.infer<typeof leadDaySchema>;

export const ALERT_SCOPES = ['saved', 'savedAndSubscribed'] as const;

const providerCredentialSchema = z.object({
  /** Kakao's access token, Naver's refresh token, or Google's or Apple's ID token. */
  token: z
    .string()
    .trim()
    .max(8192)
    .regex(/^[!-~]+$/, 'must be one word of printable ASCII'),
  /** Apple only: the raw nonce. */
  nonce: textSchema.max(256).optional(),
  /** Apple only: needed to unlink at deletion. */
  authorizationCode: textSchema.max(1024).optional(),
});
export type ProviderCredential = z.infer<typeof providerCredentialSchema>;

const userSettingsSchema = z.object({
  alertsEnabled: z.boolean(),
  alertLeadDays: z.array(leadDaySchema).max(LEAD_DAYS.length),
  alertScope: z.enum(ALERT_SCOPES),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const userSchema = userSettingsSchema.extend({
  id: userIdSchema,
  provider: providerSchema,
  nickname: z.string().nullable(),
  timezone: z.string(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const accountRoutes = {
  // Before `{provider}`, which would match it too.
  'POST /auth/logout': { summary: "Revokes this session's token and its device." },
  'POST /auth/{provider}': {
    summary: "Trades a provider's token for a session token. 401 is a bad token and 503 a provider outage.",
    public: true,
    params: z.object({ provider: providerSchema }),
    body: providerCredentialSchema,
    reply: z.object({ token: z.string(), user: userSchema, isNew: z.boolean() }),
  },
  'GET /me': { summary: 'The signed-in account and its settings.', reply: userSchema },
  'PUT /me/settings': {
    summary: 'Changes the settings that are given and leaves the rest.',
    body: userSettingsSchema.partial(),
    reply: userSchema,
  },
  'DELETE /me': {
    summary: 'Deletes the account and all of its data. A fresh credential lets the server unlink at Naver or Apple.',
    body: z.object({ credential: providerCredentialSchema.optional() }).default({}),
  },
} satisfies Record<string, Route>;
