import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { bundleEntryPoint, getBundlePath } from '../support/bundleEntryPoint';
import { queryAsAdmin } from '../support/databases';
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
  let child: ChildProcess;
  let exited: Promise<unknown[]>;
  let url: string | undefined;

  /** Returns the exit code, or null if the signal ended the process. */
  const stop = async (signal: NodeJS.Signals) => {
    url = undefined;
    child.kill(signal);
    return (await exited)[0];
  };
  onTestFinished(() => stop('SIGKILL'));

  return {
    name,
    stop,
    /** Undefined while the process is down. */
    getUrl: () => url,
    hasCrashed: () => Boolean(child.exitCode),
    /** The process's clock is fixed at `time`. */
    start: async (time: string) => {
      child = fork(getBundlePath(ENTRY_POINT), [JSON.stringify({ environment, time })], { execArgv: [] });
      exited = once(child, 'exit');
      const failed = exited.then(([exitCode]) => Promise.reject(new Error(`${name} exited with code ${exitCode}`)));
      const [{ port }] = await Promise.race([once(child, 'message'), failed]);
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
