import { eq } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { users } from '../db/schema/accounts';

/** Serializes one user's transactions, so that concurrent requests cannot exceed a per-account limit. */
export const lockUser = async (tx: Queryable, userId: string): Promise<void> => {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
};
