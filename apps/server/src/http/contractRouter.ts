import { contract, parseRequest, resolveRoute, routeKeys } from '@kkachi/api';
import { json, type RequestHandler, Router } from 'express';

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
import { limitAccounts } from './limitRate';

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
  };

  const requireSession: RequestHandler[] = [
    async (request, response, next) => {
      response.locals.session = await authenticate(request.headers.authorization);
      next();
    },
    limitAccounts(context.settings.RATE_LIMIT_PER_ACCOUNT),
  ];
  // Every body is JSON, so one that is labelled otherwise is read and not silently dropped.
  const readBody = json({ limit: '128kb', type: () => true });

  const router = Router();
  for (const key of routeKeys) {
    const route = contract[key];
    const handleRequest = handlers[key] as (request: object) => Promise<object | void>;
    const sendReply: RequestHandler = async (request, response) => {
      const reply = await handleRequest({ ...parseRequest(key, request), ...response.locals.session });
      // A phone's HTTP cache would keep one account's data for the next to find.
      response.setHeader('cache-control', 'no-store');
      if (!route.reply || !reply) return void response.status(204).end();
      const bytes = encodeReply(reply);
      response
        .writeHead(200, { 'content-type': 'application/json; charset=utf-8', 'content-length': bytes.length })
        .end(bytes);
    };
    const { method, path } = resolveRoute(key, (name) => `:${name}`);
    router[method.toLowerCase() as Lowercase<typeof method>](
      path,
      route.public ? [] : requireSession,
      route.body ? readBody : [],
      sendReply,
    );
  }
  return router.get('/events', ...requireSession, (_request, response) =>
    streams.open(response.locals.session, response),
  );
};
