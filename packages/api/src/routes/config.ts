import { z } from 'zod';

import type { Route } from '../primitives';

export const appConfigSchema = z.object({
  minVersionIos: z.string(),
  minVersionAndroid: z.string(),
  /** The e-mail address for corrections and takedowns. */
  contact: z.string(),
});
export type AppConfig = z.infer<typeof appConfigSchema>;

export const configRoutes = {
  'GET /config': {
    summary: "The minimum app versions and the operator's contact.",
    public: true,
    reply: appConfigSchema,
  },
  'GET /health': {
    summary: 'Answers 200 when the database does, and 503 when it does not.',
    public: true,
    reply: z.object({ status: z.literal('ok') }),
  },
} satisfies Record<string, Route>;
