import { createAccountStorage } from '@kkachi/mobile/usecases/account/accountStorage.ts';
import { createBoards } from '@kkachi/mobile/usecases/boards.ts';
import { createFeed } from '@kkachi/mobile/usecases/feed/feed.ts';
import { createReads } from '@kkachi/mobile/usecases/feed/reads.ts';
import { QueryClient } from '@tanstack/react-query';

/** The app's own feed services with no screens, on a network that the test can cut. `disk` outlives a restart. */
export const feedOnDevice = (student, disk = new Map<string, string>()) => {
  const handlers = { resync: [], hint: [], close: [] };
  const requests = [];
  const network = { up: true };
  const storage = createAccountStorage(
    {
      getAllKeys: async () => [...disk.keys()],
      getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, disk.get(key) ?? null])),
      setMany: async (entries) => Object.entries(entries).forEach(([key, value]) => disk.set(key, value)),
      removeMany: async (keys) => keys.forEach((key) => disk.delete(key)),
    },
    student.id,
  );
  const scope = {
    storage,
    queryClient: new QueryClient({ defaultOptions: { queries: { retry: false } } }),
    api: async (key, request) => {
      if (!network.up) throw new Error('offline');
      requests.push(key);
      return student.api(key, request);
    },
    live: {
      onResync: (handler) => handlers.resync.push(handler),
      onHint: (type, handler) => handlers.hint.push((hint) => hint.type === type && handler(hint)),
    },
    onClose: (handler) => handlers.close.push(handler),
  };
  const boards = createBoards(scope);
  const feed = createFeed(scope, boards);

  return {
    boards,
    feed,
    reads: createReads(scope, feed),
    disk,
    network,
    requests,
    copy: () => feed.store.getState().copy,
    hint: (hint) => handlers.hint.forEach((handler) => handler(hint)),
    resync: (reason) => handlers.resync.forEach((handler) => handler(reason)),
    /** Lets what is being written reach the disk first. */
    quit: async () => {
      await new Promise(setImmediate);
      handlers.close.forEach((handler) => handler());
      network.up = false;
    },
  };
};
