import type { SignInPorts } from '../../repositories/signInPorts';
import { type AppleIds, createAppleSignIn } from './apple';
import { createGoogleSignIn, type GoogleIds } from './google';
import { createKakaoSignIn, type KakaoIds } from './kakao';
import { createNaverSignIn, type NaverIds } from './naver';

export type ProviderIds = { kakao: KakaoIds; naver: NaverIds; google: GoogleIds; apple: AppleIds };

export const createPhoneSignInPorts = (ids: ProviderIds): SignInPorts => ({
  signInProviders: {
    kakao: createKakaoSignIn(ids.kakao),
    naver: createNaverSignIn(ids.naver),
    google: createGoogleSignIn(ids.google),
    apple: createAppleSignIn(ids.apple),
  },
});
