import { join } from 'node:path';

import { createServer } from 'vite';

import type { WebApp } from './startDevStack';

/** The app from its source, reloaded as it is edited. */
export const liveWebApp: WebApp = async (server) => {
  const vite = await createServer({
    configFile: join(import.meta.dirname, '../vite.config.ts'),
    server: { middlewareMode: true, hmr: { server } },
  });
  return { handler: vite.middlewares, close: () => vite.close() };
};
