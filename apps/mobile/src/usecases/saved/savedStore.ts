import { type Announcement, type AnnouncementId, announcementSchema } from '@kkachi/api';
import { createStore, type StoreApi } from 'zustand';

import {
  applySavedItem,
  getChangedFields,
  reuseUnchangedItems,
  type SaveState,
  UNSAVED,
} from '../../entities/savedItems';
import type { AccountScope } from '../account/accountScope';
import { createPendingChoices } from '../account/pendingChoices';
import { createSyncedQuery, type SyncedQuery } from '../account/syncedQuery';

type OptimisticState = {
  /** False until the list has been read from the device or the server. */
  loaded: boolean;
  /** The server's list with the pending changes applied. */
  items: Announcement[];
  /** `items`, and the announcements whose unsave is pending. */
  itemsById: Map<AnnouncementId, Announcement>;
};

export type SavedStore = {
  /** What the server has accepted. */
  list: SyncedQuery<Announcement[]>;
  /** What the screens show. */
  store: StoreApi<OptimisticState>;
  setSaveState: (announcement: Announcement, state: SaveState) => void;
};

/** Cached copies of `announcement` go stale, so its own fields count only until the list has loaded. */
export const selectSaveState = ({ loaded, itemsById }: OptimisticState, announcement: Announcement): SaveState => {
  const { saved, ownDeadlineAt, applied } = itemsById.get(announcement.id) ?? (loaded ? UNSAVED : announcement);
  return { saved, ownDeadlineAt, applied };
};

export const createSavedStore = (
  scope: AccountScope,
  onRolledBack: (error: unknown, retryChange: () => void) => void,
): SavedStore => {
  const { api, storage, queryClient } = scope;

  queryClient.setQueryDefaults(['saved'], {
    structuralSharing: (previous, next) =>
      reuseUnchangedItems(previous as Announcement[] | undefined, next as Announcement[]),
  });
  const list = createSyncedQuery(scope, {
    name: 'saved',
    slot: storage.listSlot('saved', announcementSchema),
    fetch: async () => (await api('GET /saved')).items,
    hints: ['saved'],
  });
  const findAccepted = (id: AnnouncementId): Announcement | undefined => list.current()?.find((item) => item.id === id);

  const sendItem = (item: Announcement): Promise<void> => {
    const params = { id: item.id };
    if (!item.saved) return api('DELETE /saved/{id}', { params });
    return api('PUT /saved/{id}', { params, body: getChangedFields(findAccepted(item.id) ?? UNSAVED, item) });
  };

  const failedItems = new Map<AnnouncementId, Announcement>();
  const pending = createPendingChoices<AnnouncementId, Announcement>({
    send: async (id, item) => {
      try {
        await sendItem(item);
      } catch (error) {
        failedItems.set(id, item);
        // The server may have applied the request anyway, and a queued change is diffed against the list.
        if (pending.store.getState()[id] !== item) await list.refresh();
        throw error;
      }
      if (list.current()) list.update((items) => applySavedItem(items, item));
      else await list.refresh();
    },
    onRolledBack: (id, error) => onRolledBack(error, () => pending.choose(id, failedItems.get(id)!)),
  });

  const computeState = (): OptimisticState => {
    const pendingItems = Object.values(pending.store.getState()).filter((item) => item !== undefined);
    const items = pendingItems.reduce(applySavedItem, list.current() ?? []);
    const itemsById = new Map([...items, ...pendingItems].map((item) => [item.id, item]));
    return { loaded: list.current() !== undefined, items, itemsById };
  };
  const store = createStore(computeState);
  list.watch(() => store.setState(computeState));
  pending.store.subscribe(() => store.setState(computeState));

  return {
    list,
    store,
    setSaveState: (announcement, state) =>
      pending.choose(announcement.id, { ...(findAccepted(announcement.id) ?? announcement), ...state }),
  };
};
