import type { FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { type RefObject, useEffect, useEffectEvent } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { waitingIds } from '../../../../entities/feedCopy';
import type { FeedFilter } from '../../../../entities/feedFilter';
import { useAccount } from '../../../stores/useAccount';
import { type FeedEntry, isHeading } from './feedEntries';

/** Lets the waiting posts in and goes to the first of them, which is not at the top when it was found late. */
export const useRevealNewPosts = (
  filter: FeedFilter,
  entries: FeedEntry[],
  list: RefObject<FlashListRef<FeedEntry> | null>,
): { reveal: () => void; busy: boolean } => {
  const { feed } = useAccount();
  const animated = !useReducedMotion();

  const {
    mutate,
    isPending,
    data: revealedIds,
  } = useMutation({
    mutationFn: async () => {
      const { copy } = feed.store.getState();
      await feed.refresh();
      return copy ? waitingIds(copy, filter) : [];
    },
  });

  const goTo = useEffectEvent((ids: string[]) => {
    // One entry higher, so that the stuck heading does not cover the post.
    const index = entries.findIndex((entry) => !isHeading(entry) && ids.includes(entry.id)) - 1;
    // Unlike `scrollToTop`, this pauses FlashList's offset correction, which would interrupt the scroll.
    void list.current?.scrollToIndex({ index: Math.max(index, 0), animated });
  });
  useEffect(() => revealedIds && goTo(revealedIds), [revealedIds]);

  return { reveal: () => mutate(), busy: isPending };
};
