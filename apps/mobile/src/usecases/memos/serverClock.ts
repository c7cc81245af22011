import { z } from 'zod';

import type { AccountStorage } from '../account/accountStorage';

export type ServerClock = {
  /** Settles once the offset from the previous run has been read. */
  restored: Promise<void>;
  /** The estimated server time, in epoch milliseconds. */
  getTimeMs: () => number;
  /** Takes the `serverTime` of a reply that has just arrived. Latency makes the estimate early, never late. */
  calibrate: (serverTime: string) => void;
};

export const createServerClock = (storage: AccountStorage): ServerClock => {
  const offsetSlot = storage.slot('serverClockOffset', z.number());
  let offsetMs: number | undefined;

  return {
    restored: offsetSlot.read().then((storedOffsetMs) => {
      offsetMs ??= storedOffsetMs;
    }),
    getTimeMs: () => Date.now() + (offsetMs ?? 0),
    calibrate: (serverTime) => {
      offsetMs = Date.parse(serverTime) - Date.now();
      void offsetSlot.write(offsetMs);
    },
  };
};
