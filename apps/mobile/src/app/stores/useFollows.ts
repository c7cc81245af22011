import type { Board } from '@kkachi/api';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAccount } from './useAccount';

/** Whether the student follows a board, counting taps that the server has not answered yet. */
export const useFollows = (): ((board: Board) => boolean) => {
  const pending = useStore(useAccount().boards.following.store);
  return useCallback((board) => pending[board.id] ?? board.subscribed, [pending]);
};
