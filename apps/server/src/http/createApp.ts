import { constants } from 'node:zlib';

import { ApiError } from '@kkachi/api';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Context } from '../context';
import type { EventStreams } from '../events/eventStreams';
import { imageRouter } from '../posters/routes';
import { answerError } from './answerError';
import { contractRouter } from './contractRouter';
import { limitAddresses } from './limitRate';
import { logRequests } from './logRequests';
import { parseQueryString } from './parseQueryString';

// Each sign-in costs a call to a provider, whose quota is the whole app's.
const SIGN_IN_LIMIT_RATIO = 1 / 50;
// Half the CPU time of the defaults, for 5% more bytes.
const COMPRESSION_OPTIONS = { level: 2, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } } };

export const createApp = (context: Context, streams: EventStreams): Express => {
  const { settings, logger, middleware } = context;
  return express()
    .set('trust proxy', settings.TRUSTED_PROXIES)
    .set('query parser', parseQueryString)
    .use(logRequests(logger), ...middleware, helmet())
    .use(limitAddresses(settings.RATE_LIMIT_PER_ADDRESS))
    .use('/auth', limitAddresses(Math.ceil(settings.RATE_LIMIT_PER_ADDRESS * SIGN_IN_LIMIT_RATIO)))
    .use(compression(COMPRESSION_OPTIONS), contractRouter(context, streams), imageRouter(context))
    .use(() => {
      throw new ApiError(404, 'not_found', 'There is no such route');
    })
    .use(answerError(logger));
};
