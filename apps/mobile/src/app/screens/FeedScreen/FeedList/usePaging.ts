import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { reachOf, THE_END } from '../../../../entities/feedCopy';
import type { FeedFilter } from '../../../../entities/feedFilter';
import { useAccount } from '../../../stores/useAccount';
import { useOnline } from '../../../stores/useOnline';

export type Paging = { hasMore: boolean; error: unknown; loadMore: () => void; retry: () => void };

/** Pages on from where the device's copy ends. While nothing matches there is no list to scroll, so it pages unasked. */
export const usePaging = (filter: FeedFilter, isEmpty: boolean): Paging => {
  const { feed } = useAccount();
  const online = useOnline();
  const hasMore = useStore(feed.store, ({ copy }) => copy !== null && reachOf(copy, filter) !== THE_END);
  const { mutate, isPending, error } = useMutation({ mutationFn: () => feed.loadMore(filter) });
  const canLoad = hasMore && !isPending && !error;

  useEffect(() => void (isEmpty && canLoad && mutate()), [isEmpty, canLoad, mutate]);

  const resume = useEffectEvent(() => void (error && mutate()));
  useEffect(() => void (online && resume()), [online]);

  return { hasMore, error, loadMore: () => void (canLoad && mutate()), retry: () => mutate() };
};
