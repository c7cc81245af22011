import type { Context } from '../../context';
import type { ProviderKeys } from '../providerSettings';
import type { IdentityProvider } from './identityProvider';
import { createIdTokenReader } from './idTokens';

export const googleProvider = ({ providerEndpoints, now }: Context, keys: ProviderKeys<'google'>): IdentityProvider => {
  const readIdToken = createIdTokenReader({
    keysUrl: `${providerEndpoints.google}/oauth2/v3/certs`,
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: [keys.GOOGLE_WEB_CLIENT_ID],
    now,
  });
  return { verify: async ({ token }) => (await readIdToken(token)).sub };
};
