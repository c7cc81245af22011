import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import { cleanLine } from '../engines/text/cleanText';

export const textField = z.string().overwrite(cleanLine).min(1, 'is empty');

export const addressField = textField.pipe(
  z.url({
    normalize: true,
    protocol: /^https?$/,
    error: ({ input }) => `must be an http:// or https:// address, not "${input}"`,
  }),
);

export const flagField = textField.pipe(z.stringbool({ error: 'must be true or false' }));

export const choiceField = <const Choice extends string>(choices: readonly Choice[]): z.ZodType<Choice> =>
  textField.toLowerCase().pipe(z.enum(choices));

const spelling = (key: string): string => key.toLowerCase().replace(/[\s_-]/g, '');

/** What a mapping that has not been checked holds under any spelling of `name`. */
export const writtenField = (written: unknown, name: string): unknown =>
  Object.entries(written ?? {}).find(([key]) => spelling(key) === spelling(name))?.[1];

/** Lets the keys `names` be typed in any case or spacing. A key left blank counts as absent. */
export const withKeys = <Schema extends z.ZodType>(names: string[], schema: Schema): z.ZodType<z.output<Schema>> =>
  z.preprocess((written, context) => {
    if (!isPlainObject(written)) return written;
    const fields = new Map<string, unknown>();
    for (const [key, value] of Object.entries(written)) {
      const name = names.find((known) => spelling(known) === spelling(key)) ?? key;
      if (fields.has(name)) context.addIssue({ code: 'custom', path: [name], message: 'is given twice' });
      if (value) fields.set(name, value);
    }
    return Object.fromEntries(fields);
  }, schema);

export const mapping = <Shape extends z.ZodRawShape>(shape: Shape): z.ZodType<z.output<z.ZodObject<Shape>>> =>
  withKeys(Object.keys(shape), z.strictObject(shape));

const SHAPES: Record<string, string> = {
  string: 'text (put it in quotes)',
  array: 'a list',
  object: 'a set of "key: value" lines',
};

/** Words an issue so that it reads on from the field's name. */
export const explainIssue: z.core.$ZodErrorMap = (issue) => {
  switch (issue.code) {
    case 'invalid_type':
      return issue.input ? `must be ${SHAPES[issue.expected] ?? issue.expected}` : 'is missing';
    case 'invalid_value':
      return `must be one of ${issue.values.join(', ')}, not "${issue.input}"`;
    case 'unrecognized_keys':
      return `has no use for ${issue.keys.map((key) => `"${key}"`).join(', ')}`;
  }
};
