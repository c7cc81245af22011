import path from 'node:path';

import { APP_DIRECTORY } from './project';

const WORKSPACE_ROOT = path.join(APP_DIRECTORY, '../..');

const ALLOWED_PATHS = [
  /^apps\/mobile\/(index\.js$|app\.json$|src\/)/,
  /^packages\/[\w-]+\/src\//,
  /(^|\/)node_modules\/(?!msw\/|@testing-library\/)/,
  // Metro generates this module.
  /(^|\/)__prelude__$/,
];

/** Returns those of a bundle's `modulePaths` that must not ship, such as anything under dev/ or test/. */
export const findForbiddenModules = (modulePaths: string[]): string[] =>
  modulePaths
    .map((modulePath) => path.relative(WORKSPACE_ROOT, modulePath).replaceAll(path.sep, '/'))
    .filter((relativePath) => !ALLOWED_PATHS.some((pattern) => pattern.test(relativePath)));
