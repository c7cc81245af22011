import type { ServerPorts } from '@kkachi/server/ports.ts';
import type { Environment } from '@kkachi/server/settings.ts';
import { loopbackPolicy } from '@kkachi/server/test/support/loopbackPolicy.ts';
import cors from 'cors';
import type { RequestHandler } from 'express';

import { createStandInProviders } from '../providers';
import { type DevSettings, HOST, urlAt } from './devSettings';

type ServerWiring = { environment: Environment; ports: ServerPorts; providerRouter: RequestHandler };

export const PROVIDERS_PATH = '/providers';

/** The settings and ports that dev hands the real server. */
export const wireServer = async (settings: DevSettings, boardsFile: string): Promise<ServerWiring> => {
  const providers = await createStandInProviders();
  const devUrl = urlAt(settings.webPort);
  return {
    providerRouter: providers.router,
    environment: {
      ...providers.environment,
      DATABASE_URL: settings.databaseUrl,
      HOST,
      PORT: String(settings.apiPort),
      PUBLIC_URL: urlAt(settings.apiPort),
      CONTACT_EMAIL: 'kkachi@example.com',
      BOARDS_FILE: boardsFile,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    },
    ports: {
      now: () => new Date(),
      providerEndpoints: providers.endpointsAt(devUrl + PROVIDERS_PATH),
      fetchPolicy: loopbackPolicy,
      middleware: [
        cors({ origin: [devUrl, `http://localhost:${settings.webPort}`], exposedHeaders: '*', maxAge: 600 }),
      ],
    },
  };
};
