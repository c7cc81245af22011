import { Appearance, Linking, Platform, Share } from 'react-native';
import { getBundleId, getVersion } from 'react-native-device-info';

import type { Device } from '../repositories/device';

export const createPhoneDevice = (appStoreId: string): Device => {
  const isIos = Platform.OS === 'ios';
  return {
    platform: isIos ? 'ios' : 'android',
    appVersion: getVersion(),
    storeUrl: isIos
      ? `https://apps.apple.com/app/id${appStoreId}`
      : `https://play.google.com/store/apps/details?id=${getBundleId()}`,
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    openUrl: async (url) => {
      // Android matches an intent's scheme case-sensitively, and a notice may contain "Https://".
      await Linking.openURL(url.replace(/^[a-z]+:/i, (scheme) => scheme.toLowerCase()));
    },
    openSettings: () => Linking.openSettings(),
    share: async ({ title, message }) => {
      // Android reads `title`, and iOS reads `subject`.
      await Share.share({ title, message }, { subject: title });
    },
    applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
};
