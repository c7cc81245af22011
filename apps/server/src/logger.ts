import { type DestinationStream, type Logger, pino } from 'pino';

import { withoutQuery } from './db/failures';

// An error's other fields can hold a row, a request body or a token.
const describeError = (error: unknown): object => {
  const { name, message, code, stack } = Object(withoutQuery(error)) as NodeJS.ErrnoException;
  return { name, message, code, stack };
};

/** JSON lines on standard output. Log an error as `err`, which leaves out whatever a student may have typed. */
export const createLogger = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError } }, destination);
