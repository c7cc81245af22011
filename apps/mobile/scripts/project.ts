import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const APP_DIRECTORY = path.join(__dirname, '..');
export const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');

export const getBundlePath = (platform: Platform): string => path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');

/** Does nothing when `errors` is empty. Xcode shows an output line as a build error if it starts with "error:". */
export const exitOnErrors = (summary: string, errors: string[]): void => {
  if (errors.length === 0) return;
  console.error([`error: ${summary}:`, ...errors].join('\n  '));
  process.exit(1);
};
