import { type AppConfig, appConfigSchema } from '@kkachi/api';
import { AppState } from 'react-native';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { isBelowMinimum } from '../entities/appVersion';
import { oneAtATime } from './account/oneAtATime';
import type { BaseServices } from './baseServices';
import { createDeviceStore, type DeviceStore } from './deviceStore';

export type RemoteConfig = {
  store: DeviceStore<{ config: AppConfig | null }>;
  /** Set only by an answer in this run, never by the stored one, so that an unreachable server locks nobody out. */
  update: StoreApi<{ requiredVersion: string | null }>;
  /** Asks now, on each return to the foreground and on each reconnect. Answers with a way to stop. */
  watch: () => () => void;
};

export const createRemoteConfig = ({ ports, publicApi, connection }: BaseServices): RemoteConfig => {
  const { platform, appVersion } = ports.device;
  const schema = z.object({ config: appConfigSchema.nullable() });
  const store = createDeviceStore(ports.storage, { name: 'config', schema, initial: { config: null } });
  const update = createStore<{ requiredVersion: string | null }>(() => ({ requiredVersion: null }));

  const refresh = oneAtATime(async () => {
    const config = await publicApi('GET /config').catch(() => null);
    if (!config) return;
    const minimum = platform === 'ios' ? config.minVersionIos : config.minVersionAndroid;
    store.setState({ config });
    update.setState({ requiredVersion: isBelowMinimum(appVersion, minimum) ? minimum : null });
  });

  return {
    store,
    update,
    watch: () => {
      void refresh();
      const appState = AppState.addEventListener('change', (state) => state === 'active' && void refresh());
      const stopWatching = connection.store.subscribe(({ online }) => online && void refresh());
      return () => {
        appState.remove();
        stopWatching();
      };
    },
  };
};
