import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { localName } from '../../../entities/localName';
import { useFollowedBoards } from '../../queries/useBoards';
import { useAccount } from '../../stores/useAccount';

/** The name of the one board that the feed is narrowed to, if it is. */
export const useShownBoardName = (): string | undefined => {
  const { i18n } = useTranslation();
  const boardId = useStore(useAccount().feed.filter, (filter) => filter.boardId);
  const board = useFollowedBoards().data?.find(({ id }) => id === boardId);
  return board && localName(i18n.language, board.name, board.nameEn);
};
