import type { Announcement, AnnouncementPage } from '@kkachi/api';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { PAGED_LIST } from '../../usecases/feed/announcementQueries';

export type PagedAnnouncements = UseInfiniteQueryResult<Announcement[]>;

const allItems = ({ pages }: InfiniteData<AnnouncementPage>): Announcement[] => pages.flatMap((page) => page.items);

/** Each key has its own replies, so a slow one never replaces a newer. The last rows stay until the next come. */
export const usePagedAnnouncements = (
  key: unknown[],
  fetchPage: (cursor: string | undefined) => Promise<AnnouncementPage>,
): PagedAnnouncements =>
  useInfiniteQuery({
    queryKey: [PAGED_LIST, ...key],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    select: allItems,
  });
