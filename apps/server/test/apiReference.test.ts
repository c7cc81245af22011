import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { API_REFERENCE_FILE, renderApiReference } from '../scripts/apiReference';

test('the API reference is current', async () => {
  const page = await readFile(API_REFERENCE_FILE, 'utf8');
  expect(page, 'Run `npm run docs -w @kkachi/server`').toBe(await renderApiReference());
});
