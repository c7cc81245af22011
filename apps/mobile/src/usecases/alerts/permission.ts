import { createStore, type StoreApi } from 'zustand';

import type { AlertChannel, AlertPermission, Notifier } from '../../repositories/alertPorts';
import type { Device } from '../../repositories/device';

type Permissions = Record<AlertChannel, AlertPermission>;

export type Permission = {
  /** Empty until the system has answered. */
  store: StoreApi<Partial<Permissions>>;
  check: () => Promise<void>;
  /** Shows the system's prompt, or its settings where it will no longer prompt. */
  seek: (channel: AlertChannel) => Promise<void>;
};

export const readPermissions = async (notifier: Notifier): Promise<Permissions> => ({
  deadlines: await notifier.permission('deadlines'),
  posts: await notifier.permission('posts'),
});

export const createPermission = (
  { notifier, device }: { notifier: Notifier; device: Device },
  onAnswered: () => Promise<void>,
): Permission => {
  const store = createStore<Partial<Permissions>>(() => ({}));
  const check = async (): Promise<void> => store.setState(await readPermissions(notifier));

  return {
    store,
    check,
    seek: async (channel) => {
      const permission = await notifier.permission(channel);
      if (permission === 'denied') return device.openSettings();
      if (permission === 'undecided') await notifier.requestPermission();
      await Promise.all([check(), onAnswered()]);
    },
  };
};
