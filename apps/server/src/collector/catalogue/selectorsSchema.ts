import { load } from 'cheerio';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { mapping, textField } from './fields';

const blankPage = load('')('html');

const selector = textField.refine((written) => !attempt(() => blankPage.find(written))[0], {
  error: ({ input }) => `is not a CSS selector: "${input}"`,
});

// With an empty alternative a pattern always matches, and the match has a slot for each of its groups.
const groupsIn = (pattern: string): number => (attempt(() => new RegExp(`|${pattern}`).exec(''))[1]?.length ?? 1) - 1;

export const selectorsSchema = mapping({
  row: selector,
  title: selector,
  date: selector,
  link: selector.optional(),
  pinned: selector.optional(),
  ignore: selector.optional(),
  empty: selector.optional(),
  idPattern: textField
    .refine((pattern) => groupsIn(pattern) === 1, 'must be a regular expression with one (group) around the id')
    .optional(),
  postUrl: textField.includes('{id}', 'must hold {id}').optional(),
  pageParameter: textField.optional(),
  offsetStep: textField
    .regex(/^[1-9]\d*$/, 'must be a whole number above 0')
    .transform(Number)
    .optional(),
  detail: mapping({
    title: selector,
    body: selector,
    date: selector.optional(),
    attachments: selector.optional(),
    removed: selector.optional(),
  }).optional(),
});

export type Selectors = z.infer<typeof selectorsSchema>;
