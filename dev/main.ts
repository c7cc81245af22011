import closeWithGrace from 'close-with-grace';

import { openSampleCampus } from './campus/sample/openSampleCampus';
import { enrolReturningStudent } from './campus/sample/returningStudent';
import { createDatabaseIfMissing, openDevNotes } from './stack/devDatabase';
import { readDevSettings } from './stack/devSettings';
import { startDevStack } from './stack/startDevStack';
import { exitOnProblem } from './stack/startupProblem';
import { liveWebApp } from './stack/webApps';

const run = async (): Promise<void> => {
  const settings = readDevSettings();
  await createDatabaseIfMissing(settings.databaseUrl);
  const notes = await openDevNotes(settings.databaseUrl);
  const stack = await startDevStack({ ...settings, campus: await openSampleCampus(notes), webApp: liveWebApp });
  closeWithGrace({ delay: 5000 }, async ({ err }) => {
    if (err) console.error(err);
    await stack.stop();
  });
  await enrolReturningStudent(stack, notes);
  console.log(`Kkachi is at ${stack.devUrl} (API: ${stack.apiUrl}). Ctrl-C stops it.`);
};

await run().catch(exitOnProblem);
