import { contract, parseRequest, resolveRoute, type RouteKey, routeKeys } from '@kkachi/api';
import { Router } from 'express';

import { accountHandlers } from '../accounts/routes';
import { createAuthenticator } from '../accounts/sessions';
import { alertHandlers } from '../alerts/routes';
import { boardHandlers } from '../boards/routes';
import { configHandlers } from '../config/routes';
import type { Context } from '../context';
import type { EventStreams } from '../events/eventStreams';
import { announcementHandlers } from '../feed/routes';
import { memoHandlers } from '../memos/routes';
import { readHandlers } from '../reads/routes';
import { savedHandlers } from '../saved/routes';
import { encodeReply } from './encodeReply';

export const contractRouter = (context: Context, streams: EventStreams): Router => {
  const authenticate = createAuthenticator(context);
  const handlers = {
    ...configHandlers(context),
    ...accountHandlers(context),
    ...boardHandlers(context),
    ...announcementHandlers(context),
    ...readHandlers(context),
    ...savedHandlers(context),
    ...memoHandlers(context),
    ...alertHandlers(context),
  } as Partial<Record<RouteKey, (request: object) => Promise<object | void>>>;

  const router = Router();
  for (const key of routeKeys) {
    const handle = handlers[key];
    if (!handle) continue;
    const { method, path } = resolveRoute(key, (name) => `:${name}`);
    router[method.toLowerCase() as Lowercase<typeof method>](path, async (request, response) => {
      const session = contract[key].public ? undefined : await authenticate(request.headers.authorization);
      const reply = await handle({ ...parseRequest(key, request), ...session });
      if (contract[key].reply && reply) response.type('json').send(encodeReply(reply));
      else response.status(204).end();
    });
  }
  router.get('/events', async (request, response) =>
    streams.open(await authenticate(request.headers.authorization), response),
  );
  return router;
};
