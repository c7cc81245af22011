import { readFile } from 'node:fs/promises';

import { parseTypedDate } from '../collector/extraction/parseTypedDate';
import { surePosterDeadline } from '../collector/extraction/posterDeadline';
import type { OpsCommands } from '../operations/opsCommands';
import { createPosterReader } from './posterReader';

const readFiles = async (files: string[], { posted }: { posted: string }): Promise<void> => {
  const postedOn = parseTypedDate(posted).day;
  const reader = createPosterReader();
  const failures: string[] = [];
  for (const file of files) {
    const outcome = await readFile(file)
      .then((image) => reader.read(image, postedOn))
      .catch((error: Error) => ({ failure: error.message }));
    if ('failure' in outcome) {
      failures.push(`Cannot read ${file}: ${outcome.failure}`);
      continue;
    }
    const deadline = surePosterDeadline(outcome, postedOn)?.day ?? null;
    console.log(JSON.stringify({ file, text: outcome.text, deadline }));
  }
  reader.rest();
  if (failures.length > 0) throw new Error(failures.join('\n'));
};

export const ocrCommands: OpsCommands = (program) => {
  program
    .command('read-poster')
    .description('print a JSON line {file, text, deadline} for each image, with no database')
    .argument('<file...>')
    .requiredOption('--posted <date>', 'the day of posting, which settles a missing year')
    .action(readFiles);
};
