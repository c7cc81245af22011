import { ApiError } from '@kkachi/api';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

// Each process counts for itself, which costs no query and is close enough to stop a runaway client.
const limitRate = (
  limit: number,
  who: string,
  keyGenerator: (request: Request, response: Response) => string,
): RequestHandler =>
  rateLimit({
    limit,
    windowMs: 60_000,
    keyGenerator,
    legacyHeaders: false,
    handler: (_request, response, next) => {
      response.setHeader('retry-after', 60);
      next(new ApiError(429, 'rate_limited', `This ${who} made over ${limit} requests in a minute`));
    },
  });

export const limitAddresses = (perMinute: number): RequestHandler =>
  limitRate(perMinute, 'address', (request) => ipKeyGenerator(request.ip ?? ''));

/** Runs once the session is known. */
export const limitAccounts = (perMinute: number): RequestHandler =>
  limitRate(perMinute, 'account', (_request, response) => response.locals.session.userId);
