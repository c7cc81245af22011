import { z } from 'zod';

import { providerSettingsShape } from './accounts/providerSettings';

const settingsSchema = z.object({
  ROLE: z.enum(['api', 'worker', 'both']).default('both'),
  DATABASE_URL: z.url(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  /** The API's address as phones reach it. Poster addresses start with it. */
  PUBLIC_URL: z.url(),
  CONTACT_EMAIL: z.email(),
  /** The catalogue. It has no default, so that nothing reaches the university unasked. */
  BOARDS_FILE: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...providerSettingsShape,
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

export const readSettings = (environment: Environment): Settings => {
  const result = settingsSchema.safeParse(environment);
  if (result.error) throw new Error(`Check these settings:\n${z.prettifyError(result.error)}`);
  return result.data;
};
