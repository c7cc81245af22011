import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the address asked for, which holds searches and shows what a student reads. */
export const logRequests =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const started = performance.now();
    response.on('close', () => {
      const ms = Math.round(performance.now() - started);
      logger.info({ method: request.method, route: request.route?.path, status: response.statusCode, ms }, 'request');
    });
    next();
  };
