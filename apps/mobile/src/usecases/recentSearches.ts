import { foldForSearch } from '@kkachi/rules';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { AccountScope } from './account/accountScope';

const MOST_KEPT = 10;

export type RecentSearches = {
  store: StoreApi<{ queries: string[] }>;
  remember: (query: string) => void;
  forget: (queries: string[]) => void;
};

/** Kept on the device alone, and wiped with the account's other data. */
export const createRecentSearches = ({ storage }: AccountScope): RecentSearches => {
  const slot = storage.slot('recentSearches', z.array(z.string()));
  const store = createStore<{ queries: string[] }>(() => ({ queries: [] }));
  void slot.read().then((queries) => queries && store.setState({ queries }));

  const keep = (queries: string[]): void => {
    store.setState({ queries });
    void slot.write(queries);
  };

  return {
    store,
    remember: (query) => {
      const others = store.getState().queries.filter((other) => foldForSearch(other) !== foldForSearch(query));
      if (foldForSearch(query) !== '') keep([query, ...others].slice(0, MOST_KEPT));
    },
    forget: (queries) => keep(store.getState().queries.filter((query) => !queries.includes(query))),
  };
};
