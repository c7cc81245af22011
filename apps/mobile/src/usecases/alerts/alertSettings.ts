import { type User, userSchema, type UserSettings } from '@kkachi/api';

import type { AccountScope } from '../account/accountScope';
import { createPendingChoices, type PendingChoices } from '../account/pendingChoices';
import { createSyncedQuery, type SyncedQuery } from '../account/syncedQuery';

type Setting = keyof UserSettings;

/** Each choice is the change to send, so that a device never writes back a setting that another has just changed. */
export type AlertSettings = { user: SyncedQuery<User>; choices: PendingChoices<Setting, Partial<UserSettings>> };

export const createAlertSettings = (scope: AccountScope): AlertSettings => {
  const { api, storage, toasts, i18n } = scope;

  const user = createSyncedQuery(scope, {
    name: 'alertSettings',
    slot: storage.slot('alertSettings', userSchema),
    fetch: () => api('GET /me'),
    hints: ['settings'],
  });

  const choices = createPendingChoices<Setting, Partial<UserSettings>>({
    send: async (_setting, change) => {
      await api('PUT /me/settings', { body: change });
      user.update((current) => ({ ...current, ...change }));
    },
    onRolledBack: () => toasts.show({ message: i18n.t('alerts:changeFailed') }),
  });

  return { user, choices };
};
