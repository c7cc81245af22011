import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeedFilter } from '../../../../entities/feedFilter';
import { AnnouncementRow } from '../../../components/AnnouncementRow';
import { ListEnd } from '../../../components/ListEnd';
import { useAccount } from '../../../stores/useAccount';
import { useColors } from '../../../styles/theme';
import { DayHeading } from './DayHeading';
import { EmptyFeed } from './EmptyFeed';
import { entryKey, type FeedEntry, isHeading, withDayHeadings } from './feedEntries';
import { NewPostsPill } from './NewPostsPill';
import { usePaging } from './usePaging';
import { usePullToRefresh } from './usePullToRefresh';
import { useRevealNewPosts } from './useRevealNewPosts';
import { useShownPosts } from './useShownPosts';

const NEAR_TOP = 24;

const entryType = (entry: FeedEntry): string =>
  isHeading(entry) ? 'heading' : entry.posters.length > 0 ? 'poster' : 'text';

export const FeedList = ({ filter }: { filter: FeedFilter }): ReactNode => {
  const { t } = useTranslation('feed');
  const colors = useColors();
  const { feed, ports } = useAccount();
  const list = useRef<FlashListRef<FeedEntry>>(null);

  const { posts, dropOpened } = useShownPosts(filter);
  const { entries, headingIndices } = useMemo(() => withDayHeadings(posts), [posts]);
  const paging = usePaging(filter, posts.length === 0);
  const newPosts = useRevealNewPosts(filter, entries, list);
  const pullToRefresh = usePullToRefresh(dropOpened);

  useScrollToTop(list);
  useEffect(() => feed.setAtTop(true), [feed]);

  const renderEntry = useCallback<ListRenderItem<FeedEntry>>(
    ({ item, target }) =>
      isHeading(item) ? (
        <DayHeading day={item} stuck={target === 'StickyHeader'} />
      ) : (
        <AnnouncementRow announcement={item} chosenTopics={filter.topics} />
      ),
    [filter.topics],
  );

  return (
    <View style={styles.room}>
      {posts.length === 0 ? (
        <EmptyFeed filter={filter} paging={paging} />
      ) : (
        <FlashList
          ref={list}
          testID="feed-list"
          data={entries}
          renderItem={renderEntry}
          keyExtractor={entryKey}
          getItemType={entryType}
          stickyHeaderIndices={headingIndices}
          stickyHeaderConfig={{ useNativeDriver: ports.hasNativeAnimationDriver }}
          onScroll={({ nativeEvent }) => feed.setAtTop(nativeEvent.contentOffset.y < NEAR_TOP)}
          onEndReached={paging.loadMore}
          onEndReachedThreshold={2}
          ListFooterComponent={
            <ListEnd
              hasMore={paging.hasMore}
              failed={paging.error !== null}
              endText={t('end')}
              onRetry={paging.retry}
            />
          }
          refreshControl={
            <ports.RefreshControl
              {...pullToRefresh}
              tintColor={colors.accent}
              colors={[colors.accent]}
              progressBackgroundColor={colors.card}
            />
          }
        />
      )}
      <NewPostsPill filter={filter} busy={newPosts.busy} onPress={newPosts.reveal} />
    </View>
  );
};

const styles = StyleSheet.create({ room: { flex: 1, overflow: 'hidden' } });
