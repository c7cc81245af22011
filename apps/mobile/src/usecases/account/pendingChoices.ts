import { createStore, type StoreApi } from 'zustand';

export type PendingChoices<Key extends string, Value> = {
  /** Choices that the server has not answered yet. A screen shows these over the server's values. */
  store: StoreApi<Partial<Record<Key, Value>>>;
  choose: (key: Key, value: Value) => void;
};

type Handlers<Key, Value> = {
  /** Sends one choice, and records it once it is accepted. */
  send: (key: Key, value: Value) => Promise<void>;
  onRolledBack: (key: Key, error: unknown) => void;
};

/** For controls that answer at once. Each key has one request under way, so the last tap wins however replies race. */
export const createPendingChoices = <Key extends string, Value>({
  send,
  onRolledBack,
}: Handlers<Key, Value>): PendingChoices<Key, Value> => {
  const store = createStore<Partial<Record<Key, Value>>>(() => ({}));

  const deliver = async (key: Key): Promise<void> => {
    const value = store.getState()[key] as Value;
    const [outcome] = await Promise.allSettled([send(key, value)]);
    if (store.getState()[key] !== value) return deliver(key);

    const { [key]: _, ...others } = store.getState();
    store.setState(others as Partial<Record<Key, Value>>, true);
    if (outcome.status === 'rejected') onRolledBack(key, outcome.reason);
  };

  return {
    store,
    choose: (key, value) => {
      const underWay = Object.hasOwn(store.getState(), key);
      store.setState((choices) => ({ ...choices, [key]: value }));
      if (!underWay) void deliver(key);
    },
  };
};
