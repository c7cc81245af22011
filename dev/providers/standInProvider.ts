import { hash } from 'node:crypto';

import type { ProviderCredential } from '@kkachi/api';
import type { Router } from 'express';

export type StandInProvider = {
  /** The provider's own paths, as the server's verifier calls them. */
  router: Router;
  /** The server settings that name this app at the provider. */
  environment: Record<string, string>;
  /** What the provider's phone library would hand the app. */
  issue: (name: string) => Promise<ProviderCredential>;
};

/** A name is the same person on every run, however it is capitalised or spaced. Most ids are above 2^53. */
export const subjectOf = (name: string): string =>
  String(hash('sha256', name.normalize().trim().replace(/\s+/g, ' ').toLowerCase(), 'buffer').readBigUInt64BE() >> 1n);

/** The subject in a stand-in token, which is `prefix` and then its digits. */
export const subjectAfter = (prefix: string, token: unknown): string | undefined =>
  typeof token === 'string' && token.startsWith(prefix) ? /^\d+$/.exec(token.slice(prefix.length))?.[0] : undefined;
