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

const FREE_POSITION = { disabled: true };

/** A list that the server pages, in each of its states. */
export const PagedList = ({ result, subject, renderRow, empty, endText, bottomInset }: Props): ReactNode => {
  const { data, error, hasNextPage, isFetching, isFetchNextPageError, isPlaceholderData, fetchNextPage, refetch } =
    result;
  const list = useRef<FlashListRef<Announcement>>(null);
  const online = useOnline();

  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [subject]);
  const resume = useEffectEvent(() => void (error && (isFetchNextPageError ? fetchNextPage() : refetch())));
  useEffect(() => void (online && resume()), [online]);

  if (!data) return error ? <LoadFailure error={error} onRetry={refetch} /> : <SkeletonRows />;
  if (data.length === 0) return isPlaceholderData ? <SkeletonRows /> : empty;

  return (
    <FlashList
      ref={list}
      data={data}
      renderItem={({ item }) => renderRow(item)}
      keyExtractor={(item) => item.id}
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      onEndReached={() => void (hasNextPage && !isFetching && !error && fetchNextPage())}
      onEndReachedThreshold={2}
      ListFooterComponent={
        <ListEnd hasMore={hasNextPage} failed={error !== null} endText={endText} onRetry={fetchNextPage} />
      }
    />
  );
};
