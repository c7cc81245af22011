import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Context } from '@kkachi/server/context.ts';
import { type Environment, readSettings } from '@kkachi/server/settings.ts';
import { startServer } from '@kkachi/server/startServer.ts';
import cors from 'cors';
import express, { type RequestHandler } from 'express';

import type { Campus } from '../campus/campus';
import { CAMPUS_PATHS, campusSite } from '../campus/campusSite';
import { writeCatalogue } from '../campus/catalogue';
import { PANEL_PATH } from '../panel/contract';
import { createPanelRouter } from '../panel/panelRouter';
import { type DevSettings, urlAt } from './devSettings';
import { close, findPort, listen } from './listen';
import { createOutages, type Outages } from './outages';
import { PROVIDERS_PATH, wireServer } from './serverWiring';

export type WebApp = (server: Server) => Promise<{ handler: RequestHandler; close?: () => Promise<void> }>;

type StackOptions = DevSettings & {
  campus: Campus;
  /** A catalogue to collect in place of the campus's. */
  boardsFile?: string;
  webApp?: WebApp;
  now?: () => Date;
  environment?: Environment;
};

export type DevStack = {
  apiUrl: string;
  /** Serves the app, the campus, the stand-in providers and the panel's actions. */
  devUrl: string;
  context: Context;
  campus: Campus;
  outages: Outages;
  stop: () => Promise<void>;
};

/** The real API and worker, with everything that they would reach on the internet served from this process. */
export const startDevStack = async (options: StackOptions): Promise<DevStack> => {
  const { campus, databaseUrl, now = () => new Date() } = options;
  const cleanups: (() => Promise<void> | undefined)[] = [];
  const stop = async (): Promise<void> => {
    while (cleanups.length > 0) await cleanups.pop()!();
  };

  try {
    const site = express();
    const siteServer = createServer(site);
    const webPort = await listen(siteServer, options.webPort, 'WEB_PORT');
    cleanups.push(() => close(siteServer));
    const apiPort = await findPort(options.apiPort, 'PORT');
    const [apiUrl, devUrl] = [urlAt(apiPort), urlAt(webPort)];

    const folder = await mkdtemp(join(tmpdir(), 'kkachi-'));
    cleanups.push(() => rm(folder, { recursive: true }));
    const campusFile = join(folder, 'boards.yaml');
    writeCatalogue(campusFile, campus.boards, devUrl);

    const outages = createOutages();
    const wiring = await wireServer({ databaseUrl, apiPort, webPort }, options.boardsFile ?? campusFile);
    site.use(CAMPUS_PATHS, outages.gate, cors()).use(campusSite(campus, now));
    site.use(PROVIDERS_PATH, wiring.providerRouter);

    const webApp = await options.webApp?.(siteServer);
    cleanups.push(() => webApp?.close?.());
    const server = await startServer(readSettings({ ...wiring.environment, ...options.environment }), {
      ...wiring.ports,
      now,
      middleware: [outages.gate, ...wiring.ports.middleware],
    });
    cleanups.push(server.stop);

    const stack = { apiUrl, devUrl, context: server.context, campus, outages, stop };
    site.use(PANEL_PATH, createPanelRouter(stack));
    site.get('/addresses.json', (_request, response) => response.json({ apiUrl }));
    site.get('/favicon.ico', (_request, response) => response.sendStatus(204));
    if (webApp) site.use(webApp.handler);
    return stack;
  } catch (error) {
    await stop();
    throw error;
  }
};
