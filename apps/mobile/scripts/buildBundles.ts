import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { findForbiddenModules } from './findForbiddenModules';
import { APP_DIRECTORY, exitOnErrors, getBundlePath, OUTPUT_DIRECTORY, PLATFORMS } from './project';
import { exitOnInvalidSettings } from './releaseSettings';

exitOnInvalidSettings('bundles');
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

for (const platform of PLATFORMS) {
  const bundlePath = getBundlePath(platform);
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { cwd: APP_DIRECTORY, stdio: 'inherit' },
  );

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  exitOnErrors(`The ${platform} bundle contains modules that must not ship`, findForbiddenModules(sources));
}
