import { type ApiClient, ApiError, createApiClient, providerSchema, userIdSchema } from '@kkachi/api';
import { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { BaseServices } from '../baseServices';
import type { Toasts } from '../toasts';
import { type AccountStorage, createAccountStorage } from './accountStorage';
import { createLiveUpdates, type LiveUpdates } from './liveUpdates';

export const credentialsSchema = z.object({ token: z.string(), userId: userIdSchema, provider: providerSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

/** What one signed-in account's services share. All of it ends with the session, so the next account sees none. */
export type AccountScope = BaseServices &
  Credentials & {
    api: ApiClient;
    queryClient: QueryClient;
    storage: AccountStorage;
    live: LiveUpdates;
    /** Runs when the session ends, before the account's data is wiped. It must not wait on the network. */
    onClose: (cleanUp: () => unknown) => void;
    close: () => Promise<void>;
  };

export const createAccountScope = (
  base: BaseServices,
  credentials: Credentials,
  onExpired: () => void,
): AccountScope => {
  const sendRequest = createApiClient(base.connection.transport, credentials.token);
  const api: ApiClient = (key, ...request) =>
    sendRequest(key, ...request).catch((error: unknown) => {
      if (error instanceof ApiError && error.status === 401) onExpired();
      throw error;
    });

  // Hints and resyncs trigger the refetches, and each screen offers its own retry after a failure.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
  const cleanUps: (() => unknown)[] = [];
  let isClosed = false;

  // A request can fail after the session has ended, and its toast must not reach Sign-in or the next account.
  const showToast: Toasts['show'] = (toast) => {
    if (!isClosed) base.toasts.show(toast);
  };

  return {
    ...base,
    ...credentials,
    api,
    queryClient,
    toasts: { ...base.toasts, show: showToast },
    storage: createAccountStorage(base.ports.storage, credentials.userId),
    live: createLiveUpdates(base, api, credentials.token),
    onClose: (cleanUp) => void cleanUps.push(cleanUp),
    close: async () => {
      isClosed = true;
      await Promise.allSettled(cleanUps.map(async (cleanUp) => cleanUp()));
      queryClient.clear();
    },
  };
};
