import { readFile } from 'node:fs/promises';

import { parse } from 'yaml';
import { z } from 'zod';

import { type Catalogue, catalogueSchema } from './catalogueSchema';

export const loadCatalogue = async (path: string): Promise<Catalogue> => {
  const result = catalogueSchema.safeParse(parse(await readFile(path, 'utf8')));
  if (result.error) throw new Error(`Check the catalogue ${path}:\n${z.prettifyError(result.error)}`);
  return result.data;
};
