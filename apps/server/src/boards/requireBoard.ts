import { ApiError } from '@kkachi/api';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { boards } from '../db/schema/boards';

export const requireBoard = async (db: Queryable, id: string): Promise<void> => {
  if ((await db.$count(boards, eq(boards.id, id))) === 0)
    throw new ApiError(404, 'not_found', `There is no board "${id}"`);
};
