import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { mapValues, pickBy } from 'es-toolkit';
import { z } from 'zod';

import { missingProviderSettings, providerSettingsShape } from './accounts/providerSettings';

const oneOf = <const Words extends readonly string[]>(words: Words) =>
  z.preprocess((word: string) => word.toLowerCase(), z.enum(words, `must be one of ${words.join(', ')}`));

const wholeNumber = (min: number, max: number) =>
  z.preprocess(
    (digits: string) => digits.replace(/[,_](?=\d{3})/g, ''),
    z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max),
  );

const proxy = z.union([z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const settingsShape = {
  ROLE: oneOf(['api', 'worker', 'both']).default('both'),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\/\S*$/, 'must look like postgres://user:password@host/database'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(4000),
  /** The API's address as phones reach it. Poster addresses start with it. */
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://api.example.com' })
    .transform((url) => url.replace(/\/+$/, '')),
  CONTACT_EMAIL: z.email('must be an e-mail address'),
  /** The catalogue. It has no default, so that nothing reaches the university unasked. */
  BOARDS_FILE: z.string(),
  /** Whose X-Forwarded-For is believed. */
  TRUSTED_PROXIES: z
    .string()
    .transform((list) =>
      list
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .refine((list) => z.array(proxy).safeParse(list).success, 'must list addresses, subnets, loopback or uniquelocal')
    .default(['loopback']),
  /** Requests a minute. A whole campus shares a few addresses. */
  RATE_LIMIT_PER_ACCOUNT: wholeNumber(1, 1e9).default(1200),
  RATE_LIMIT_PER_ADDRESS: wholeNumber(1, 1e9).default(60_000),
  LOG_LEVEL: oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...providerSettingsShape,
};

export type Settings = z.infer<z.ZodObject<typeof settingsShape>>;
export type Environment = Record<string, string | undefined>;

/** What each kind of work needs besides the database. */
const NEEDS = {
  api: (values: Environment) => ['PUBLIC_URL', 'CONTACT_EMAIL', ...missingProviderSettings(values)],
  collector: () => ['PUBLIC_URL', 'CONTACT_EMAIL', 'BOARDS_FILE'],
};
export type Work = keyof typeof NEEDS;
const WORK_OF_ROLE: Record<Settings['ROLE'], Work[]> = {
  api: ['api'],
  worker: ['collector'],
  both: ['api', 'collector'],
};

const withoutBlanks = (environment: Environment): Environment =>
  pickBy(
    mapValues(environment, (value) => value?.trim()),
    Boolean,
  );

/** Adds the values in `.env`, when there is one. The environment's own win. */
export const withEnvFile = (environment: Environment, file: string = '.env'): Environment => ({
  ...(existsSync(file) && parseEnv(new TextDecoder().decode(readFileSync(file)))),
  ...withoutBlanks(environment),
});

/** Names everything that is missing or wrong at once. Without `work`, the role decides what is needed. */
export const readSettings = (environment: Environment, work?: Work[]): Settings => {
  const values = withoutBlanks(environment);
  const role = settingsShape.ROLE.safeParse(values.ROLE).data ?? 'both';
  const needed = ['DATABASE_URL', ...(work ?? WORK_OF_ROLE[role]).flatMap((kind) => NEEDS[kind](values))];

  const settings: Record<string, unknown> = {};
  const faults: string[] = [];
  for (const [name, schema] of Object.entries<z.ZodType>(settingsShape)) {
    const { data, error } = schema.safeParse(values[name]);
    const fault = `${name}: ${values[name] ? error?.issues[0]?.message : 'is not set'}`;
    if (values[name] ? error : needed.includes(name)) faults.push(fault);
    else if (!error) settings[name] = data;
    else {
      // Not needed, so only using it is an error.
      Object.defineProperty(settings, name, {
        get: () => {
          throw new Error(fault);
        },
      });
    }
  }
  if (faults.length > 0) throw new Error(['Check these settings:', ...faults].join('\n  '));
  return settings as Settings;
};
