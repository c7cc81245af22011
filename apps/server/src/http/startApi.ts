import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { parse } from 'node:querystring';
import { promisify } from 'node:util';
import { constants } from 'node:zlib';

import { ApiError } from '@kkachi/api';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Context } from '../context';
import { createEventStreams, type EventStreams } from '../events/eventStreams';
import { imageRouter } from '../posters/routes';
import { answerError } from './answerError';
import { contractRouter } from './contractRouter';
import { limitAddresses } from './limitRate';
import { logRequests } from './logRequests';

// Longer than a proxy keeps an idle connection, so that it never reuses one that we are closing.
const KEEP_ALIVE_MS = 130_000;
// Each sign-in costs a call to a provider, whose quota is the whole app's.
const SIGN_IN_SHARE = 1 / 50;
// Half the default's time, for a twentieth more bytes.
const LIGHT_COMPRESSION = { level: 2, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } } };

// Node's parser turns a bad escape into U+FFFD, and the search would quietly be for something else.
const parseQuery = (query: string | null): object => {
  decodeURIComponent(query ?? '');
  return parse(query ?? '');
};

const createApp = (context: Context, streams: EventStreams): Express => {
  const { settings, logger, middleware } = context;
  return express()
    .set('trust proxy', settings.TRUSTED_PROXIES)
    .set('query parser', parseQuery)
    .use(logRequests(logger), ...middleware, helmet())
    .use(limitAddresses(settings.RATE_LIMIT_PER_ADDRESS))
    .use('/auth', limitAddresses(Math.ceil(settings.RATE_LIMIT_PER_ADDRESS * SIGN_IN_SHARE)))
    .use(compression(LIGHT_COMPRESSION), contractRouter(context, streams), imageRouter(context))
    .use(() => {
      throw new ApiError(404, 'not_found', 'There is no such route');
    })
    .use(answerError(logger));
};

/** Lets the requests under way finish, and takes no more. */
const drain = async (server: Server): Promise<void> => {
  server.prependListener('request', (_request, response) => response.setHeader('connection', 'close'));
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  await promisify(server.close.bind(server))().finally(() => clearInterval(sweep));
};

export const startApi = async (context: Context): Promise<{ port: number; stop: () => Promise<void> }> => {
  const streams = createEventStreams(context);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(context, streams));
  await once(server.listen(context.settings.PORT, context.settings.HOST), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    stop: async () => void (await Promise.all([drain(server), streams.close()])),
  };
};
