export type ProviderEndpoints = Record<'kakao' | 'naverAuth' | 'naverProfile' | 'google' | 'apple', string>;

export const liveProviderEndpoints: ProviderEndpoints = {
  kakao: 'https://kapi.kakao.com',
  naverAuth: 'https://nid.naver.com',
  naverProfile: 'https://openapi.naver.com',
  google: 'https://www.googleapis.com',
  apple: 'https://appleid.apple.com',
};
