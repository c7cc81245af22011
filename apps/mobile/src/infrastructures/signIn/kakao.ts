import { initializeKakaoSDK } from '@react-native-kakao/core';
import { isKakaoTalkLoginAvailable, login, logout } from '@react-native-kakao/user';

import type { SignInProvider } from '../../repositories/signInPorts';
import { unlessCancelled } from './unlessCancelled';

export type KakaoIds = { nativeAppKey: string };

// The sheet was closed, or consent was declined.
const CANCELS = ['Cancelled', 'AccessDenied'];

export const createKakaoSignIn = ({ nativeAppKey }: KakaoIds): SignInProvider => {
  void initializeKakaoSDK(nativeAppKey);
  return {
    authorize: async () => {
      const tokens = await unlessCancelled(login(), CANCELS).catch(async (error: unknown) => {
        if (!(await isKakaoTalkLoginAvailable())) throw error;
        // KakaoTalk can be installed with nobody signed in to it. Kakao's web sign-in still works then.
        return unlessCancelled(login({ useKakaoAccountLogin: true }), CANCELS);
      });
      return tokens && { token: tokens.accessToken };
    },
    signOut: logout,
  };
};
