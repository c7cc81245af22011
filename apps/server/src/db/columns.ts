import { customType, type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

/** To the millisecond, so that a value survives a round trip through a Date or a cursor. */
export const instant = (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true, precision: 3 });

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
