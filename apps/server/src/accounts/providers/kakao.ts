import { z } from 'zod';

import type { Context } from '../../context';
import type { ProviderKeys } from '../providerSettings';
import { askProvider } from './askProvider';
import { type IdentityProvider, RefusedCredential } from './identityProvider';

const tokenInfoSchema = z.object({ id: z.string().min(1), app_id: z.string() });
const errorSchema = z.object({ code: z.string() }).catch({ code: 'none' });

// Kakao reports its own outages with HTTP 400 too, so only the code tells them apart.
const BAD_TOKEN_CODES = ['-401', '-2'];
const NOT_LINKED_CODE = '-101';

export const kakaoProvider = ({ providerEndpoints }: Context, keys: ProviderKeys<'kakao'>): IdentityProvider => ({
  verify: async ({ token }) => {
    const { status, body } = await askProvider(`${providerEndpoints.kakao}/v1/user/access_token_info`, {
      authorization: `Bearer ${token}`,
    });
    if (status !== 200) {
      const { code } = errorSchema.parse(body);
      if (BAD_TOKEN_CODES.includes(code)) throw new RefusedCredential('the token is invalid or has expired');
      throw new Error(`Kakao answered ${status} with code ${code}`);
    }
    const { id, app_id } = tokenInfoSchema.parse(body);
    if (app_id !== keys.KAKAO_APP_ID) throw new RefusedCredential('the token was issued to another app');
    return id;
  },

  unlink: async (subject) => {
    const { status, body } = await askProvider(`${providerEndpoints.kakao}/v1/user/unlink`, {
      authorization: `KakaoAK ${keys.KAKAO_ADMIN_KEY}`,
      form: { target_id_type: 'user_id', target_id: subject },
    });
    const { code } = errorSchema.parse(body);
    if (status !== 200 && code !== NOT_LINKED_CODE) throw new Error(`Kakao answered ${status} with code ${code}`);
  },
});
