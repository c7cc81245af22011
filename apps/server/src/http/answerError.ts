import { ApiError } from '@kkachi/api';
import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';

import { isOutage, withoutQuery } from '../db/failures';

/** What Express and its body parser throw at a bad request. */
type HttpError = Error & { status?: number; type?: string; limit?: number };

const invalid = (message: string): ApiError => new ApiError(400, 'invalid_request', message);

const refusalFor = (error: HttpError): ApiError => {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return invalid('The address is not valid percent-encoded UTF-8');
  if (error.status !== undefined && error.status >= 400 && error.status < 500) {
    if (error.type === 'entity.parse.failed') return invalid('body: is not a valid JSON object');
    if (error.type === 'entity.too.large') return new ApiError(413, 'too_large', `body: is over ${error.limit} bytes`);
    return new ApiError(error.status, 'invalid_request', `body: ${error.message}`);
  }
  if (isOutage(error)) return new ApiError(503, 'unavailable', 'The database is unavailable. Try again shortly');

  const cause = withoutQuery(error);
  if (cause instanceof pg.DatabaseError) {
    // Class 22 is a value that PostgreSQL cannot hold, such as the year 0.
    if (cause.code?.startsWith('22')) return invalid(cause.message);
    if (cause.code === '23503' && /_(user|session)_id_/.test(cause.constraint ?? '')) {
      return new ApiError(401, 'unauthorized', 'The session ended during this request');
    }
  }
  return new ApiError(500, 'internal', 'Something went wrong on the server');
};

export const answerError =
  (logger: Logger): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const { status, code, message } = refusalFor(error);
    if (status >= 500) {
      const failure = { err: withoutQuery(error), method: request.method, route: request.route?.path };
      logger[status === 500 ? 'error' : 'warn'](failure, 'a request failed');
    }
    if (response.headersSent) response.destroy();
    else response.status(status).json({ error: { code, message } });
  };
