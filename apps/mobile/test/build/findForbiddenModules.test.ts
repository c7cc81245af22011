import path from 'node:path';

import { findForbiddenModules } from '../../scripts/findForbiddenModules';

const toAbsolutePath = (relativePath) => path.join(__dirname, '../../../..', relativePath);

test.each([
  'apps/mobile/index.js',
  'apps/mobile/src/main.tsx',
  'packages/api/src/client.ts',
  'node_modules/zod/index.js',
])('allows %s in a bundle', (modulePath) => {
  expect(findForbiddenModules([toAbsolutePath(modulePath)])).toEqual([]);
});

test.each([
  'dev/logins/createTestLogins.tsx',
  'apps/mobile/test/mockApi/index.ts',
  'packages/api/test/client.test.ts',
  'apps/server/src/settings.ts',
  'node_modules/msw/lib/core/index.js',
])('forbids %s in a bundle', (modulePath) => {
  expect(findForbiddenModules([toAbsolutePath(modulePath)])).toEqual([modulePath]);
});
