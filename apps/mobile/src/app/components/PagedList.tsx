import type { Announcement } from '@kkachi/api';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';

import type { PagedAnnouncements } from '../queries/usePagedAnnouncements';
import { useOnline } from '../stores/useOnline';
import { SkeletonRows } from './AnnouncementRow/SkeletonRows';
import { ListEnd } from './ListEnd';
import { LoadFailure } from './LoadFailure';

type Props = {
  result: PagedAnnouncements;
  /** The list returns to its top when this changes. */
  subject: string;
  renderRow: (announcement: Announcement) => ReactElement;
  empty: ReactNode;
  endText: string;
  bottomInset?: number;
};

const NO_SCROLL_ANCHORING = { disabled: true };

/** A server-paginated list, with its loading, error and empty states. */
export const PagedList = ({ result, subject, renderRow, empty, endText, bottomInset }: Props): ReactNode => {
  const { data, error, hasNextPage, isRefetching, isFetchNextPageError, isPlaceholderData, fetchNextPage, refetch } =
    result;
  const listRef = useRef<FlashListRef<Announcement>>(null);
  const online = useOnline();

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [subject]);
  const retryFailedRequest = useEffectEvent(() => void (error && (isFetchNextPageError ? fetchNextPage() : refetch())));
  useEffect(() => void (online && retryFailedRequest()), [online]);

  const loadNextPage = async (): Promise<void> => {
    if (!hasNextPage || isPlaceholderData || error) return;
    // FlashList reports the end only once, so a report during a refetch is deferred and not dropped.
    if (isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  };

  if (!data) return error ? <LoadFailure error={error} onRetry={refetch} /> : <SkeletonRows />;
  if (data.length === 0) return isPlaceholderData ? <SkeletonRows /> : empty;

  return (
    <FlashList
      ref={listRef}
      data={data}
      renderItem={({ item }) => renderRow(item)}
      keyExtractor={(item) => item.id}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={2}
      ListFooterComponent={
        <ListEnd hasMore={hasNextPage} failed={error !== null} endText={endText} onRetry={fetchNextPage} />
      }
    />
  );
};
