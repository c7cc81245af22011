import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { bytes } from '../columns';

export const images = pgTable('images', {
  /** The hex SHA-256 of the original. */
  id: text().primaryKey(),
  contentType: text().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  sliceHeights: integer().array().notNull().default([]),
  thumbnail: bytes().notNull(),
  /** Kept only when a phone cannot load the source's own address. */
  original: bytes(),
});

export const imageSlices = pgTable(
  'image_slices',
  {
    imageId: text()
      .notNull()
      .references(() => images.id, { onDelete: 'cascade' }),
    /** From 0, at the top. */
    position: integer().notNull(),
    content: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.imageId, table.position] })],
);

/** Addresses whose image is no poster, such as a board's icons, so that no later post fetches them again. */
export const ignoredImages = pgTable('ignored_images', { addressHash: text().primaryKey() });

/** What an announcement keeps of each of its images, so that a feed page needs no join. */
export type StoredPoster = {
  imageId: string;
  /** Empty for an image that was pasted into the post. */
  sourceUrl: string;
  /** Whether `images.original` holds a copy. */
  copied: boolean;
  width: number;
  height: number;
  /** In pixels, for a poster that is tall enough to have slices. */
  sliceHeights?: number[];
  /** What OCR read, or null until it has run. */
  text: string | null;
  /** The deadline that separate readings agreed on, as `YYYY-MM-DD`. */
  confirmedDay?: string | null;
};
