import { filetypemime } from 'magic-bytes.js';
import { z } from 'zod';

/** A thumbnail is at most this many times as tall as it is wide. That of a taller poster shows its top. */
export const THUMBNAIL_MAX_TALLNESS = 1.5;

/** In pixels. Android blurs an image with a longer side. */
export const SLICE_MAX_SIDE = 2048;

/** Every address loads as it is, with no token. */
export const posterSchema = z.object({
  url: z.string(),
  thumbnailUrl: z.string(),
  width: z.int(),
  height: z.int(),
  /** A tall poster from top to bottom, in pieces of one width that Android draws sharply. Empty for any other. */
  slices: z.array(z.object({ url: z.string(), height: z.int() })),
  /** What OCR read from it. */
  text: z.string().nullable(),
});
export type Poster = z.infer<typeof posterSchema>;

type PosterFormat = { extension: string; contentType: string };

/** The raster formats that both systems show and keep in an album. */
const POSTER_FORMATS: PosterFormat[] = [
  { extension: 'jpg', contentType: 'image/jpeg' },
  { extension: 'png', contentType: 'image/png' },
  { extension: 'gif', contentType: 'image/gif' },
  { extension: 'webp', contentType: 'image/webp' },
];

export const POSTER_SIGNATURE_BYTES = 16;

/** Goes by a file's first bytes, since its name and its server's word are often wrong. */
export const posterFormatOf = (bytes: Uint8Array): PosterFormat | undefined => {
  const contentTypes = filetypemime(bytes.subarray(0, POSTER_SIGNATURE_BYTES));
  return POSTER_FORMATS.find(({ contentType }) => contentTypes.includes(contentType));
};
