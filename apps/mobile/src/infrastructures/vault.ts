import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeyValueStorage, SecretVault } from '../repositories/storage';

const getServiceName = (name: string): string => `app.kkachi.${name}`;
const getMarkerKey = (name: string): string => `vault/${name}`;

/**
 * The iOS keychain survives an uninstall and `storage` does not. Each secret therefore has a marker in `storage`, and
 * one without its marker is ignored, so that a reinstalled app starts signed out.
 */
export const createPhoneVault = (storage: KeyValueStorage): SecretVault => ({
  read: async (name) => {
    const markerKey = getMarkerKey(name);
    const [markers, credentials] = await Promise.all([
      storage.getMany([markerKey]),
      getGenericPassword({ service: getServiceName(name) }),
    ]);
    return markers[markerKey] && credentials ? credentials.password : null;
  },
  write: async (name, secret) => {
    const result = await setGenericPassword(name, secret, {
      service: getServiceName(name),
      // A background fetch reads the session token while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store the secret "${name}"`);
    await storage.setMany({ [getMarkerKey(name)]: 'true' });
  },
  remove: async (name) => {
    await Promise.all([
      storage.removeMany([getMarkerKey(name)]),
      resetGenericPassword({ service: getServiceName(name) }),
    ]);
  },
});
