import { type Board, type BoardId, boardSchema } from '@kkachi/api';
import { z } from 'zod';

import { localName } from '../entities/localName';
import type { AccountScope } from './account/accountScope';
import { createPendingChoices, type PendingChoices } from './account/pendingChoices';
import { createSyncedQuery, type SyncedQuery } from './account/syncedQuery';

export type Boards = { list: SyncedQuery<Board[]>; following: PendingChoices<BoardId, boolean> };

export const createBoards = (scope: AccountScope): Boards => {
  const { api, storage, toasts, i18n } = scope;

  const list = createSyncedQuery(scope, {
    name: 'boards',
    slot: storage.slot('boards', z.array(boardSchema)),
    fetch: async () => (await api('GET /boards')).items,
    hints: ['boards'],
  });

  const following = createPendingChoices<BoardId, boolean>({
    send: async (boardId, subscribed) => {
      await api(subscribed ? 'PUT /subscriptions/{boardId}' : 'DELETE /subscriptions/{boardId}', {
        params: { boardId },
      });
      list.update((boards) => boards.map((board) => (board.id === boardId ? { ...board, subscribed } : board)));
    },
    onRolledBack: (boardId) => {
      const board = list.current()?.find(({ id }) => id === boardId);
      const name = board ? localName(i18n.language, board.name, board.nameEn) : boardId;
      toasts.show({ message: i18n.t('common:followFailed', { name }) });
    },
  });

  return { list, following };
};
