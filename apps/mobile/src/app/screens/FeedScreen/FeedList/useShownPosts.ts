import type { Announcement } from '@kkachi/api';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { shownItems } from '../../../../entities/feedCopy';
import type { FeedFilter } from '../../../../entities/feedFilter';
import { isUnread } from '../../../../entities/readState';
import { useAccount } from '../../../stores/useAccount';

/** Under "unread only", a post opened from this list stays in it, so that Back restores the scroll position. */
export const useShownPosts = (filter: FeedFilter): { posts: Announcement[]; dropOpened: () => void } => {
  const { feed, reads } = useAccount();
  const copy = useStore(feed.store, (state) => state.copy);
  const readState = useStore(reads.store, (state) => (filter.unreadOnly ? state : null));
  const [openedEarlier, setOpenedEarlier] = useState(reads.store.getState().openedIds);

  const posts = useMemo(() => {
    const matching = copy ? shownItems(copy, filter) : [];
    if (!readState) return matching;
    const wasOpenedFromList = ({ id, boardId }: Announcement): boolean =>
      readState.openedIds.has(id) &&
      !openedEarlier.has(id) &&
      Number(id) > (readState.boards?.get(boardId)?.readThrough ?? 0);
    return matching.filter((post) => isUnread(readState, post) || wasOpenedFromList(post));
  }, [copy, filter, readState, openedEarlier]);

  return { posts, dropOpened: () => setOpenedEarlier(reads.store.getState().openedIds) };
};
