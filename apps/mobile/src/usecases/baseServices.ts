import type { ApiClient } from '@kkachi/api';
import type { i18n } from 'i18next';

import type { AppPorts } from '../repositories/ports';
import type { Connection } from './connection';
import type { DeviceStore } from './deviceStore';
import type { Preferences } from './preferences';
import type { Toasts } from './toasts';

/** What is there whether or not anyone is signed in. */
export type BaseServices = {
  ports: AppPorts;
  connection: Connection;
  publicApi: ApiClient;
  preferences: DeviceStore<Preferences>;
  i18n: i18n;
  toasts: Toasts;
};
