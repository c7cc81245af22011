import { BOARD_CATEGORIES, boardIdSchema } from '@kkachi/api';
import { z } from 'zod';

import { addressField, choiceField, flagField, mapping, textField, withKeys } from './fields';
import { selectorsSchema } from './selectorsSchema';

export const ENGINES = ['k2web', 'rss', 'pyxis', 'selectors'] as const;

const listing = z.strictObject({
  id: boardIdSchema,
  name: textField,
  nameEn: textField.optional(),
  parentName: textField.optional(),
  parentNameEn: textField.optional(),
  category: choiceField(BOARD_CATEGORIES),
  active: flagField.default(true),
  suggested: flagField.default(false),
  graduate: flagField.default(false),
});

const board = listing.extend({ sourceUrl: addressField });

const entryByEngine = z.discriminatedUnion('engine', [
  board.extend({ engine: z.enum(['k2web', 'rss']) }),
  board.extend({ engine: z.literal('pyxis'), apiUrl: addressField.optional() }),
  board.extend({ engine: z.literal('selectors'), selectors: selectorsSchema }),
]);

const entrySchema = withKeys(
  entryByEngine.options.flatMap((option) => Object.keys(option.shape)),
  z
    .looseObject({ engine: choiceField(ENGINES) })
    .transform((entry): unknown => entry)
    .pipe(entryByEngine),
);

export const catalogueSchema = mapping({
  university: mapping({ name: textField, nameEn: textField.optional() }),
  boards: z.array(entrySchema).superRefine((entries, context) => {
    for (const [index, { id }] of entries.entries()) {
      const first = entries.findIndex((entry) => entry.id === id);
      if (first < index)
        context.addIssue({ code: 'custom', path: [index, 'id'], message: `is taken by entry ${first + 1}` });
    }
  }),
});

export type Catalogue = z.infer<typeof catalogueSchema>;
export type CatalogueEntry = z.infer<typeof entrySchema>;

type SourceOf<Entry> = Entry extends unknown ? Omit<Entry, keyof typeof listing.shape> : never;
/** The part of an entry that says where the board is and how to read it. */
export type BoardSource = SourceOf<CatalogueEntry>;
