import { once } from 'es-toolkit';

import { type Context, openContext } from './context';
import { startApi } from './http/startApi';
import { startWorker } from './jobs/startWorker';
import type { ServerPorts } from './ports';
import type { Settings } from './settings';

export type RunningServer = { context: Context; port: number | undefined; stop: () => Promise<void> };

export const startServer = async (settings: Settings, ports: ServerPorts): Promise<RunningServer> => {
  const context = await openContext(settings, ports);
  const roles: { port?: number; stop: () => Promise<void> }[] = [];
  const stop = once(async () => void (await Promise.all(roles.map((role) => role.stop())).finally(context.close)));

  try {
    if (settings.ROLE !== 'api') roles.push(await startWorker(context));
    if (settings.ROLE !== 'worker') roles.push(await startApi(context));
  } catch (error) {
    await stop();
    throw error;
  }
  return { context, port: roles.at(-1)?.port, stop };
};
