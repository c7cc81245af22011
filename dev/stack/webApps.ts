import { join } from 'node:path';

import { build, createServer } from 'vite';

import type { WebApp } from './startDevStack';

const configFile = join(import.meta.dirname, '../vite.config.ts');

/** The app from its source, reloaded as it is edited. */
export const liveWebApp: WebApp = async (server) => {
  const vite = await createServer({ configFile, server: { middlewareMode: true, ws: { server } } });
  return { handler: vite.middlewares, close: () => vite.close() };
};

export const buildWebApp = async (outDir: string, mode: 'development' | 'production'): Promise<void> => {
  await build({ configFile, mode, build: { outDir, emptyOutDir: true } });
};
