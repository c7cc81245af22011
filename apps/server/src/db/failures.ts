import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Drizzle's wrapper spells out the query's parameters, which may be a memo or a search. Show and log only this. */
export const withoutQuery = (error: unknown): unknown => (error instanceof DrizzleQueryError ? error.cause : error);

// Connection, authorization, missing database, deadlock, resources, not accepting connections, shutdown and I/O.
const OUTAGE_STATES = /^(08|28|3D|40|53|55000|57|58)/;
const NETWORK_CODES = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
// node-postgres gives its own connection errors no code.
const DRIVER_MESSAGES = /^(Connection terminated|timeout ex|Query read timeout|Client .* not queryable|connect E)/;

/** Whether the database could not serve just now, so that the same request may succeed later. */
export const isOutage = (error: unknown): boolean => {
  const cause = withoutQuery(error);
  if (cause instanceof pg.DatabaseError) return OUTAGE_STATES.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;
  return NETWORK_CODES.test((cause as NodeJS.ErrnoException).code ?? '') || DRIVER_MESSAGES.test(cause.message);
};
