import pg from 'pg';

import { isOutage, withoutQuery } from './db/failures';

/** Why the server or a command could not run, in the operator's terms. */
export const explainFailure = (failure: unknown): string => {
  const error = withoutQuery(failure);
  if (!(error instanceof Error)) return String(error);
  const { message, code, syscall } = error as NodeJS.ErrnoException;
  if (syscall === 'listen') return `Cannot listen (${message}). Check HOST and PORT.`;
  if (isOutage(error)) return `Cannot reach the database (${message || code}). Check DATABASE_URL.`;
  return error instanceof pg.DatabaseError ? `The database refused: ${message}` : message;
};
