import { withoutQuery } from '../../db/failures';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    url: string,
  ) {
    super(`${url} answered HTTP ${status}`);
  }
}

export class SitePaused extends Error {
  constructor(
    site: string,
    readonly until: Date,
  ) {
    super(`${site} asked for a pause until ${until.toISOString()}`);
  }
}

export class TimedOut extends Error {}

/** Stopped by one of our own guards. Asking again would change nothing. */
export class Refused extends Error {}

export const isNotFound = (error: unknown): boolean => error instanceof HttpError && [404, 410].includes(error.status);

/** The site turned this request down, as opposed to being out of order. */
export const isDeclined = (error: unknown): boolean =>
  error instanceof HttpError && error.status < 500 && error.status !== 408;

/** One line for the operator. */
export const describeError = (failure: unknown): string => {
  const error = withoutQuery(failure);
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  const message = error instanceof Error ? error.message : String(error);
  return message.replace(/[\s\p{Control}]+/gu, ' ').slice(0, 300);
};
