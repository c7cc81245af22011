import type { KeyValueStorage } from '@kkachi/mobile/repositories/storage.ts';

export const createMemoryStorage = (values = new Map<string, string>()): KeyValueStorage => ({
  getAllKeys: async () => [...values.keys()],
  getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
  setMany: async (entries) => Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
  removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
});
