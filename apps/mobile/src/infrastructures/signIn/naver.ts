import NaverLogin from '@react-native-seoul/naver-login';

import type { SignInProvider } from '../../repositories/signInPorts';

export type NaverIds = { clientId: string; clientSecret: string; iosUrlScheme: string };

export const createNaverSignIn = ({ clientId, clientSecret, iosUrlScheme }: NaverIds): SignInProvider => {
  NaverLogin.initialize({
    appName: '까치',
    consumerKey: clientId,
    consumerSecret: clientSecret,
    serviceUrlSchemeIOS: iosUrlScheme,
  });
  return {
    authorize: async () => {
      const { successResponse, failureResponse } = await NaverLogin.login();
      // Only a refresh token lets the server check which app it was issued to.
      if (successResponse) return { token: successResponse.refreshToken };
      if (failureResponse?.isCancel) return null;
      throw new Error(failureResponse?.message);
    },
    signOut: NaverLogin.logout,
  };
};
