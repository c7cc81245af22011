import type { AccountHint } from '@kkachi/api';
import { QueryObserver, type QueryObserverOptions } from '@tanstack/react-query';

import type { AccountScope } from './accountScope';
import type { Slot } from './accountStorage';

export type SyncedQuery<Data> = {
  /** For `useQuery({ ...options, select })`. */
  options: Required<Pick<QueryObserverOptions<Data>, 'queryKey'>> & { queryFn: () => Promise<Data>; staleTime: number };
  /** Settles once the device's copy has been read. */
  restored: Promise<void>;
  current: () => Data | undefined;
  watch: (onData: (data: Data) => void) => void;
  /** Never rejects: a failure stays on the query. */
  refresh: () => Promise<void>;
  /** Records a change that the server has accepted. */
  update: (change: (data: Data) => Data) => void;
};

type Definition<Data> = {
  name: string;
  slot: Slot<Data>;
  fetch: () => Promise<Data>;
  hints: AccountHint['type'][];
};

/** Server data that is kept on the device, and asked for again on its hints and after any gap in them. */
export const createSyncedQuery = <Data>(
  { queryClient, live, onClose }: AccountScope,
  { name, slot, fetch, hints }: Definition<Data>,
): SyncedQuery<Data> => {
  const queryKey = [name];
  const options = { queryKey, queryFn: fetch, staleTime: Infinity, retryOnMount: false };
  const observer = new QueryObserver<Data>(queryClient, { ...options, enabled: false, notifyOnChangeProps: ['data'] });

  const current = (): Data | undefined => queryClient.getQueryData<Data>(queryKey);
  const watch = (onData: (data: Data) => void): void =>
    onClose(observer.subscribe(({ data }) => data !== undefined && onData(data)));
  const refresh = async (): Promise<void> => {
    // A reply that is already on its way may predate the change that prompted this.
    await queryClient.cancelQueries({ queryKey, exact: true });
    await observer.refetch();
  };

  watch(slot.write);
  live.onResync(refresh);
  hints.forEach((type) => live.onHint(type, refresh));

  return {
    options,
    restored: slot.read().then((stored) => {
      if (stored !== undefined && current() === undefined) queryClient.setQueryData<Data>(queryKey, () => stored);
    }),
    current,
    watch,
    refresh,
    update: (change) => {
      queryClient.setQueryData<Data>(queryKey, (data) => (data === undefined ? undefined : change(data)));
      if (queryClient.isFetching({ queryKey, exact: true })) void refresh();
    },
  };
};
