import type { Provider, ProviderCredential } from '@kkachi/api';

export type SignInProvider = {
  /** Shows the provider's own sign-in. Answers with null when the student cancels, and rejects on a failure. */
  authorize: () => Promise<ProviderCredential | null>;
  /** Drops what the provider's library keeps on this phone, so that the next person is asked who they are. */
  signOut?: () => Promise<unknown>;
  /** For a provider at which only the phone can unlink. */
  unlink?: () => Promise<unknown>;
};

export type SignInPorts = { signInProviders: Record<Provider, SignInProvider> };
