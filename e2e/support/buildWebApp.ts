import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildWebApp } from '@kkachi/dev/stack/webApps.ts';

export default async () => {
  // React gives its warnings only in a development build.
  process.env.NODE_ENV = 'development';
  const folder = (process.env.BUILT_WEB_APP = await mkdtemp(join(tmpdir(), 'kkachi-web-')));
  await buildWebApp(folder, 'development');
  return () => rm(folder, { recursive: true });
};
