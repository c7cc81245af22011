import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { SYSTEM_KEY } from '../phone/storageKeys';
import type { PermissionName, PermissionStatus } from '../standIn';

export type SystemSettings = Record<PermissionName, PermissionStatus> & { offline: boolean; textScale: number };

/** The stand-in phone's own settings, shared with the panel outside the frame. */
export const systemSettings = createStore(
  persist((): SystemSettings => ({ photos: 'undecided', notifications: 'undecided', offline: false, textScale: 1 }), {
    name: SYSTEM_KEY,
  }),
);

addEventListener('storage', ({ key }) => key === SYSTEM_KEY && systemSettings.persist.rehydrate());
