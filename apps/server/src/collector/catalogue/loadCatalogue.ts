import { readFile } from 'node:fs/promises';

import { decodeBuffer } from 'encoding-sniffer';
import { parse } from 'yaml';
import type { z } from 'zod';

import { type Catalogue, catalogueSchema } from './catalogueSchema';
import { explainIssue, writtenField } from './fields';

const describeIssue = ({ path, message }: z.core.$ZodIssue, written: unknown): string => {
  const [, index, ...field] = path;
  if (typeof index !== 'number') return `${path.join('.') || 'the file'} ${message}`;
  const entry = (writtenField(written, 'boards') as unknown[])[index];
  const label = writtenField(entry, 'id') || writtenField(entry, 'name');
  return `entry ${index + 1}${label ? ` (${label})` : ''}: ${field.join('.') || 'it'} ${message}`;
};

const readYaml = async (path: string): Promise<unknown> => {
  const text = decodeBuffer(await readFile(path), { userEncoding: 'utf-8' });
  if (text.includes('\ufffd')) throw new Error('it is not saved as UTF-8');
  // Text pasted from a web page brings spaces that YAML does not count as such.
  const plain = text.replace(/\p{Space_Separator}/gu, ' ').replace(/\r\n?/g, '\n');
  // Every value stays text, so that an id such as 007 or a name such as "no" is read as it was typed.
  return parse(plain, { schema: 'failsafe', customTags: ['null'], merge: true }) ?? {};
};

/** Reads the whole catalogue, or throws an error that names each faulty entry and its cause. */
export const loadCatalogue = async (path: string): Promise<Catalogue> => {
  const refuse = (causes: string[]): never => {
    throw new Error([`Check the catalogue ${path}:`, ...causes].join('\n- '));
  };
  const written = await readYaml(path).catch((error: Error) => refuse([error.message]));
  const result = catalogueSchema.safeParse(written, { error: explainIssue });
  return result.success ? result.data : refuse(result.error.issues.map((issue) => describeIssue(issue, written)));
};
