import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { decodeStored, encodeStored } from '../entities/storedValue';
import type { KeyValueStorage } from '../repositories/storage';

export type DeviceStore<State> = StoreApi<State> & { restored: Promise<void> };

/** State that belongs to the device, whoever is signed in. If storage fails, it still serves this run. */
export const createDeviceStore = <State extends object>(
  storage: KeyValueStorage,
  { name, schema, initial }: { name: string; schema: z.ZodType<State>; initial: NoInfer<State> },
): DeviceStore<State> => {
  const key = `device/${name}`;
  const store = createStore<State>(() => initial);
  store.subscribe((state) => void storage.setMany({ [key]: encodeStored(state) }).catch(() => undefined));

  const restore = async (): Promise<void> => {
    const stored = decodeStored(schema, (await storage.getMany([key]))[key]);
    if (stored && store.getState() === initial) store.setState(stored);
  };
  return { ...store, restored: restore().catch(() => undefined) };
};
