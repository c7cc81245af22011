import { useState } from 'react';

import { useAccount } from '../../../stores/useAccount';

type PullToRefresh = { refreshing: boolean; onRefresh: () => Promise<void> };

export const usePullToRefresh = (onRefreshed: () => void): PullToRefresh => {
  const { feed, boards, reads } = useAccount();
  // Not a mutation's `isPending`, which updates a tick late: RefreshControl would close its spinner in between.
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = async (): Promise<void> => {
    setRefreshing(true);
    await Promise.allSettled([feed.refresh(), boards.list.refresh(), reads.refresh()]);
    setRefreshing(false);
    onRefreshed();
  };

  return { refreshing, onRefresh };
};
