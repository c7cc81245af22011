import { z } from 'zod';

/** Every address loads as it is, with no token. */
export const posterSchema = z.object({
  url: z.string(),
  thumbnailUrl: z.string(),
  width: z.int(),
  height: z.int(),
  /** A tall poster from top to bottom, in pieces that Android draws sharply. Empty for any other. */
  slices: z.array(z.object({ url: z.string(), height: z.int() })),
  /** What OCR read from it. */
  text: z.string().nullable(),
});
export type Poster = z.infer<typeof posterSchema>;
