import { type announcementRoutes, ApiError } from '@kkachi/api';
import { searchTerms } from '@kkachi/rules';
import { sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { requireBoard } from '../boards/requireBoard';
import type { Context } from '../context';
import { announcements } from '../db/schema/announcements';
import { argument } from '../db/statement';
import type { Handlers } from '../http/handlers';
import type { ApiAnnouncement } from './announcementContent';
import { createAnnouncementLoader, prepareAnnouncementList } from './announcementList';
import { createChanges } from './changes';
import { copyIds } from './copies';
import { createDeadlines } from './deadlines';
import { TOP_OF_FEED } from './feedOrder';
import { createFeed } from './listFeed';
import { readPosition } from './position';

export const announcementHandlers = (context: Context): Handlers<typeof announcementRoutes> => {
  const feed = createFeed(context);
  const changes = createChanges(context);
  const deadlines = createDeadlines(context);
  const load = createAnnouncementLoader(context);
  const listCopies = prepareAnnouncementList(
    context,
    'copies',
    sql`select unnest(${copyIds}) from ${announcements} where ${announcements.id} = ${argument('id', 'bigint')}`,
  );

  const requireAnnouncement = async (userId: string, id: string): Promise<ApiAnnouncement> => {
    const [announcement] = await load(userId, [id]);
    if (!announcement) throw new ApiError(404, 'not_found', `There is no announcement ${id}`);
    return announcement;
  };

  return {
    'GET /announcements': async ({ userId, query }) => {
      const { cursor, limit, scope, topics, unread, q = '', board = null } = query;
      const position = cursor ? readPosition(cursor) : TOP_OF_FEED;
      const terms = searchTerms(q);
      // One more than the page tells whether another follows.
      const page = { ...position, userId, board, followedOnly: scope === 'subscribed', count: limit + 1 };
      const found = q && terms.length === 0 ? [] : await feed({ ...page, terms, topics, unread });
      if (board && found.length === 0) await requireBoard(context.db, board);
      return { items: found.slice(0, limit), nextCursor: found.length > limit ? found[limit - 1]!.sortKey : null };
    },

    'GET /announcements/{id}': ({ userId, params }) => requireAnnouncement(userId, params.id),

    'GET /announcements/{id}/copies': async ({ userId, params: { id } }) => {
      const [copies] = await Promise.all([listCopies({ userId, id }), requireAnnouncement(userId, id)]);
      return { items: copies.map((copy) => pick(copy, ['id', 'boardId', 'boardName', 'boardNameEn'])) };
    },

    'GET /changes': ({ userId, query }) => changes(userId, query.since),

    'GET /deadlines': ({ userId, query }) => deadlines(userId, query),
  };
};
