import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { memoEditSchema, type MemoState } from '../../entities/memoState';
import type { AccountStorage } from '../account/accountStorage';

export type MemoStore = StoreApi<MemoState> & { restored: Promise<void> };

const localEditsSchema = z.object({ queuedEdits: z.array(memoEditSchema), conflicts: z.array(memoEditSchema) });

/** Writes the edits that exist only on this device to storage on every change. They survive an expired session. */
export const createMemoStore = (storage: AccountStorage): MemoStore => {
  const slot = storage.slot('memoEdits', localEditsSchema, { outlivesExpiry: true });
  const store = createStore<MemoState>(() => ({
    restored: false,
    serverMemos: {},
    queuedEdits: [],
    conflicts: [],
    failedIds: [],
    storageFailed: false,
  }));

  const persistEdits = async ({ queuedEdits, conflicts }: MemoState, previous: MemoState): Promise<void> => {
    if (queuedEdits === previous.queuedEdits && conflicts === previous.conflicts) return;
    const written = await slot.write({ queuedEdits, conflicts });
    store.setState({ storageFailed: !written });
  };

  const restoreEdits = async (): Promise<void> => {
    store.setState((await slot.read()) ?? {});
    store.subscribe(persistEdits);
  };

  return { ...store, restored: restoreEdits() };
};
