export type KeyValueStorage = {
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
};

/** For tokens: the keychain, on a phone. */
export type SecretVault = {
  read: (name: string) => Promise<string | null>;
  write: (name: string, secret: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
};
