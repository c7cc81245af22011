import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import { ApiError } from '@kkachi/api';
import express, { type ErrorRequestHandler } from 'express';

import type { Context } from '../context';
import { imageRouter } from '../posters/routes';
import { contractRouter } from './contractRouter';

export const startApi = async (context: Context): Promise<{ port: number; stop: () => Promise<void> }> => {
  const answerError: ErrorRequestHandler = (error, _request, response, _next) => {
    if (!(error instanceof ApiError)) context.logger.error({ err: error }, 'a request failed');
    const { status, code, message } =
      error instanceof ApiError ? error : new ApiError(500, 'internal', 'Something went wrong on the server');
    response.status(status).json({ error: { code, message } });
  };

  const server = express()
    .use([...context.middleware, express.json(), imageRouter(context), contractRouter(context)])
    .use(() => {
      throw new ApiError(404, 'not_found', 'There is no such route');
    })
    .use(answerError)
    .listen(context.settings.PORT, context.settings.HOST);
  await once(server, 'listening');
  return { port: (server.address() as AddressInfo).port, stop: promisify(server.close.bind(server)) };
};
