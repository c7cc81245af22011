import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { type FeedFilter, NO_FILTER } from '../../../../entities/feedFilter';
import { SkeletonRows } from '../../../components/AnnouncementRow/SkeletonRows';
import { LoadFailure } from '../../../components/LoadFailure';
import { MascotMessage } from '../../../components/MascotMessage';
import { useBoards } from '../../../queries/useBoards';
import { useAccount } from '../../../stores/useAccount';
import { useFollows } from '../../../stores/useFollows';
import { useOnline } from '../../../stores/useOnline';
import type { Paging } from './usePaging';

/** The loading, error and empty states of a feed without rows. */
export const EmptyFeed = ({ filter, paging }: { filter: FeedFilter; paging: Paging }): ReactNode => {
  const { t } = useTranslation(['feed', 'common']);
  const navigation = useNavigation();
  const { feed } = useAccount();
  const { copy, error } = useStore(feed.store);
  const isFollowed = useFollows();
  // Includes pending subscriptions, because Board picker's Done does not wait for the server.
  const followedBoards = useBoards().data?.filter(isFollowed) ?? [];
  const online = useOnline();

  if (!copy || followedBoards.some(({ id }) => !copy.boardIds.includes(id))) {
    return error ? <LoadFailure error={error} onRetry={feed.refresh} /> : <SkeletonRows />;
  }

  const chooseBoards = { label: t('chooseBoards'), onPress: () => navigation.navigate('BoardPicker') };
  const showAll = { label: t('showAll'), onPress: () => feed.filter.setState(NO_FILTER) };
  if (copy.boardIds.length === 0)
    return <MascotMessage title={t('noBoards')} hint={t('noBoardsHint')} action={chooseBoards} />;

  if (paging.hasMore && online) {
    return paging.error ? <LoadFailure error={paging.error} onRetry={async () => paging.retry()} /> : <SkeletonRows />;
  }

  const offlineHint = paging.hasMore ? t('common:moreOffline') : undefined;
  if (filter.unreadOnly)
    return <MascotMessage title={t('caughtUp')} hint={offlineHint ?? t('caughtUpHint')} action={showAll} />;
  if (filter.topics.length > 0) {
    const clearTopics = { label: t('common:topic.clear'), onPress: () => feed.filter.setState({ topics: [] }) };
    return <MascotMessage title={t('common:topic.none')} hint={offlineHint} action={clearTopics} />;
  }
  return (
    <MascotMessage
      title={t('noPosts')}
      hint={offlineHint ?? t('noPostsHint')}
      action={filter.boardId ? showAll : chooseBoards}
    />
  );
};
