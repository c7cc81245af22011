// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { RefreshControl } from 'react-native';

import type { AppPorts } from '../repositories/ports';
import { createPhoneAlertPorts } from './alert';
import { createPhoneDevice } from './device';
import { createPhoneNetworkMonitor } from './network';
import { createPhoneReadingPorts } from './reading';
import type { Settings } from './settings';
import { createPhoneStorage } from './storage';
import { createPhoneVault } from './vault';

type PlatformPorts = Omit<AppPorts, 'signInProviders'>;

/** Creates every port except the sign-in providers, which the entry point adds. */
export const createPlatformPorts = ({ apiUrl, appStoreId }: Omit<Settings, 'providerIds'>): PlatformPorts => {
  const storage = createPhoneStorage();
  return {
    apiUrl,
    device: createPhoneDevice(appStoreId),
    network: createPhoneNetworkMonitor(),
    storage,
    vault: createPhoneVault(storage),
    RefreshControl,
    ...createPhoneReadingPorts(),
    ...createPhoneAlertPorts(storage),
  };
};
