import { pgTable, text } from 'drizzle-orm/pg-core';

import { bytes } from '../columns';
import { images } from './images';

/** One for each image, however many announcements show it. */
export const posterReadings = pgTable('poster_readings', {
  imageId: text()
    .primaryKey()
    .references(() => images.id, { onDelete: 'cascade' }),
  /** The image as it was downloaded, kept only until it has been read. */
  unread: bytes(),
  text: text().notNull().default(''),
  confirmedDay: text(),
});
