import closeWithGrace from 'close-with-grace';

import { createCampus } from './campus/campus';
import { openSampleCampus } from './campus/sample/openSampleCampus';
import { seedSampleAccount } from './campus/sample/sampleAccount';
import { readBoardsOption } from './stack/boardsOption';
import { selectCatalogueDatabase } from './stack/catalogueDatabase';
import { createDatabaseIfMissing } from './stack/devDatabase';
import { openDevNotes } from './stack/devNotes';
import { readDevSettings } from './stack/devSettings';
import { seedReturningLogin, subscribeToAllBoards } from './stack/returningLogin';
import { startDevStack } from './stack/startDevStack';
import { exitOnProblem } from './stack/startupProblem';
import { liveWebApp } from './stack/webApps';

const SHUTDOWN_TIMEOUT_MS = 5000;

const runDevServer = async (): Promise<void> => {
  const settings = readDevSettings();
  const boardsFile = await readBoardsOption();
  await createDatabaseIfMissing(settings.databaseUrl);
  const databaseUrl = await selectCatalogueDatabase(settings.databaseUrl, { boardsFile });
  const notes = await openDevNotes(databaseUrl);
  const campus = boardsFile ? createCampus({ now: () => new Date() }) : await openSampleCampus(notes);

  const stack = await startDevStack({ ...settings, databaseUrl, boardsFile, campus, webApp: liveWebApp });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) console.error(err);
    await stack.stop();
  });
  await seedReturningLogin(stack, notes, boardsFile ? subscribeToAllBoards : seedSampleAccount);

  const databaseName = new URL(databaseUrl).pathname.slice(1);
  console.log(`Kkachi is at ${stack.devUrl} (API: ${stack.apiUrl}, database: ${databaseName}). Ctrl-C stops it.`);
};

await runDevServer().catch(exitOnProblem);
