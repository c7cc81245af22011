import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { promisify } from 'node:util';

import type { Context } from '../context';
import { createEventStreams } from '../events/eventStreams';
import { createApp } from './createApp';
import { sendParserError } from './sendParserError';

// Longer than a proxy's idle timeout, so that the proxy never reuses a connection that the server is closing.
const KEEP_ALIVE_TIMEOUT_MS = 130_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Returns a function that closes `server` once its in-flight requests have finished. */
const createGracefulClose = (server: Server): (() => Promise<void>) => {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));

  const closeIdleSockets = (): void => {
    server.closeIdleConnections();
    // Node does not count a connection as idle before its first request.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  };

  return async () => {
    server.prependListener('request', (_request, response) => response.setHeader('connection', 'close'));
    const timer = setInterval(closeIdleSockets, IDLE_CHECK_INTERVAL_MS);
    await promisify(server.close.bind(server))().finally(() => clearInterval(timer));
  };
};

export const startApi = async (context: Context): Promise<{ port: number; stop: () => Promise<void> }> => {
  const streams = createEventStreams(context);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(context, streams));
  server.on('clientError', sendParserError);
  const closeServer = createGracefulClose(server);
  await once(server.listen(context.settings.PORT, context.settings.HOST), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    stop: async () => void (await Promise.all([closeServer(), streams.close()])),
  };
};
