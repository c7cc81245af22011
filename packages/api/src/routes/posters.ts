import { z } from 'zod';

/** A thumbnail is at most this many times as tall as it is wide. That of a taller poster shows its top. */
export const THUMBNAIL_MAX_TALLNESS = 1.5;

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

/** The raster formats that both systems show and keep in an album. */
const POSTER_FORMATS = [
  { extension: 'jpg', contentType: 'image/jpeg', signature: /^\xff\xd8\xff/ },
  { extension: 'png', contentType: 'image/png', signature: /^\x89PNG\r\n/ },
  { extension: 'gif', contentType: 'image/gif', signature: /^GIF8[79]a/ },
  { extension: 'webp', contentType: 'image/webp', signature: /^RIFF[^]{4}WEBP/ },
];
export type PosterFormat = { extension: string; contentType: string };

export const POSTER_SIGNATURE_BYTES = 12;

/** Goes by a file's first bytes, since its name and its server's word are often wrong. */
export const posterFormatOf = (bytes: Uint8Array): PosterFormat | undefined => {
  const start = String.fromCharCode(...bytes.subarray(0, POSTER_SIGNATURE_BYTES));
  return POSTER_FORMATS.find(({ signature }) => signature.test(start));
};
