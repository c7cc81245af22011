import type { ProviderIds } from './signIn';

export type Settings = { apiUrl: string; appStoreId: string; providerIds: ProviderIds };

/** Also declared in Info.plist and SceneDelegate.swift. */
const NAVER_IOS_URL_SCHEME = 'kkachinaver';

/**
 * Parses the values of `.env`. A debug build may leave a provider's settings blank, and sign-in through it then fails.
 * scripts/checkReleaseSettings.ts requires all of them for a release build.
 */
export const parseSettings = (values: Record<string, string | undefined>): Settings => {
  const getValue = (name: string): string => values[name]?.trim() ?? '';

  const apiUrl = getValue('API_URL').replace(/\/+$/, '');
  if (!apiUrl) throw new Error('API_URL is not set. Set it in apps/mobile/.env and rebuild the app.');

  return {
    apiUrl,
    appStoreId: getValue('APP_STORE_ID'),
    providerIds: {
      kakao: { nativeAppKey: getValue('KAKAO_NATIVE_APP_KEY') },
      naver: {
        clientId: getValue('NAVER_CLIENT_ID'),
        clientSecret: getValue('NAVER_CLIENT_SECRET'),
        iosUrlScheme: NAVER_IOS_URL_SCHEME,
      },
      google: { webClientId: getValue('GOOGLE_WEB_CLIENT_ID'), iosClientId: getValue('GOOGLE_IOS_CLIENT_ID') },
      apple: { servicesId: getValue('APPLE_SERVICES_ID'), redirectUri: getValue('APPLE_REDIRECT_URI') },
    },
  };
};
