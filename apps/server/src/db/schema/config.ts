import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text } from 'drizzle-orm/pg-core';

export const appConfig = pgTable(
  'app_config',
  {
    onlyRow: boolean().primaryKey().default(true),
    minVersionIos: text().notNull().default('0.0.0'),
    minVersionAndroid: text().notNull().default('0.0.0'),
  },
  (table) => [check('app_config_only_row', sql`${table.onlyRow}`)],
);
