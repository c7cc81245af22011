import type { KeyValueStorage, SecretVault } from '@kkachi/mobile/repositories/storage.ts';

import { APP_PREFIX, VAULT_PREFIX } from './storageKeys';

export const storage: KeyValueStorage = {
  getAllKeys: async () =>
    Object.keys(localStorage).flatMap((key) => (key.startsWith(APP_PREFIX) ? key.slice(APP_PREFIX.length) : [])),
  getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, localStorage.getItem(APP_PREFIX + key)])),
  setMany: async (entries) =>
    Object.entries(entries).forEach(([key, value]) => localStorage.setItem(APP_PREFIX + key, value)),
  removeMany: async (keys) => keys.forEach((key) => localStorage.removeItem(APP_PREFIX + key)),
};

export const vault: SecretVault = {
  read: async (name) => localStorage.getItem(VAULT_PREFIX + name),
  write: async (name, secret) => localStorage.setItem(VAULT_PREFIX + name, secret),
  remove: async (name) => localStorage.removeItem(VAULT_PREFIX + name),
};
