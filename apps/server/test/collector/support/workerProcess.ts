import { join } from 'node:path';

import type { FetchPolicy } from '../../../src/collector/fetcher/fetchPolicy';
import type { Environment } from '../../../src/settings';
import { bundleEntryPoint, getBundlePath } from '../../support/bundleEntryPoint';
import { forkProcess } from '../../support/forkProcess';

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
  const { child, receiveMessage, stop } = forkProcess(getBundlePath(ENTRY_POINT), [], { execArgv: [] });
  const sendRequest = (message: object) => {
    child.send(message);
    return receiveMessage();
  };
  return {
    start: (options: WorkerOptions) => sendRequest(options),
    getPeakMegabytes: async () => ((await sendRequest({})) * 1024) / 1e6,
    kill: () => stop('SIGKILL'),
  };
};
