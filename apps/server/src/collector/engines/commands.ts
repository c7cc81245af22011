import { readFile } from 'node:fs/promises';

import { endOfKstDay, kstDay } from '@kkachi/rules';
import { pick } from 'es-toolkit';
import { z } from 'zod';

import type { OpsCommands } from '../../operations/opsCommands';
import { type BoardSource, ENGINES } from '../catalogue/catalogueSchema';
import { addressField, choiceField, explainIssue } from '../catalogue/fields';
import { loadCatalogue } from '../catalogue/loadCatalogue';
import { createEngine } from './createEngine';

const optionsSchema = z.object({
  kind: choiceField(['list', 'detail']),
  engine: choiceField(ENGINES).optional(),
  url: addressField.optional(),
  boards: z.string().optional(),
  board: z.string().trim().toLowerCase().optional(),
});

const sourceOf = async ({ engine, url, boards, board }: z.infer<typeof optionsSchema>): Promise<BoardSource> => {
  if (boards || board || engine === 'selectors') {
    if (!boards || !board) throw new Error('To read by a catalogue entry, give both --boards FILE and --board ID.');
    const entry = (await loadCatalogue(boards)).boards.find(({ id }) => id === board);
    if (!entry) throw new Error(`${boards} has no board "${board}".`);
    if (engine && engine !== entry.engine) throw new Error(`Board "${board}" uses ${entry.engine}, not ${engine}.`);
    return entry;
  }
  if (!engine || !url) throw new Error('Give --engine and --url, or --boards FILE and --board ID.');
  return { engine, sourceUrl: url };
};

const parseSavedPage = async (file: string, given: unknown): Promise<void> => {
  const { data: options, error } = optionsSchema.safeParse(given, { error: explainIssue });
  if (error) throw new Error(error.issues.map(({ path, message }) => `--${path.join()} ${message}.`).join('\n'));
  const source = await sourceOf(options);
  const engine = createEngine(source);
  // Nobody knows when the page was saved. At the day's end, any bare time on it is today's.
  const page = {
    url: options.url ?? source.sourceUrl,
    bytes: await readFile(file),
    fetchedAt: endOfKstDay(kstDay(new Date())),
  };
  const result =
    options.kind === 'list'
      ? engine.readList(page).map((post) => pick(post, ['sourceId', 'title', 'postedOn', 'pinned', 'url']))
      : engine.readDetail(page);
  console.log(JSON.stringify(result, null, 2));
};

export const parseCommand: OpsCommands = (program) => {
  program
    .command('parse')
    .description('print what the collector reads from a saved page')
    .argument('<file>', 'the saved page')
    .requiredOption('--kind <kind>', 'list or detail')
    .option('--engine <engine>', ENGINES.join(', '))
    .option('--url <url>', 'the address that the page was saved from')
    .option('--boards <file>', 'a catalogue to take the engine and selectors from')
    .option('--board <id>', 'the entry in that catalogue')
    .action(parseSavedPage);
};
