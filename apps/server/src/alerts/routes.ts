import type { alertRoutes } from '@kkachi/api';
import { and, eq } from 'drizzle-orm';

import { requireBoard } from '../boards/requireBoard';
import type { Context } from '../context';
import { boardBells, keywords } from '../db/schema/alerts';
import { hintUsers } from '../events/publish';
import type { Handlers } from '../http/handlers';
import { registerDevice } from './devices';
import { createAlertReader, takeFromOutbox } from './outbox';
import { listWatches, putKeyword, turnBellOn } from './watches';

export const alertHandlers = (context: Context): Handlers<typeof alertRoutes> => {
  const { db } = context;
  const hintWatches = (userId: string): Promise<void> => hintUsers(db, [userId], 'watches');

  return {
    'PUT /device': ({ body, ...session }) => registerDevice(context, session, body),
    'GET /alerts': createAlertReader(context),
    'POST /alerts/receipts': ({ body, ...session }) => takeFromOutbox(context, session, body.ids),
    'GET /watches': ({ userId }) => listWatches(context, userId),

    'PUT /bells/{boardId}': async ({ userId, params: { boardId } }) => {
      await requireBoard(db, boardId);
      await turnBellOn(context, userId, boardId);
      await hintWatches(userId);
    },

    'DELETE /bells/{boardId}': async ({ userId, params: { boardId } }) => {
      await requireBoard(db, boardId);
      await db.delete(boardBells).where(and(eq(boardBells.userId, userId), eq(boardBells.boardId, boardId)));
      await hintWatches(userId);
    },

    'PUT /keywords': async ({ userId, body }) => {
      const keyword = await putKeyword(context, userId, body);
      await hintWatches(userId);
      return keyword;
    },

    'DELETE /keywords/{id}': async ({ userId, params: { id } }) => {
      await db.delete(keywords).where(and(eq(keywords.userId, userId), eq(keywords.id, id)));
      await hintWatches(userId);
    },
  };
};
