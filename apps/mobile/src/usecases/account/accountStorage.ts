import { z } from 'zod';

import { decodeStored, encodeStored } from '../../entities/storedValue';
import type { KeyValueStorage } from '../../repositories/storage';

/** `read` gives undefined for a missing or damaged value. `write` answers whether the device took it. */
export type Slot<Value> = { read: () => Promise<Value | undefined>; write: (value: Value) => Promise<boolean> };

export type AccountStorage = {
  /** With `outlivesExpiry`, the value waits for this account after a 401. */
  slot: <Value>(name: string, schema: z.ZodType<Value>, options?: { outlivesExpiry: boolean }) => Slot<Value>;
  /** A row for each item, since Android limits a row to about 2 MB. Only changed items are written again. */
  listSlot: <Item extends { id: string }>(name: string, itemSchema: z.ZodType<Item>) => Slot<Item[]>;
  /** Removes the account's data, and refuses any later write. */
  wipe: (options: { expired: boolean }) => Promise<void>;
};

export const createAccountStorage = (storage: KeyValueStorage, userId: string): AccountStorage => {
  const prefix = `account/${userId}/`;
  const lastingPrefix = `${prefix}lasting/`;
  let wiped = false;
  let lastTurn: Promise<unknown> = Promise.resolve();

  // One at a time, so that an older write never lands after a newer one or after the wipe.
  const inTurn = <Result>(step: () => Promise<Result>): Promise<Result | undefined> => {
    const turn = lastTurn.then(step).catch(() => undefined);
    lastTurn = turn;
    return turn;
  };
  const write = async (step: () => Promise<void>): Promise<boolean> =>
    !wiped && (await inTurn(() => step().then(() => true))) === true;
  const readValue = async <Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> =>
    decodeStored(schema, (await storage.getMany([key]))[key]);
  const removeKeys = async (isRemoved: (key: string) => boolean): Promise<void> =>
    storage.removeMany((await storage.getAllKeys()).filter(isRemoved));

  return {
    slot: (name, schema, options) => {
      const key = (options?.outlivesExpiry ? lastingPrefix : prefix) + name;
      return {
        read: () => inTurn(() => readValue(key, schema)),
        write: (value) => write(() => storage.setMany({ [key]: encodeStored(value) })),
      };
    },

    listSlot: <Item extends { id: string }>(name: string, itemSchema: z.ZodType<Item>) => {
      const indexKey = prefix + name;
      const keyOf = (id: string): string => `${indexKey}/${id}`;
      let stored = new Set<Item>();
      return {
        read: () =>
          inTurn(async () => {
            const keys = (await readValue(indexKey, z.array(z.string())))?.map(keyOf);
            if (!keys) return undefined;
            const texts = await storage.getMany(keys);
            const items = keys.map((key) => decodeStored(itemSchema, texts[key]));
            if (!items.every((item) => item !== undefined)) return undefined;
            stored = new Set(items);
            return items;
          }),
        write: (items: Item[]) =>
          write(async () => {
            const changed = items.filter((item) => !stored.has(item));
            await storage.setMany({
              ...Object.fromEntries(changed.map((item) => [keyOf(item.id), encodeStored(item)])),
              [indexKey]: encodeStored(items.map((item) => item.id)),
            });
            stored = new Set(items);
            const kept = new Set(items.map((item) => keyOf(item.id)));
            await removeKeys((key) => key.startsWith(keyOf('')) && !kept.has(key));
          }),
      };
    },

    wipe: async ({ expired }) => {
      wiped = true;
      await inTurn(() => removeKeys((key) => key.startsWith(prefix) && !(expired && key.startsWith(lastingPrefix))));
    },
  };
};
