import { createApiClient } from '@kkachi/api';

import { createI18n } from './app/locales/createI18n';
import type { AppPorts } from './repositories/ports';
import { type Access, createAccess } from './usecases/access/access';
import { createSession, type Session } from './usecases/account/session';
import type { BaseServices } from './usecases/baseServices';
import { createConnection } from './usecases/connection';
import { createPreferences } from './usecases/preferences';
import { createRemoteConfig, type RemoteConfig } from './usecases/remoteConfig';
import { createToasts } from './usecases/toasts';

export type Services = BaseServices & {
  session: Session;
  access: Access;
  remoteConfig: RemoteConfig;
  /** Settles once the theme, the language and the session are known. */
  ready: Promise<unknown>;
};

/** Built outside React, because background handlers run with no tree. */
export const createServices = (ports: AppPorts): Services => {
  const connection = createConnection(ports);
  const preferences = createPreferences(ports.storage);
  const base: BaseServices = {
    ports,
    connection,
    preferences,
    publicApi: createApiClient(connection.transport),
    i18n: createI18n(preferences, ports.device.locale),
    toasts: createToasts(),
  };
  const session = createSession(base);

  return {
    ...base,
    session,
    access: createAccess(base, session),
    remoteConfig: createRemoteConfig(base),
    ready: Promise.all([preferences.restored, session.restored]),
  };
};
