import { ApiError, createApiClient } from '@kkachi/api';
import { z } from 'zod';

import { decodeStored, encodeStored } from '../../entities/storedValue';
import { oneAtATime } from '../account/oneAtATime';
import type { BaseServices } from '../baseServices';

const VAULT_NAME = 'revocations';

/**
 * Answers with a way to revoke a token that never waits on the network. The token stays in the keychain until the
 * server has heard, and is sent again on each reconnect and launch.
 */
export const createRevoker = ({ ports: { vault }, connection }: BaseServices): ((token: string) => Promise<void>) => {
  const pending = new Set<string>();
  const restored = vault.read(VAULT_NAME).then(
    (stored) => decodeStored(z.array(z.string()), stored)?.forEach((token) => pending.add(token)),
    () => undefined,
  );

  const store = oneAtATime(() =>
    (pending.size > 0 ? vault.write(VAULT_NAME, encodeStored([...pending])) : vault.remove(VAULT_NAME)).catch(
      () => undefined,
    ),
  );

  const send = oneAtATime(async () => {
    await restored;
    for (const token of [...pending]) {
      const isRevoked = await createApiClient(
        connection.transport,
        token,
      )('POST /auth/logout').then(
        () => true,
        (error: unknown) => error instanceof ApiError && error.code === 'unauthorized',
      );
      if (!isRevoked) return;
      pending.delete(token);
      await store();
    }
  });

  void send();
  connection.store.subscribe(({ online }) => online && void send());

  return async (token) => {
    await restored;
    pending.add(token);
    await store();
    void send();
  };
};
