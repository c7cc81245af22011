import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runOps } from '@kkachi/server/operations/runOps.ts';

import { writeCatalogue } from './campus/catalogue';
import { sampleBoards } from './campus/sample/boards';
import { readLastCatalogue, selectCatalogueDatabase } from './stack/catalogueDatabase';
import { createDatabaseIfMissing } from './stack/devDatabase';
import { readDevSettings, urlAt } from './stack/devSettings';
import { wireServer } from './stack/serverWiring';
import { exitOnProblem } from './stack/startupProblem';

/** Runs `ops` against the database and catalogue that `npm run dev` last used. */
const runDevOps = async (): Promise<void> => {
  const settings = readDevSettings();
  await createDatabaseIfMissing(settings.databaseUrl);
  const { boardsFile } = await readLastCatalogue(settings.databaseUrl);
  const databaseUrl = await selectCatalogueDatabase(settings.databaseUrl, { boardsFile });

  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'kkachi-'));
  process.once('exit', () => rmSync(temporaryDirectory, { recursive: true }));
  const sampleFile = join(temporaryDirectory, 'boards.yaml');
  writeCatalogue(sampleFile, sampleBoards, urlAt(settings.webPort));

  const { environment, ports } = await wireServer({ ...settings, databaseUrl }, boardsFile ?? sampleFile);
  await runOps({ environment, ports, argv: process.argv });
};

await runDevOps().catch(exitOnProblem);
