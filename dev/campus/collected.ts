import { checkBoardNow, readPostNow } from '@kkachi/server/collector/collectNow.ts';
import type { Context } from '@kkachi/server/context.ts';

import type { CampusPost } from './campus';

// The collector would come by within minutes. These send it at once.

export const collectBoard = async (context: Context, boardId: string): Promise<void> => {
  const { error } = await checkBoardNow(context, boardId);
  if (error) throw new Error(error);
};

export const collectChange = async (context: Context, { boardId, id, removed }: CampusPost): Promise<void> => {
  await collectBoard(context, boardId);
  // It takes two answers for the collector to believe a removal.
  for (let reads = removed ? 2 : 1; reads > 0; reads--) {
    const error = await readPostNow(context, boardId, String(id));
    if (error) throw new Error(error);
  }
};
