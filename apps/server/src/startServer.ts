import { type Context, openContext } from './context';
import { startApi } from './http/startApi';
import { startWorker } from './jobs/startWorker';
import type { ServerPorts } from './ports';
import type { Settings } from './settings';

export type RunningServer = { context: Context; port: number | undefined; stop: () => Promise<void> };

export const startServer = async (settings: Settings, ports: ServerPorts): Promise<RunningServer> => {
  const context = await openContext(settings, ports);
  const worker = settings.ROLE === 'api' ? undefined : await startWorker(context);
  const api = settings.ROLE === 'worker' ? undefined : await startApi(context);
  return {
    context,
    port: api?.port,
    stop: async () => {
      await Promise.all([api?.stop(), worker?.stop()]);
      await context.close();
    },
  };
};
