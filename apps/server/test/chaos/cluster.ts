import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { bundleEntryPoint, getBundlePath } from '../support/bundleEntryPoint';
import { queryAsAdmin } from '../support/databases';
import { forkProcess } from '../support/forkProcess';
import { testEnvironment } from '../support/testServer';

const ENTRY_POINT = join(import.meta.dirname, 'serverMain.ts');

const createServerProcess = (database, role: string, index: number) => {
  const name = `${role}-${index}`;
  const databaseUrl = new URL(database.url);
  databaseUrl.searchParams.set('application_name', name);
  const environment = {
    ...testEnvironment,
    ROLE: role,
    DATABASE_URL: databaseUrl.href,
    BOARDS_FILE: join(import.meta.dirname, 'emptyCatalogue.yaml'),
    LOG_LEVEL: 'silent',
  };
  let forked: ReturnType<typeof forkProcess>;
  let url: string | undefined;

  const stop = (signal: NodeJS.Signals) => {
    url = undefined;
    return forked.stop(signal);
  };
  onTestFinished(() => stop('SIGKILL'));

  return {
    name,
    stop,
    /** Undefined while the process is down. */
    getUrl: () => url,
    hasCrashed: () => Boolean(forked.child.exitCode),
    /** The process's clock is fixed at `time`. */
    start: async (time: string) => {
      forked = forkProcess(getBundlePath(ENTRY_POINT), [JSON.stringify({ environment, time })], { execArgv: [] });
      const { port } = await forked.receiveMessage();
      url = `http://127.0.0.1:${port}`;
    },
    terminateConnections: () =>
      queryAsAdmin(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and application_name = $2',
        [database.name, name],
      ),
  };
};

/** Starts two API processes and two workers on `database`, for the duration of the test. */
export const startCluster = async (database, time: string) => {
  await bundleEntryPoint(ENTRY_POINT);
  const apis = [0, 1].map((index) => createServerProcess(database, 'api', index));
  const workers = [0, 1].map((index) => createServerProcess(database, 'worker', index));
  const processes = [...apis, ...workers];
  await Promise.all(processes.map((serverProcess) => serverProcess.start(time)));
  let requestCount = 0;

  return {
    apis,
    workers,
    processes,
    /** Round-robin over the running API processes, like a load balancer. */
    getNextUrl: () => {
      const urls = apis.map((api) => api.getUrl()).filter(Boolean);
      return urls[requestCount++ % urls.length];
    },
  };
};
