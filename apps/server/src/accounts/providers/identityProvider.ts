import type { ProviderCredential } from '@kkachi/api';

/** The provider answered, and the credential is not good for this app. Every other error is an outage. */
export class RefusedCredential extends Error {}

export type IdentityProvider = {
  /** Answers with the subject id, and drops everything else that the provider says. */
  verify: (credential: ProviderCredential) => Promise<string>;
  /** Google has none: the app unlinks there itself. */
  unlink?: (subject: string, freshCredential: ProviderCredential | undefined) => Promise<void>;
};
