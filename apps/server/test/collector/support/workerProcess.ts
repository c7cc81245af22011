import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import type { FetchPolicy } from '../../../src/collector/fetcher/fetchPolicy';
import type { Environment } from '../../../src/settings';
import { bundleEntryPoint, getBundlePath } from '../../support/bundleEntryPoint';

export type WorkerOptions = {
  environment: Environment;
  /** A simulated clock that reads `startTime` at the real time `realStartTime`. A `speed` of 0 holds it. */
  clock: { startTime: number; realStartTime: number; speed: number };
  policy: Partial<Omit<FetchPolicy, 'lookup' | 'allowsAddress'>>;
};

const ENTRY_POINT = join(import.meta.dirname, 'workerMain.ts');
const OCR_ENTRY_POINT = join(import.meta.dirname, '../../../src/ocr/recogniser.ts');

export const bundleWorker = () => Promise.all([ENTRY_POINT, OCR_ENTRY_POINT].map(bundleEntryPoint));

/** The process loads its modules immediately, and takes no job until `start` is called. */
export const spawnWorker = () => {
  const child = fork(getBundlePath(ENTRY_POINT), { execArgv: [] });
  const exited = once(child, 'exit');
  const sendRequest = async (message: object) => {
    child.send(message);
    const failure = exited.then(([code]) => Promise.reject(new Error(`The worker process exited with code ${code}`)));
    const [reply] = await Promise.race([once(child, 'message'), failure]);
    return reply;
  };
  return {
    start: (options: WorkerOptions) => sendRequest(options),
    getPeakMegabytes: async () => ((await sendRequest({})) * 1024) / 1e6,
    kill: () => {
      child.kill('SIGKILL');
      return exited;
    },
  };
};
