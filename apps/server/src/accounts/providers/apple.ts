import { hash } from 'node:crypto';

import type { ProviderCredential } from '@kkachi/api';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

import type { Context } from '../../context';
import type { ProviderKeys } from '../providerSettings';
import { askProvider } from './askProvider';
import { type IdentityProvider, RefusedCredential } from './identityProvider';
import { createIdTokenReader } from './idTokens';

const ISSUER = 'https://appleid.apple.com';
const CLIENT_SECRET_LIFETIME_MS = 300_000;

const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorSchema = z.object({ error: z.string() }).catch({ error: 'no reason' });

export const appleProvider = ({ providerEndpoints, now }: Context, keys: ProviderKeys<'apple'>): IdentityProvider => {
  const readIdToken = createIdTokenReader({
    keysUrl: `${providerEndpoints.apple}/auth/keys`,
    issuer: [ISSUER],
    // iOS signs in as the app, and Android as a web service.
    audience: [keys.APPLE_BUNDLE_ID, keys.APPLE_SERVICES_ID],
    now,
  });

  const identify = async ({ token, nonce }: ProviderCredential): Promise<{ subject: string; clientId: string }> => {
    const claims = await readIdToken(token);
    if (!nonce || claims.nonce !== hash('sha256', nonce)) throw new RefusedCredential('the nonce does not match');
    return { subject: claims.sub, clientId: String(claims.aud) };
  };

  const postAs = async (clientId: string, path: string, form: Record<string, string>): Promise<unknown> => {
    const clientSecret = await new SignJWT({ iss: keys.APPLE_TEAM_ID, sub: clientId, aud: ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keys.APPLE_KEY_ID })
      .setIssuedAt(now())
      .setExpirationTime(new Date(now().getTime() + CLIENT_SECRET_LIFETIME_MS))
      .sign(keys.APPLE_PRIVATE_KEY);
    const { status, body } = await askProvider(providerEndpoints.apple + path, {
      form: { client_id: clientId, client_secret: clientSecret, ...form },
    });
    if (status !== 200) throw new Error(`Apple answered ${status} with ${errorSchema.parse(body).error}`);
    return body;
  };

  return {
    verify: async (credential) => (await identify(credential)).subject,

    unlink: async (subject, credential) => {
      if (!credential?.authorizationCode) return;
      const { clientId } = await identify(credential);
      const grant = grantSchema.parse(
        await postAs(clientId, '/auth/token', {
          grant_type: 'authorization_code',
          code: credential.authorizationCode,
          ...(clientId === keys.APPLE_SERVICES_ID && { redirect_uri: keys.APPLE_REDIRECT_URI }),
        }),
      );
      // The code, not the ID token sent beside it, decides whose link would be cut.
      if (decodeJwt(grant.id_token).sub !== subject) throw new RefusedCredential("the code is another person's");
      await postAs(clientId, '/auth/revoke', { token: grant.refresh_token, token_type_hint: 'refresh_token' });
    },
  };
};
