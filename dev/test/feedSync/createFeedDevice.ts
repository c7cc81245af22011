import { createAccountStorage } from '@kkachi/mobile/usecases/account/accountStorage.ts';
import { createBoards } from '@kkachi/mobile/usecases/boards.ts';
import { createFeed } from '@kkachi/mobile/usecases/feed/feed.ts';
import { createReads } from '@kkachi/mobile/usecases/feed/reads.ts';
import { QueryClient } from '@tanstack/react-query';

import { createMemoryStorage } from '../memoryStorage';

/** The app's feed services without screens. `network.up` simulates an outage, and `disk` persists across restarts. */
export const createFeedDevice = (student, disk = new Map<string, string>()) => {
  const handlers = { resync: [], hint: [], close: [] };
  const requests = [];
  const network = { up: true };
  const storage = createAccountStorage(createMemoryStorage(disk), student.id);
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
