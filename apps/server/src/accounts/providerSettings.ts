import { createPrivateKey } from 'node:crypto';

import { type Provider, PROVIDERS } from '@kkachi/api';
import { z } from 'zod';

const text = z.string().trim().min(1);

const signingKey = text.transform((pem, context) => {
  try {
    // A one-line setting spells the file's line ends as \n.
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    if (key.asymmetricKeyDetails?.namedCurve === 'prime256v1') return key;
  } catch {
    // Reported below, without OpenSSL's wording.
  }
  context.addIssue("must be the text of Apple's .p8 key file");
  return z.NEVER;
});

const keySchemas = {
  kakao: z.object({
    KAKAO_APP_ID: text.regex(/^\d+$/, "must be the app's numeric id, not one of its keys"),
    KAKAO_ADMIN_KEY: text,
  }),
  naver: z.object({ NAVER_CLIENT_ID: text, NAVER_CLIENT_SECRET: text }),
  google: z.object({ GOOGLE_WEB_CLIENT_ID: text }),
  apple: z.object({
    APPLE_BUNDLE_ID: text,
    APPLE_SERVICES_ID: text,
    APPLE_REDIRECT_URI: z.url(),
    APPLE_TEAM_ID: text,
    APPLE_KEY_ID: text,
    APPLE_PRIVATE_KEY: signingKey,
  }),
};

export const providerSettingsShape = {
  ...keySchemas.kakao.partial().shape,
  ...keySchemas.naver.partial().shape,
  ...keySchemas.google.partial().shape,
  ...keySchemas.apple.partial().shape,
};

export type ProviderKeys<Name extends Provider> = z.infer<(typeof keySchemas)[Name]>;

const keyNames = (provider: Provider): string[] => Object.keys(keySchemas[provider].shape);

export const hasKeysFor = <Name extends Provider>(
  provider: Name,
  settings: Record<string, unknown>,
): settings is ProviderKeys<Name> => keyNames(provider).every((name) => settings[name] !== undefined);

/** A provider takes all of its settings or none. Answers with the names that a half-set provider lacks. */
export const missingProviderSettings = (settings: Record<string, unknown>): string[] =>
  PROVIDERS.map(keyNames)
    .filter((names) => names.some((name) => settings[name]))
    .flatMap((names) => names.filter((name) => !settings[name]));
