import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import NetInfo from '@react-native-community/netinfo';
import { Appearance, Linking, Platform } from 'react-native';

import { keychainItems, nativeModules, settings } from './nativeModules';

// The libraries look up their native modules on import, so this must follow the import above.
const { createPlatformPorts } = require('../../src/infrastructures/createPlatformPorts');

const createPorts = () => createPlatformPorts({ apiUrl: settings.API_URL, appStoreId: settings.APP_STORE_ID });

beforeEach(() => {
  clearAllMockStorages();
  keychainItems.clear();
});

describe('device', () => {
  test('reports the platform, the native app version and the store page', () => {
    expect(createPorts().device).toMatchObject({
      platform: Platform.OS,
      appVersion: '1.4.0',
      storeUrl: Platform.select({
        ios: 'https://apps.apple.com/app/id1234567890',
        android: 'https://play.google.com/store/apps/details?id=app.kkachi',
      }),
    });
  });

  test('lower-cases only the scheme of a URL that it opens', async () => {
    await createPorts().device.openUrl('Https://forms.example.com/AbC');

    expect(Linking.openURL).toHaveBeenLastCalledWith('https://forms.example.com/AbC');
  });

  test.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('applies the %s theme as the color scheme "%s"', (theme, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    createPorts().device.applyTheme(theme);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });
});

describe('network', () => {
  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected=%s as connected=%s', (isConnected, expected) => {
    const onChange = jest.fn();
    createPorts().network.watch(onChange);
    const [listener] = NetInfo.addEventListener.mock.lastCall;

    listener({ isConnected, isInternetReachable: false });

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  test("disables the library's reachability requests", () => {
    createPorts();
    const [configuration] = NetInfo.configure.mock.lastCall;

    expect(configuration.reachabilityShouldRun()).toBe(false);
  });
});

describe('storage', () => {
  test('keeps values across launches', async () => {
    await createPorts().storage.setMany({ theme: 'dark' });

    expect(await createPorts().storage.getMany(['theme'])).toEqual({ theme: 'dark' });
  });
});

describe('vault', () => {
  const { setGenericPasswordForOptions } = nativeModules.RNKeychainManager;

  test('keeps a secret across launches', async () => {
    await createPorts().vault.write('session', 'token');

    expect(await createPorts().vault.read('session')).toBe('token');
  });

  test('removes only the named secret from the keychain', async () => {
    const { vault } = createPorts();
    await vault.write('session', 'token');
    await vault.write('revocations', '[]');

    await vault.remove('session');

    expect(await vault.read('session')).toBeNull();
    expect([...keychainItems.keys()]).toEqual(['app.kkachi.revocations']);
  });

  test('ignores a secret that an earlier installation left in the keychain', async () => {
    await createPorts().vault.write('session', 'token');

    clearAllMockStorages();

    expect(await createPorts().vault.read('session')).toBeNull();
  });

  test('makes a secret readable after the first unlock, on this device only', async () => {
    await createPorts().vault.write('session', 'token');
    const [options] = setGenericPasswordForOptions.mock.lastCall;

    expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  });

  test('rejects when the keychain does not store the secret', async () => {
    setGenericPasswordForOptions.mockResolvedValueOnce(false);

    await expect(createPorts().vault.write('session', 'token')).rejects.toThrow('did not store the secret "session"');
  });
});
