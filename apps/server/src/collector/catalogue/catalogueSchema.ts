import { BOARD_CATEGORIES, boardIdSchema, textSchema } from '@kkachi/api';
import { z } from 'zod';

const name = textSchema.trim().min(1);
const address = z.url({ protocol: /^https?$/ });

const selectorsSchema = z.strictObject({
  row: name,
  title: name,
  date: name,
  pinned: name.optional(),
  empty: name.optional(),
  idPattern: name,
  pageUrl: name.optional(),
  detail: z.strictObject({ title: name, date: name.optional(), body: name, attachments: name.optional() }).optional(),
});

const board = z.strictObject({
  id: boardIdSchema,
  name,
  nameEn: name.optional(),
  parentName: name.optional(),
  parentNameEn: name.optional(),
  category: z.enum(BOARD_CATEGORIES),
  sourceUrl: address,
  active: z.boolean().default(true),
  suggested: z.boolean().default(false),
  graduate: z.boolean().default(false),
});

const entrySchema = z.discriminatedUnion('engine', [
  board.extend({ engine: z.enum(['k2web', 'rss', 'pyxis']) }),
  board.extend({ engine: z.literal('selectors'), selectors: selectorsSchema }),
]);

export const catalogueSchema = z.strictObject({
  university: z.strictObject({ name, nameEn: name.optional() }),
  boards: z.array(entrySchema),
});

export type CatalogueEntry = z.infer<typeof entrySchema>;
export type Catalogue = z.infer<typeof catalogueSchema>;
