import type { z } from 'zod';

/** The version of everything that the app keeps on the device. Raising it needs a migration in `decodeStored`. */
const FORMAT_VERSION = 1;

export const encodeStored = (value: unknown): string => JSON.stringify({ version: FORMAT_VERSION, value });

/** Undefined for anything missing, damaged or of another version. */
export const decodeStored = <Value>(schema: z.ZodType<Value>, text: string | null | undefined): Value | undefined => {
  try {
    const { version, value } = JSON.parse(text ?? '') as { version: unknown; value: unknown };
    return version === FORMAT_VERSION ? schema.parse(value) : undefined;
  } catch {
    return undefined;
  }
};
