import { type Announcement, type AnnouncementId, ApiError } from '@kkachi/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findInPagedLists, ONE_ANNOUNCEMENT } from '../../usecases/feed/announcementQueries';
import { useAccount } from '../stores/useAccount';

// Hints come only for followed boards, so a body that is on its way is also asked for.
const PENDING_BODY_POLL_MS = 3_000;

/** Starts from any copy on the device, so it is there at once and offline. Null once it has been taken down. */
export const useAnnouncement = (id: AnnouncementId): UseQueryResult<Announcement | null> => {
  const { api, queryClient, feed, saved, memos } = useAccount();
  const isWanted = (item: Announcement): boolean => item.id === id;

  return useQuery<Announcement | null>({
    queryKey: [ONE_ANNOUNCEMENT, id],
    queryFn: () =>
      api('GET /announcements/{id}', { params: { id } }).catch((error: unknown) => {
        if (error instanceof ApiError && error.status === 404) return null;
        throw error;
      }),
    initialData: () =>
      feed.store.getState().copy?.items.find(isWanted) ??
      saved.list.current()?.find(isWanted) ??
      findInPagedLists(queryClient, id) ??
      memos.findAnnouncement(id),
    refetchInterval: ({ state }) => (state.data?.bodyPending ? PENDING_BODY_POLL_MS : false),
  });
};
