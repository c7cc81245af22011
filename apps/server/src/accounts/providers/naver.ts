import { z } from 'zod';

import type { Context } from '../../context';
import type { ProviderKeys } from '../providerSettings';
import { askProvider } from './askProvider';
import { type IdentityProvider, RefusedCredential } from './identityProvider';

const exchangeSchema = z.object({ access_token: z.string(), error: z.string() }).partial();
const profileSchema = z.object({ response: z.object({ id: z.string().min(1) }) });

const BAD_TOKEN_ERRORS = ['invalid_request', 'invalid_grant', 'unauthorized_client'];

export const naverProvider = ({ providerEndpoints }: Context, keys: ProviderKeys<'naver'>): IdentityProvider => {
  const client = { client_id: keys.NAVER_CLIENT_ID, client_secret: keys.NAVER_CLIENT_SECRET };

  // A profile names no app. Only an exchange under our own secret shows that the token was issued to us.
  const exchange = async (refreshToken: string): Promise<string> => {
    const { status, body } = await askProvider(`${providerEndpoints.naverAuth}/oauth2.0/token`, {
      form: { ...client, grant_type: 'refresh_token', refresh_token: refreshToken },
    });
    // A failure can come with status 200.
    const { access_token, error = 'no token' } = exchangeSchema.parse(body);
    if (access_token) return access_token;
    if (BAD_TOKEN_ERRORS.includes(error)) throw new RefusedCredential('the token is invalid or belongs to another app');
    throw new Error(`Naver answered ${status} with ${error}`);
  };

  const verify: IdentityProvider['verify'] = async ({ token }) => {
    const { status, body } = await askProvider(`${providerEndpoints.naverProfile}/v1/nid/me`, {
      authorization: `Bearer ${await exchange(token)}`,
    });
    if (status === 401) throw new RefusedCredential('the token opens no profile');
    if (status !== 200) throw new Error(`Naver's profile answered ${status}`);
    return profileSchema.parse(body).response.id;
  };

  return {
    verify,
    unlink: async (subject, credential) => {
      if (!credential) return;
      if ((await verify(credential)) !== subject) throw new RefusedCredential("the token is another person's");
      const { status } = await askProvider(`${providerEndpoints.naverAuth}/oauth2.0/revoke`, {
        form: { ...client, token: credential.token, token_type_hint: 'refresh_token' },
      });
      if (status !== 200) throw new Error(`Naver answered ${status}`);
    },
  };
};
