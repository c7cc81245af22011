import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { APP_DIRECTORY, exitOnErrors, type Platform } from './project';

type SettingValues = Record<string, string>;

// react-native-config selects the file by the same variable.
const SETTINGS_FILE = path.resolve(APP_DIRECTORY, process.env.ENVFILE || '.env');

// Mirrors react-native-config's parsers, which, unlike dotenv, keep a trailing "# comment" as part of the value.
const ASSIGNMENT = /^(?:export +)?(\w+)[ \t]*=[ \t]*['"]?(.*?)['"]?[ \t]*$/gm;

const textSchema = z
  .string('is not set')
  .regex(/^\S+$/, { error: 'must not contain a space or a comment', abort: true });
const positiveIntegerSchema = textSchema.regex(/^[1-9]\d*$/, 'must be a positive integer');
const httpsUrlSchema = textSchema.refine(
  (value) => /^https:\/\//i.test(value) && URL.canParse(value),
  'must be an https:// URL',
);

const commonSchema = z.object({
  API_URL: httpsUrlSchema,
  BUILD_NUMBER: positiveIntegerSchema,
  KAKAO_NATIVE_APP_KEY: textSchema,
  NAVER_CLIENT_ID: textSchema,
  NAVER_CLIENT_SECRET: textSchema,
  GOOGLE_WEB_CLIENT_ID: textSchema,
});

const schemas = {
  // The bundles alone are also built on a fresh clone, which has no settings file.
  bundles: z.object({ API_URL: httpsUrlSchema.optional() }),
  ios: commonSchema.extend({
    APPLE_TEAM_ID: textSchema,
    APP_STORE_ID: positiveIntegerSchema,
    GOOGLE_IOS_CLIENT_ID: textSchema,
    GOOGLE_IOS_URL_SCHEME: textSchema.startsWith(
      'com.googleusercontent.apps.',
      'must start with com.googleusercontent.apps.',
    ),
  }),
  android: commonSchema.extend({ APPLE_SERVICES_ID: textSchema, APPLE_REDIRECT_URI: httpsUrlSchema }),
};

type ReleaseTarget = Platform | 'bundles';

/** A blank value counts as unset. */
const parseSettingsFile = (text: string): SettingValues => {
  const values: SettingValues = {};
  for (const [, name, value] of text.matchAll(ASSIGNMENT)) {
    if (value) values[name!] = value;
    else delete values[name!];
  }
  return values;
};

export const findSettingsErrors = (fileText: string, target: ReleaseTarget): string[] => {
  const { error } = schemas[target].safeParse(parseSettingsFile(fileText));
  return error?.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`) ?? [];
};

/** Prints every invalid setting and exits with code 1, if there is one. */
export const exitOnInvalidSettings = (target: ReleaseTarget): void => {
  const fileText = existsSync(SETTINGS_FILE) ? readFileSync(SETTINGS_FILE, 'utf8') : '';
  exitOnErrors(`${SETTINGS_FILE} is not valid for a release build`, findSettingsErrors(fileText, target));
};
