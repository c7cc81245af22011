import type { Provider } from '@kkachi/api';

import type { Account } from '../account/account';
import type { Session } from '../account/session';
import type { BaseServices } from '../baseServices';
import { createRevoker } from './revocations';

const MEMO_PATIENCE_MS = 3_000;
// A provider's app that is left by the app switcher never answers.
const PROVIDER_PATIENCE_MS = 60_000;

/** These unlink by token, and the server keeps none. */
export const unlinksByFreshSignIn = (provider: Provider): boolean => provider === 'naver' || provider === 'apple';

export type Access = {
  /** Does nothing when the student cancels, and rejects on any failure. */
  signIn: (provider: Provider, onAuthorized?: () => void) => Promise<void>;
  /** Briefly tries to send queued memos, and answers whether signing out now could lose any. */
  wouldLoseMemos: (account: Account) => Promise<boolean>;
  signOut: (account: Account) => Promise<void>;
  /** Rejects, leaving everything in place, unless the server has deleted the account. */
  deleteAccount: (account: Account) => Promise<void>;
};

/** `fallback` when the work fails or takes too long. */
const within = <Result>(limitMs: number, work: Promise<Result>, fallback: Result): Promise<Result> =>
  new Promise((resolve) => {
    const timer = setTimeout(() => resolve(fallback), limitMs);
    void work.then(resolve, () => resolve(fallback)).finally(() => clearTimeout(timer));
  });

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
      within(
        MEMO_PATIENCE_MS,
        memos.flush().then((unsent) => unsent > 0),
        true,
      ),

    signOut: async ({ token, provider }) => {
      await revoke(token);
      await session.end();
      void tellProvider(provider, 'signOut');
    },

    deleteAccount: async ({ api, provider, storage }) => {
      const credential = unlinksByFreshSignIn(provider)
        ? await within(PROVIDER_PATIENCE_MS, signInProviders[provider].authorize(), null)
        : null;
      await api('DELETE /me', { body: { credential: credential ?? undefined } });
      await session.end();
      // Another request's 401 can overtake the reply, and that would keep unsent memos for an account that is gone.
      session.store.setState({ expired: false });
      await storage.wipe({ expired: false });
      void tellProvider(provider, 'unlink').then(() => tellProvider(provider, 'signOut'));
    },
  };
};
