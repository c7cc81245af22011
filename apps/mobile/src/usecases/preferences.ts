import { z } from 'zod';

import type { KeyValueStorage } from '../repositories/storage';
import { createDeviceStore, type DeviceStore } from './deviceStore';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_CHOICES = ['system', 'ko', 'en'] as const;

const schema = z.object({ theme: z.enum(THEME_CHOICES), language: z.enum(LANGUAGE_CHOICES) });
export type Preferences = z.infer<typeof schema>;

export const createPreferences = (storage: KeyValueStorage): DeviceStore<Preferences> =>
  createDeviceStore(storage, { name: 'preferences', schema, initial: { theme: 'system', language: 'system' } });
