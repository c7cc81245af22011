import { selectMemoStatus, selectMemoText } from '@kkachi/mobile/entities/memoState.ts';
import { createAccountStorage } from '@kkachi/mobile/usecases/account/accountStorage.ts';
import { createMemos } from '@kkachi/mobile/usecases/memos/memos.ts';
import { createToasts } from '@kkachi/mobile/usecases/toasts.ts';
import { QueryClient } from '@tanstack/react-query';
import { onTestFinished, vi } from 'vitest';

import { createMemoryStorage } from '../memoryStorage';

/** The app's memo use cases without screens. Pass the same `keyValueStorage` again to simulate a restart. */
export const startMemoDevice = async (student, keyValueStorage = createMemoryStorage()) => {
  const handlers = { resync: [], changes: [], close: [] };
  const network = { mode: 'online' as 'online' | 'offline' | 'dropReplies' };
  const api = vi.fn(async (key, request) => {
    if (network.mode === 'offline') throw new Error(`${key} was not sent`);
    const reply = await student.api(key, request);
    if (network.mode === 'dropReplies') throw new Error(`The reply to ${key} was dropped`);
    return reply;
  });
  const isOnline = () => network.mode === 'online';
  const scope = {
    api,
    storage: createAccountStorage(keyValueStorage, student.id),
    queryClient: new QueryClient({ defaultOptions: { queries: { retry: false } } }),
    connection: { store: { getState: () => ({ online: isOnline() }) } },
    toasts: createToasts(),
    i18n: { t: (key) => key },
    live: { onResync: (handler) => handlers.resync.push(handler), onHint: () => {} },
    onClose: (handler) => handlers.close.push(handler),
  };
  const memos = createMemos(scope, { onChanges: (handler) => handlers.changes.push(handler) });
  const close = () => handlers.close.forEach((handler) => handler());
  onTestFinished(close);
  // The memory storage answers within microtasks, so every read has finished after one event-loop turn.
  await new Promise(setImmediate);

  return {
    memos,
    api,
    network,
    keyValueStorage,
    getText: ({ id }) => selectMemoText(memos.store.getState(), id),
    getStatus: ({ id }) => selectMemoStatus(memos.store.getState(), id, isOnline()),
    getConflicts: () => memos.store.getState().conflicts,
    pressToastAction: () => scope.toasts.store.getState().toast.action.onPress(),
    emitFeedChanges: (changes) => handlers.changes.forEach((handler) => handler(changes)),
    resync: async () => {
      for (const handler of handlers.resync) await handler('reconnected');
    },
    expireSession: async () => {
      close();
      await scope.storage.wipe({ expired: true });
    },
    restart: async () => {
      close();
      await new Promise(setImmediate);
      return startMemoDevice(student, keyValueStorage);
    },
  };
};
