import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { HOST } from './devSettings';
import { StartupProblem } from './startupProblem';

/** Answers with the port, which the system picks when given 0. */
export const listen = async (server: Server, port: number, setting: string): Promise<number> => {
  await once(server.listen(port, HOST), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    const fault = code === 'EADDRINUSE' ? 'is taken' : `cannot be opened (${code})`;
    throw new StartupProblem(`Port ${port} ${fault}. Set ${setting} to a free port.`);
  });
  return (server.address() as AddressInfo).port;
};

export const close = async (server: Server): Promise<void> => {
  const closed = once(server.close(), 'close');
  server.closeAllConnections();
  await closed;
};

/** The API has to be told its own address before it listens. */
export const findPort = async (port: number, setting: string): Promise<number> => {
  const probe = createServer();
  const found = await listen(probe, port, setting);
  await close(probe);
  return found;
};
