import { useStore } from 'zustand';

import type { AlertChannel, AlertPermission } from '../../repositories/alertPorts';
import { useAccount } from './useAccount';

/** Why this device cannot ring, or nothing if it can. */
export const useMissingPermission = (channel: AlertChannel): Exclude<AlertPermission, 'granted'> | undefined => {
  const permission = useStore(useAccount().alerts.permission.store, (permissions) => permissions[channel]);
  return permission === 'granted' ? undefined : permission;
};
