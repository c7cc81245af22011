import type { AccountHint, hintSchema } from '@kkachi/api';
import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { z } from 'zod';

import type { Queryable } from '../db/database';

export const HINT_CHANNEL = 'hints';

/** Without `userIds`, a hint goes to the followers of its board. */
export type Envelope = { userIds?: string[]; hint: z.input<typeof hintSchema> };

// A notification holds 8,000 bytes at most.
export const USERS_PER_ENVELOPE = 150;

/** Inside a transaction, the hints go out when it commits. */
export const publishHints = async (db: Queryable, envelopes: Envelope[]): Promise<void> => {
  await db.execute(
    sql`select pg_notify(${HINT_CHANNEL}, envelope::text) from json_array_elements(${JSON.stringify(envelopes)}) envelope`,
  );
};

/** Tells every open app of these students that a part of their data changed. */
export const hintUsers = (db: Queryable, userIds: string[], type: AccountHint['type']): Promise<void> =>
  publishHints(
    db,
    chunk(userIds, USERS_PER_ENVELOPE).map((batch) => ({ userIds: batch, hint: { type } })),
  );
