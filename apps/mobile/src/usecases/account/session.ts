import { createStore, type StoreApi } from 'zustand';

import { decodeStored, encodeStored } from '../../entities/storedValue';
import type { BaseServices } from '../baseServices';
import { type Account, createAccount } from './account';
import { createAccountScope, type Credentials, credentialsSchema } from './accountScope';

const VAULT_NAME = 'session';

type SessionState = {
  account: Account | null;
  /** The account was created by this sign-in, and its first screen has not mounted yet. */
  isNew: boolean;
  /** The last session was ended by a 401, not by the student. */
  expired: boolean;
  /** The last session ended because this device deleted the account. */
  deleted: boolean;
};

export type Session = {
  store: StoreApi<SessionState>;
  restored: Promise<void>;
  begin: (credentials: Credentials, options: { isNew: boolean }) => Promise<void>;
  /** Ends the session on this device and wipes the account's data from it. */
  end: (options?: { expired: boolean }) => Promise<void>;
};

export const createSession = (base: BaseServices): Session => {
  const { vault } = base.ports;
  const store = createStore<SessionState>(() => ({ account: null, isNew: false, expired: false, deleted: false }));
  let ending: Promise<unknown> = Promise.resolve();

  const end: Session['end'] = async ({ expired } = { expired: false }) => {
    const { account } = store.getState();
    if (account) {
      base.toasts.dismiss();
      store.setState({ account: null, isNew: false, expired });
      ending = Promise.allSettled([
        vault.remove(VAULT_NAME),
        account.close().then(() => account.storage.wipe({ expired })),
      ]);
    }
    await ending;
  };

  const openAccount = (credentials: Credentials, isNew: boolean): void => {
    // A late 401 for an earlier session must not end this one.
    const onExpired = (): void => void (store.getState().account === account && end({ expired: true }));
    const account = createAccount(createAccountScope(base, credentials, onExpired));
    store.setState({ account, isNew, expired: false, deleted: false });
  };

  const restore = async (): Promise<void> => {
    const credentials = decodeStored(credentialsSchema, await vault.read(VAULT_NAME).catch(() => null));
    if (credentials) openAccount(credentials, false);
  };

  return {
    store,
    restored: restore(),
    end,
    begin: async (credentials, { isNew }) => {
      await end();
      await vault.write(VAULT_NAME, encodeStored(credentials));
      openAccount(credentials, isNew);
    },
  };
};
