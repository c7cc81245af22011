import type { Announcement, AnnouncementId, AnnouncementPage } from '@kkachi/api';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Changes } from '../../entities/feedCopy';
import type { AccountScope } from '../account/accountScope';
import type { Feed } from './feed';

/** Starts the key of every paged list outside the feed, such as a search, so that edits and takedowns reach it. */
export const PAGED_LIST = 'pagedList';
/** Follows `PAGED_LIST` in the key of Closing soon. */
export const DEADLINE_LIST = 'deadlines';
export const ONE_ANNOUNCEMENT = 'announcement';

type PagedList = InfiniteData<AnnouncementPage>;

export const findInPagedLists = (queryClient: QueryClient, id: AnnouncementId): Announcement | undefined =>
  queryClient
    .getQueriesData<PagedList>({ queryKey: [PAGED_LIST] })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find((item) => item.id === id);

/** Edits and takedowns applied to a list, which gains nothing and keeps its order. */
export const patchAnnouncements = (list: Announcement[], { items, hiddenIds }: Changes): Announcement[] =>
  list
    .filter(({ id }) => !hiddenIds.includes(id))
    .map((held) => items.find((item) => item.id === held.id && item.revision > held.revision) ?? held);

const patchQueries = (queryClient: QueryClient, changes: Changes): void => {
  queryClient.setQueriesData<PagedList>(
    { queryKey: [PAGED_LIST] },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: patchAnnouncements(page.items, changes) })),
      },
  );
  const touched = new Set<unknown>([...changes.items.map((item) => item.id), ...changes.hiddenIds]);
  void queryClient.invalidateQueries({
    queryKey: [ONE_ANNOUNCEMENT],
    predicate: ({ queryKey: [, id] }) => !changes.complete || touched.has(id),
  });
};

export const keepQueriesCurrent = ({ queryClient, live }: AccountScope, feed: Feed): void => {
  const invalidateLists = (...key: string[]): void =>
    void queryClient.invalidateQueries({ queryKey: [PAGED_LIST, ...key] });

  feed.onChanges((changes) => patchQueries(queryClient, changes));
  // The "My boards" scope depends on the subscriptions.
  live.onHint('boards', () => invalidateLists());
  // The order of Closing soon depends on the student's own deadlines.
  live.onHint('saved', () => invalidateLists(DEADLINE_LIST));
  // A list stays mounted while the app is in the background, possibly for days.
  live.onResync(() => invalidateLists());
};
