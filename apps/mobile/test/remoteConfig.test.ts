import { createStore } from 'zustand';

import { createRemoteConfig } from '../src/usecases/remoteConfig';

test.each([
  ['ios', '1.9.0', '1.10.0'],
  ['ios', '1.10.0', null],
  ['ios', '1.10', null],
  ['ios', '10.0.0', null],
  ['ios', 'unknown', null],
  ['android', '1.9.0', null],
  ['android', '1.10.0', null],
  ['android', '1.8.12', '1.9.0'],
])(
  'with minimums of 1.10.0 on iOS and 1.9.0 on Android, %s %s needs %s',
  async (platform, appVersion, expectedVersion) => {
    const remoteConfig = createRemoteConfig({
      ports: { device: { platform, appVersion }, storage: { getMany: async () => ({}), setMany: async () => {} } },
      publicApi: async () => ({ minVersionIos: '1.10.0', minVersionAndroid: '1.9.0', contact: 'help@kkachi.example' }),
      connection: { store: createStore(() => ({ online: true })) },
    });
    const updateState = new Promise((resolve) => remoteConfig.update.subscribe(resolve));
    const stopWatching = remoteConfig.watch();
    stopWatching();
    expect(await updateState).toEqual({ requiredVersion: expectedVersion });
  },
);
