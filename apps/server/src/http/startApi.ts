import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import { ApiError } from '@kkachi/api';
import express from 'express';

import type { Context } from '../context';
import { createEventStreams } from '../events/eventStreams';
import { imageRouter } from '../posters/routes';
import { answerError } from './answerError';
import { contractRouter } from './contractRouter';

export const startApi = async (context: Context): Promise<{ port: number; stop: () => Promise<void> }> => {
  const streams = createEventStreams(context);
  const server = express()
    .use([...context.middleware, express.json(), imageRouter(context), contractRouter(context, streams)])
    .use(() => {
      throw new ApiError(404, 'not_found', 'There is no such route');
    })
    .use(answerError(context.logger))
    .listen(context.settings.PORT, context.settings.HOST);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    stop: async () => void (await Promise.all([streams.close(), promisify(server.close.bind(server))()])),
  };
};
