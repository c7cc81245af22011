import { type AppConfig, appConfigSchema } from '@kkachi/api';
import { z } from 'zod';

import type { BaseServices } from './baseServices';
import { createDeviceStore, type DeviceStore } from './deviceStore';

export type RemoteConfig = { store: DeviceStore<{ config: AppConfig | null }>; refresh: () => Promise<void> };

export const createRemoteConfig = ({ ports, publicApi }: BaseServices): RemoteConfig => {
  const schema = z.object({ config: appConfigSchema.nullable() });
  const store = createDeviceStore(ports.storage, { name: 'config', schema, initial: { config: null } });
  return {
    store,
    refresh: () =>
      publicApi('GET /config').then(
        (config) => store.setState({ config }),
        () => undefined,
      ),
  };
};
