import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { filterKey } from '../../../entities/feedFilter';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { TopicChips } from '../../components/TopicChips';
import { useAccount } from '../../stores/useAccount';
import { ActiveFilters } from './ActiveFilters';
import { BoardSheet } from './BoardSheet';
import { FeedList } from './FeedList';
import { FeedStrip } from './FeedStrip';
import { FeedTitle } from './FeedTitle';
import { MarkAllRead } from './MarkAllRead';

export const FeedScreen = (): ReactNode => {
  const { feed } = useAccount();
  const filter = useStore(feed.filter);
  const [choosingBoard, setChoosingBoard] = useState(false);
  const openBoardSheet = (): void => setChoosingBoard(true);

  return (
    <Screen>
      <TitleBar title={<FeedTitle onPress={openBoardSheet} />} trailing={<MarkAllRead boardId={filter.boardId} />} />
      <FeedStrip onShowBoards={openBoardSheet} />
      <TopicChips topics={filter.topics} onChange={(topics) => feed.filter.setState({ topics })} />
      <ActiveFilters />
      <FeedList key={filterKey(filter)} filter={filter} />
      <BoardSheet open={choosingBoard} onClose={() => setChoosingBoard(false)} />
    </Screen>
  );
};
