import type { Board } from '@kkachi/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../stores/useAccount';

export const useBoards = (): UseQueryResult<Board[]> => useQuery(useAccount().boards.list.options);

const onlyFollowed = (boards: Board[]): Board[] => boards.filter((board) => board.subscribed);

export const useFollowedBoards = (): UseQueryResult<Board[]> =>
  useQuery({ ...useAccount().boards.list.options, select: onlyFollowed });
