import type { Announcement } from '@kkachi/api';
import { orderBy } from 'es-toolkit';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type MemoState, selectHasMemo } from '../../entities/memoState';
import { useAccount } from './useAccount';

/** The announcements that have a memo, newest first. They come from the device, so they are there offline. */
export const useMemoAnnouncements = (): Announcement[] => {
  const { memos } = useAccount();
  const announcements = orderBy(useStore(memos.announcementCache), ['sortKey'], ['desc']);
  const selectWithMemo = (state: MemoState): Announcement[] =>
    announcements.filter(({ id }) => selectHasMemo(state, id));
  return useStore(memos.store, useShallow(selectWithMemo));
};
