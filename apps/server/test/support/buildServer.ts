import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { once } from 'es-toolkit';

const PACKAGE_DIRECTORY = join(import.meta.dirname, '../..');

/** Runs the production build, once per process, and returns the paths of its entry points. */
export const buildServer = once(() => {
  execFileSync(process.execPath, ['--import=tsx', 'build.ts'], { cwd: PACKAGE_DIRECTORY });
  return { main: join(PACKAGE_DIRECTORY, 'dist/main.js'), ops: join(PACKAGE_DIRECTORY, 'dist/ops.js') };
});
