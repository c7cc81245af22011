import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import type { ProviderCredential } from '@kkachi/api';
import { Platform } from 'react-native';

import type { SignInProvider } from '../../repositories/signInPorts';
import { unlessCancelled } from './unlessCancelled';

/** For Android, which signs in through Apple's web page. */
export type AppleIds = { servicesId: string; redirectUri: string };

// The library makes the nonce, gives Apple its hash, and answers with the raw value that the server needs.
const credentialOf = (token?: string | null, nonce?: string, code?: string | null): ProviderCredential => {
  if (!token) throw new Error('Apple gave no ID token');
  return { token, nonce, authorizationCode: code ?? undefined };
};

const authorizeOnIos = async (): Promise<ProviderCredential | null> => {
  const request = appleAuth.performRequest({ requestedOperation: appleAuth.Operation.LOGIN, requestedScopes: [] });
  const answer = await unlessCancelled(request, [appleAuth.Error.CANCELED]);
  return answer && credentialOf(answer.identityToken, answer.nonce, answer.authorizationCode);
};

const authorizeOnAndroid = async ({ servicesId, redirectUri }: AppleIds): Promise<ProviderCredential | null> => {
  // Each configuration brings a new nonce. Some scope is required, and Apple can hide an address but not a name.
  appleAuthAndroid.configure({
    clientId: servicesId,
    redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
  });
  const answer = await unlessCancelled(appleAuthAndroid.signIn(), [appleAuthAndroid.Error.SIGNIN_CANCELLED]);
  return answer && credentialOf(answer.id_token, answer.nonce, answer.code);
};

export const createAppleSignIn = (ids: AppleIds): SignInProvider => ({
  authorize: () => (Platform.OS === 'ios' ? authorizeOnIos() : authorizeOnAndroid(ids)),
});
