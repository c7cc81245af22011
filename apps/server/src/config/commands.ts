import type { OpsCommands } from '../operations/opsCommands';
import { readMinVersions, setMinVersions } from './minVersions';

export const configCommands: OpsCommands = (program, withContext) => {
  program
    .command('min-version')
    .description('show or set the oldest app version that may run; 0.0.0 lets every version in')
    .argument('[version]', 'the minimum for both platforms')
    .option('--ios <version>', 'the minimum for iOS')
    .option('--android <version>', 'the minimum for Android')
    .action((both: string | undefined, { ios = both, android = both }: { ios?: string; android?: string }) =>
      withContext(async ({ db }) => {
        await setMinVersions(db, { ios, android });
        const { minVersionIos, minVersionAndroid } = await readMinVersions(db);
        console.log(`iOS ${minVersionIos}\nAndroid ${minVersionAndroid}`);
      }),
    );
};
