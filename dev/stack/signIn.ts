import type { ApiClient, Provider, User } from '@kkachi/api';
import { clientFor } from '@kkachi/server/test/support/testServer.ts';

import { fetchTestCredential } from '../logins/credential';
import type { DevStack } from './startDevStack';

export type Student = { name: string; provider: Provider; id: User['id']; token: string; api: ApiClient };

/** Signs a test login in as the app would, through the real verifier. */
export const signIn = async (
  { apiUrl, devUrl }: Pick<DevStack, 'apiUrl' | 'devUrl'>,
  provider: Provider,
  name: string,
): Promise<Student> => {
  const body = await fetchTestCredential(devUrl, provider, name);
  const { token, user } = await clientFor(apiUrl)('POST /auth/{provider}', { params: { provider }, body });
  return { name, provider, id: user.id, token, api: clientFor(apiUrl, token) };
};
