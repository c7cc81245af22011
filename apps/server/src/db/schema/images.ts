import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { bytes } from '../columns';

export const images = pgTable('images', {
  /** The hex SHA-256 of the original. */
  id: text().primaryKey(),
  contentType: text().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  thumbnail: bytes().notNull(),
  /** Kept only when a phone cannot load the source's own address. */
  original: bytes(),
});

/** What an announcement keeps of each of its images, so that a feed page needs no join. */
export type StoredPoster = {
  imageId: string;
  sourceUrl: string;
  /** Whether `images.original` holds a copy. */
  copied: boolean;
  width: number;
  height: number;
  /** What OCR read, or null until it has run. */
  text: string | null;
  /** The deadline that separate readings agreed on, as `YYYY-MM-DD`. */
  confirmedDay?: string | null;
};
