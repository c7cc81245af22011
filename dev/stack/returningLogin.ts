import { type ApiClient, PROVIDERS } from '@kkachi/api';
import type { Context } from '@kkachi/server/context.ts';

import type { DevNotes } from './devNotes';
import { signIn } from './signIn';
import type { DevStack } from './startDevStack';

export type AccountSeeder = (api: ApiClient, context: Context) => Promise<void>;

export const subscribeToAllBoards: AccountSeeder = async (api) => {
  const { items: boards } = await api('GET /boards');
  for (const { id } of boards) await api('PUT /subscriptions/{boardId}', { params: { boardId: id } });
};

/** Seeds the `returning` login of each provider once per database, so a deleted account stays deleted. */
export const seedReturningLogin = async (
  stack: DevStack,
  notes: DevNotes,
  seedAccount: AccountSeeder,
): Promise<void> => {
  const seededProviders = await notes.read<string>('enrolled');
  const pendingProviders = PROVIDERS.filter((provider) => !seededProviders.includes(provider));
  await Promise.all(
    pendingProviders.map(async (provider) => {
      const { api } = await signIn(stack, provider, 'returning');
      await seedAccount(api, stack.context);
      await notes.write('enrolled', provider, provider);
    }),
  );
};
