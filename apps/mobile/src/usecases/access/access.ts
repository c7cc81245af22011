import type { Provider } from '@kkachi/api';
import { withTimeout } from 'es-toolkit';

import type { Account } from '../account/account';
import type { Session } from '../account/session';
import type { BaseServices } from '../baseServices';
import { createRevoker } from './revocations';

const MEMO_FLUSH_TIMEOUT_MS = 3_000;
// `authorize` never settles if the student leaves the provider's app through the app switcher.
const AUTHORIZE_TIMEOUT_MS = 60_000;

/** These unlink by token, and the server keeps none. */
export const unlinksByFreshSignIn = (provider: Provider): boolean => provider === 'naver' || provider === 'apple';

export type Access = {
  /** Does nothing when the student cancels, and rejects on any failure. */
  signIn: (provider: Provider, onAuthorized?: () => void) => Promise<void>;
  /** Tries to send queued memos until a timeout, and returns whether signing out now could lose any. */
  wouldLoseMemos: (account: Account) => Promise<boolean>;
  signOut: (account: Account) => Promise<void>;
  /** Rejects, leaving everything in place, unless the server has deleted the account. */
  deleteAccount: (account: Account) => Promise<void>;
};

export const createAccess = (base: BaseServices, session: Session): Access => {
  const { signInProviders } = base.ports;
  const revoke = createRevoker(base);

  const tellProvider = async (provider: Provider, step: 'signOut' | 'unlink'): Promise<unknown> =>
    signInProviders[provider][step]?.().catch(() => undefined);

  return {
    signIn: async (provider, onAuthorized) => {
      const body = await signInProviders[provider].authorize();
      if (!body) return;
      onAuthorized?.();
      const { token, user, isNew } = await base.publicApi('POST /auth/{provider}', { params: { provider }, body });
      await session.begin({ token, userId: user.id, provider }, { isNew });
    },

    wouldLoseMemos: ({ memos }) =>
      withTimeout(memos.flush, MEMO_FLUSH_TIMEOUT_MS).then(
        (unsentCount) => unsentCount > 0,
        () => true,
      ),

    signOut: async ({ token, provider }) => {
      await revoke(token);
      await session.end();
      void tellProvider(provider, 'signOut');
    },

    deleteAccount: async ({ api, provider, storage }) => {
      const credential = unlinksByFreshSignIn(provider)
        ? await withTimeout(signInProviders[provider].authorize, AUTHORIZE_TIMEOUT_MS).catch(() => null)
        : null;
      await api('DELETE /me', { body: { credential: credential ?? undefined } });
      await session.end();
      // Another request's 401 can arrive before this response, and would keep the deleted account's unsent memos.
      session.store.setState({ expired: false, deleted: true });
      await storage.wipe({ expired: false });
      void tellProvider(provider, 'unlink').then(() => tellProvider(provider, 'signOut'));
    },
  };
};
