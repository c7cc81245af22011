import { localDatabaseUrl } from '@kkachi/server/test/support/databases.ts';
import { z } from 'zod';

import { StartupProblem } from './startupProblem';

export type DevSettings = { databaseUrl: string; apiPort: number; webPort: number };

export const HOST = '127.0.0.1';

export const urlAt = (port: number): string => `http://${HOST}:${port}`;

const readPort = (name: string, usual: number): number => {
  const port = z.coerce
    .number()
    .int()
    .min(1)
    .max(65535)
    .safeParse(process.env[name] || usual).data;
  if (!port) throw new StartupProblem(`Set ${name} to a port number from 1 to 65535.`);
  return port;
};

export const readDevSettings = (): DevSettings => ({
  databaseUrl: localDatabaseUrl,
  apiPort: readPort('PORT', 4000),
  webPort: readPort('WEB_PORT', 5173),
});
