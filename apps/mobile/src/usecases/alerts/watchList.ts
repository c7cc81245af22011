import { type BoardId, type Keyword, type Watches, watchesSchema } from '@kkachi/api';

import type { AccountScope } from '../account/accountScope';
import { createPendingChoices, type PendingChoices } from '../account/pendingChoices';
import { createSyncedQuery, type SyncedQuery } from '../account/syncedQuery';

export type WatchList = {
  list: SyncedQuery<Watches>;
  bells: PendingChoices<BoardId, boolean>;
  /** By the keyword's id. Null removes it. */
  keywords: PendingChoices<string, Keyword | null>;
  addKeyword: (choice: Omit<Keyword, 'id'>) => Promise<void>;
};

/** Board bells and keywords. */
export const createWatchList = (scope: AccountScope): WatchList => {
  const { api, storage, toasts, i18n } = scope;
  const onRolledBack = (): void => toasts.show({ message: i18n.t('alerts:changeFailed') });

  const list = createSyncedQuery(scope, {
    name: 'watches',
    slot: storage.slot('watches', watchesSchema),
    fetch: () => api('GET /watches'),
    // A bell goes with its subscription.
    hints: ['watches', 'boards'],
  });

  const putKeyword: WatchList['addKeyword'] = async (choice) => {
    const keyword = await api('PUT /keywords', { body: choice });
    list.update(({ bells, keywords }) => ({
      bells,
      keywords: [...new Map([...keywords, keyword].map((each) => [each.id, each])).values()],
    }));
  };

  return {
    list,
    addKeyword: putKeyword,
    bells: createPendingChoices<BoardId, boolean>({
      send: async (boardId, on) => {
        await api(on ? 'PUT /bells/{boardId}' : 'DELETE /bells/{boardId}', { params: { boardId } });
        list.update(({ bells, keywords }) => ({
          keywords,
          bells: [...bells.filter((id) => id !== boardId), ...(on ? [boardId] : [])],
        }));
      },
      onRolledBack,
    }),
    keywords: createPendingChoices<string, Keyword | null>({
      send: async (id, keyword) => {
        if (keyword) return putKeyword(keyword);
        await api('DELETE /keywords/{id}', { params: { id } });
        list.update(({ bells, keywords }) => ({ bells, keywords: keywords.filter((each) => each.id !== id) }));
      },
      onRolledBack,
    }),
  };
};
