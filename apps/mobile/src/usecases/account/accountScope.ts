import { type ApiClient, ApiError, createApiClient, providerSchema, userIdSchema } from '@kkachi/api';
import { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { BaseServices } from '../baseServices';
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
  const send = createApiClient(base.connection.transport, credentials.token);
  const api: ApiClient = (key, ...request) =>
    send(key, ...request).catch((error: unknown) => {
      if (error instanceof ApiError && error.status === 401) onExpired();
      throw error;
    });

  // Hints and resyncs say when to ask again, and a failure shows at once with its own retry.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
  const cleanUps: (() => unknown)[] = [];

  return {
    ...base,
    ...credentials,
    api,
    queryClient,
    storage: createAccountStorage(base.ports.storage, credentials.userId),
    live: createLiveUpdates(base, api, credentials.token),
    onClose: (cleanUp) => void cleanUps.push(cleanUp),
    close: async () => {
      await Promise.allSettled(cleanUps.map(async (cleanUp) => cleanUp()));
      queryClient.clear();
    },
  };
};
